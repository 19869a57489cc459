import { useTranslation } from 'react-i18next';
import { useDepartures } from '@/hooks/settings.hooks';
import { confirm } from '@/stores/feedback.store';

export type Way = 'leave' | 'delete';

/** Asks once more, then leaves the company or deletes the account. */
export function useDepart(way: Way) {
  const { t } = useTranslation();
  const { leaveCompany, deleteAccount } = useDepartures();
  return async () => {
    const question = {
      title: t(`me.${way}.question`),
      message: t('me.forGood'),
      action: t(`me.${way}.action`),
    };
    if (await confirm({ ...question, tone: 'danger' }))
      await (way === 'leave' ? leaveCompany() : deleteAccount());
  };
}
