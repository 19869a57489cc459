import { gives, type Download } from '../api/call';
import { choice, shape } from '../input/fields';

export const mediaCalls = {
  uploadMedia: {
    summary: 'Stores a photo; a document may also be a PDF',
    method: 'POST',
    path: '/media',
    access: 'member',
    upload: true,
    query: shape({ kind: choice(['photo', 'document']) }),
    answer: gives<{ fileKey: string; contentType: string }>(),
  },
  getMedia: {
    summary: 'The stored file, for those who may read its record',
    method: 'GET',
    path: '/media/:fileKey',
    access: 'member',
    query: shape({ size: choice(['thumbnail']) }),
    answer: gives<Download>(),
  },
} as const;
