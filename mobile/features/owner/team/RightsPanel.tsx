import type { Member } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Row, RowGroup, SwitchRow } from '@/components/ui';
import { limitRows } from '@/features/common/member/limit-rows';
import { useFormat } from '@/hooks/account.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useTeamActions } from '@/hooks/team.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

export function RightsPanel({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeamActions();
  return (
    <RowGroup>
      <SwitchRow
        icon="inbox"
        title={t('card.canClaim')}
        detail={t('card.canClaimDetail')}
        on={worker.canClaim}
        onChange={(canClaim) => team.update(worker, { canClaim })}
      />
      <SwitchRow
        icon="dollar-sign"
        title={t('card.canHandleCash')}
        detail={t('card.canHandleCashDetail')}
        on={worker.canHandleCash}
        onChange={(canHandleCash) => team.update(worker, { canHandleCash })}
      />
      {limitRows(worker, format, t).map((row) => (
        <Row key={row.title} {...row} onPress={() => router.push(`/member/${worker.id}/limits`)} />
      ))}
      <SwitchRow
        icon="pause-circle"
        tone="danger"
        title={t('card.suspended')}
        detail={t('card.suspendedDetail')}
        on={worker.status === 'suspended'}
        onChange={(suspended) =>
          team.update(worker, { status: suspended ? 'suspended' : 'active' })
        }
      />
    </RowGroup>
  );
}

export function RemoveWorkerButton({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const team = useTeamActions();
  const { name, cashInHand, goodsInHand, activeOrders, earningsOwed } = worker;

  async function remove() {
    const consequences = [
      cashInHand > 0 && t('card.removeCash', { amount: format.money(cashInHand) }),
      goodsInHand > 0 && t('card.removeGoods', { count: goodsInHand }),
      activeOrders > 0 && t('card.removeOrders', { count: activeOrders }),
      earningsOwed > 0 && t('card.removeOwed', { amount: format.money(earningsOwed) }),
      t('card.removeAccess'),
    ];
    const message = consequences.filter(Boolean).join(' ');
    if (
      !(await confirm({
        tone: 'danger',
        icon: 'user-x',
        title: t('card.removeTitle', { name }),
        message,
        action: t('card.removeAction'),
      }))
    )
      return;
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
