import { DOCUMENT_KINDS } from '@tallyrun/contract';
import type { TFunction } from 'i18next';

/** A kind that a program made up shows as it was written. */
export function documentName(t: TFunction, kind: string): string {
  const known = DOCUMENT_KINDS.find((offered) => offered === kind);
  return known ? t(`documents.kinds.${known}`) : kind;
}
