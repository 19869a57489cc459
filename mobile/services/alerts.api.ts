import { LIMITS, type Alert } from '@tallyrun/contract';
import { t } from 'i18next';
import { newId } from '@/utils/new-id';
import { enqueue } from './outbox/enqueue';
import { readPages } from './reads';

export const alertsApi = {
  list: () => readPages('listAlerts', {}),

  markRead(alerts: readonly Alert[]) {
    const ids = alerts.slice(0, LIMITS.largestPage).map(({ id }) => id);
    return enqueue(
      'markAlertsRead',
      { body: { ids } },
      {
        label: t('alerts.markingRead'),
        subject: newId(),
        preview: { records: ids.map((id) => ({ kind: 'alert', id, patch: { read: true } })) },
      },
    );
  },

  dismiss: ({ id }: Alert, title: string) =>
    enqueue(
      'dismissAlerts',
      { body: { ids: [id] } },
      {
        label: t('alerts.dismiss', { title }),
        subject: id,
        preview: { records: [{ kind: 'alert', id, removed: true }] },
      },
    ),

  /** Answers a `member_joined` alert. */
  grantRights({ id, subjectId: memberId, memberName: name }: Alert) {
    const rights = { canClaim: true, canHandleCash: true };
    return enqueue(
      'updateMember',
      { params: { id: memberId }, body: rights },
      {
        label: t('alerts.granted', { name }),
        subject: memberId,
        preview: {
          records: [
            { kind: 'member', id: memberId, patch: rights },
            { kind: 'alert', id, removed: true },
          ],
        },
      },
    );
  },
};
