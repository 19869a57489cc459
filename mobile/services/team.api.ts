import type { Body, DocumentRef, Member } from '@tallyrun/contract';
import { t } from 'i18next';
import { send } from './api';
import { shareDownload } from './media.api';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { type KeptDocument, PDF } from './pick-document';
import { refreshTopics } from './query-client';

const patching = ({ id }: Member, patch: Partial<Member>) => ({
  records: [{ kind: 'member' as const, id, patch }],
});

export const teamApi = {
  update: (worker: Member, changes: Body<'updateMember'>, origin?: FormOrigin) =>
    enqueue(
      'updateMember',
      { params: { id: worker.id }, body: changes },
      {
        label: t('card.rightsOf', { name: worker.name }),
        subject: worker.id,
        preview: patching(worker, changes),
        origin,
      },
    ),

  /** Sent at once: queued, it would write off cash that the owner was never shown. */
  async remove({ id }: Member): Promise<void> {
    await send('removeMember', { params: { id } });
    await refreshTopics();
  },

  addDocument(
    worker: Member,
    details: Pick<DocumentRef, 'kind' | 'expiresAt'>,
    { localFile, contentType }: KeptDocument,
    origin: FormOrigin,
  ) {
    const body = { ...details, id: origin.id, fileKey: '' };
    return enqueue(
      'addDocument',
      { params: { id: worker.id }, body },
      {
        label: t('documents.newFor', { name: worker.name }),
        subject: body.id,
        file: { name: localFile, field: 'fileKey', kind: 'document' },
        preview: {
          records: [
            {
              kind: 'document',
              id: body.id,
              record: { ...body, contentType, memberId: worker.id },
            },
          ],
        },
        origin,
      },
    );
  },

  sharePdf: ({ fileKey }: DocumentRef) =>
    shareDownload('getMedia', { params: { fileKey } }, 'document.pdf', PDF),

  deleteDocument: ({ id }: DocumentRef) =>
    enqueue(
      'deleteDocument',
      { params: { id } },
      {
        label: t('documents.deleting'),
        subject: id,
        preview: {
          records: [{ kind: 'document', id, removed: true }],
          settles: { kind: 'document_expiring', subjectId: id },
        },
      },
    ),
};
