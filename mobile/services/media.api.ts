import { foldText, pathOf, type Payload, type ReadName } from '@tallyrun/contract';
import { API_URL, send } from './api';
import { shareFile } from './share-file';

/** Fetches a call that answers with bytes, and hands them to the user as a file. */
export async function shareDownload<N extends ReadName>(
  call: N,
  payload: Payload<N>,
  name: string,
  mimeType: string,
): Promise<void> {
  const bytes: unknown = await send(call, payload, {
    responseType: 'arraybuffer',
    timeout: 120_000,
  });
  await shareFile(name, mimeType, bytes as ArrayBuffer);
}

export const mediaApi = {
  source: (fileKey: string, token: string | undefined, size?: 'thumbnail') => ({
    uri: `${API_URL}${pathOf('getMedia', { fileKey })}${size ? `?size=${size}` : ''}`,
    headers: { Authorization: `Bearer ${token ?? ''}` },
  }),

  sharePhoto: (fileKey: string, name: string) =>
    shareDownload(
      'getMedia',
      { params: { fileKey } },
      `${foldText(name).replaceAll(' ', '-')}.jpg`,
      'image/jpeg',
    ),
};
