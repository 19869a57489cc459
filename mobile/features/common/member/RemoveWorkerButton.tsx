import type { Member } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useTeamActions } from '@/hooks/team.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { sentences } from '@/utils/format';
import { goBack } from '@/utils/go-back';

export function RemoveWorkerButton({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const team = useTeamActions();
  const { name, cashInHand, goodsInHand, activeOrders, earningsOwed } = worker;

  async function remove() {
    const message = sentences(
      cashInHand > 0 && t('card.removeCash', { amount: format.money(cashInHand) }),
      goodsInHand > 0 && t('card.removeGoods', { count: goodsInHand }),
      activeOrders > 0 && t('card.removeOrders', { count: activeOrders }),
      earningsOwed > 0 && t('card.removeOwed', { amount: format.money(earningsOwed) }),
      t('card.removeAccess'),
    );
    const sure = await confirm({
      tone: 'danger',
      icon: 'user-x',
      title: t('card.removeTitle', { name }),
      message,
      action: t('card.removeAction'),
    });
    if (!sure) return;
    await team.remove(worker);
    toast(t('card.removed', { name }));
    goBack();
  }

  return (
    <Button
      compact
      kind="danger"
      icon="user-x"
      label={t('card.remove')}
      locked={!online && t('me.needsConnection')}
      onPress={remove}
    />
  );
}
