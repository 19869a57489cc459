import { LIMITS, type Body, type Language } from '@tallyrun/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { send } from './api';
import { ApiError, failureCodeOf } from './api-error';
import { keptFiles } from './kept-files';
import { shareDownload } from './media.api';
import { refreshTopics } from './query-client';
import { PATIENT } from './runs.api';

export const runImportsApi = {
  shareTemplate: (language: Language, name: string) =>
    shareDownload('getRunTemplate', { query: { language } }, name, 'text/csv'),

  /** Any type can be picked, because phones disagree on what a CSV file is. Null when none was. */
  async pickFile(): Promise<{ fileName: string; text: string } | null> {
    const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!picked) return null;
    const { uri, name, size = 0, mimeType: type = 'application/octet-stream' } = picked;
    if (size > LIMITS.uploadBytes) throw new ApiError('too_large');
    // React Native's FormData takes a file as this description, where browsers take a Blob.
    const file = picked.file ?? ({ uri, name, type } as unknown as Blob);
    const { text } = await send('readRunFile', {}, { file }).finally(() =>
      keptFiles.releaseUri(uri),
    );
    if (text.trim() === '') throw new ApiError('empty_list');
    return { fileName: name, text };
  },

  preview: (body: Body<'previewRun'>) => send('previewRun', { body }, PATIENT),

  /** Safe to repeat: when an earlier answer was lost, the run with that id is there already. */
  async create(body: Body<'createRun'> & { id: string }): Promise<'created' | 'existed'> {
    try {
      await send('createRun', { body }, PATIENT);
      return 'created';
    } catch (error) {
      if (failureCodeOf(error) === 'already_exists') return 'existed';
      throw error;
    } finally {
      void refreshTopics(['orders']);
    }
  },
};
