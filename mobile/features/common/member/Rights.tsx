import type { Member } from '@tallyrun/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup, type RowProps, SwitchRow } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useTeamActions } from '@/hooks/team.hooks';
import type { Format } from '@/utils/format';

const limitRows = (
  { maxActiveOrders, cashLimit }: Member,
  format: Format,
  t: TFunction,
): RowProps[] => [
  { icon: 'layers', title: t('card.orderLimit'), value: format.number(maxActiveOrders) },
  {
    icon: 'shield',
    title: t('card.cashLimit'),
    value: cashLimit === null ? t('card.noLimit') : format.money(cashLimit),
  },
];

/** A worker's rights as the owner sets them. */
export function RightSwitches({ worker }: { worker: Member }) {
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
        icon="briefcase"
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

/** The same rights as the worker reads them. */
export function OwnRights({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pillFor = (given: boolean) => (
    <Pill
      tone={given ? 'success' : 'warning'}
      label={t(given ? 'card.allowed' : 'card.notAllowed')}
    />
  );
  return (
    <RowGroup>
      <Row icon="inbox" title={t('card.canClaim')} pill={pillFor(worker.canClaim)} />
      <Row icon="briefcase" title={t('card.canHandleCash')} pill={pillFor(worker.canHandleCash)} />
      {limitRows(worker, format, t).map((row) => (
        <Row key={row.title} {...row} />
      ))}
    </RowGroup>
  );
}
