import type { Body } from '@tallyrun/contract';
import { t } from 'i18next';
import type { Author } from './author';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { read } from './reads';

export const settingsApi = {
  company: () => read('getCompany', {}),

  updateCompany: (
    { member: { companyId: id } }: Author,
    changes: Body<'updateCompany'>,
    origin: FormOrigin,
  ) =>
    enqueue(
      'updateCompany',
      { body: changes },
      {
        label: t('company.title'),
        subject: id,
        preview: { records: [{ kind: 'company', id, patch: changes }] },
        origin,
      },
    ),

  replaceInviteCode: ({ member }: Author) =>
    enqueue('replaceInviteCode', {}, { label: t('team.replaceCode'), subject: member.companyId }),

  updateProfile: ({ member: { id } }: Author, changes: Body<'updateProfile'>, origin: FormOrigin) =>
    enqueue(
      'updateProfile',
      { body: changes },
      {
        label: t('me.contact'),
        subject: id,
        preview: { records: [{ kind: 'member', id, patch: changes }] },
        origin,
      },
    ),
};
