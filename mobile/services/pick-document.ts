import { LIMITS } from '@tallyrun/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from './api-error';
import { keptFiles } from './kept-files';

export const PDF = 'application/pdf';

export interface KeptDocument {
  localFile: string;
  contentType: string;
}

/** Lets the user pick a PDF, and keeps it durably. Null when they pick none. */
export async function pickPdf(): Promise<{ localFile: string; title: string } | null> {
  const picked = (await getDocumentAsync({ type: PDF })).assets?.[0];
  if (!picked) return null;
  if ((picked.size ?? 0) > LIMITS.uploadBytes) throw new ApiError('too_large');
  return { localFile: await keptFiles.keep(picked.uri), title: picked.name };
}
