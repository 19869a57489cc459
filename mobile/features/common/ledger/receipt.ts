import type { MoneyRow } from '@tallyrun/contract';
import type { PhotoRef } from '@/hooks/media.hooks';
import type { Shown } from '@/services/outbox/preview';

export function receiptOf({ localFile, receiptKey }: Shown<MoneyRow>): PhotoRef | null {
  if (localFile) return { localFile };
  return receiptKey ? { fileKey: receiptKey } : null;
}
