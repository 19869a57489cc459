import { gives } from '../api/call';
import { date, id, requiredText, shape } from '../input/fields';

/** The kinds that the app offers. The API takes any short text. */
export const DOCUMENT_KINDS = [
  'licence',
  'identity',
  'permit',
  'insurance',
  'contract',
  'other',
] as const;

export const DOCUMENT_NOTICE_DAYS = 14;

export interface DocumentRef {
  id: string;
  memberId: string;
  kind: string;
  fileKey: string;
  contentType: string;
  expiresAt: string | null;
}

export const documentCalls = {
  addDocument: {
    summary: "Puts an uploaded photo or PDF on a worker's card",
    method: 'POST',
    path: '/members/:id/documents',
    access: 'member',
    body: shape({
      id: id(),
      kind: requiredText(60),
      fileKey: id().required('required'),
      expiresAt: date().nullable(),
    }),
    answer: gives<DocumentRef>(),
  },
  deleteDocument: {
    summary: 'Deletes a document and its file',
    method: 'DELETE',
    path: '/documents/:id',
    access: 'member',
    answer: gives<DocumentRef>(),
  },
} as const;
