import { negate, type EntryType } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, SectionTitle, Tiles } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { ShownCentre } from '@/hooks/command.hooks';

function openLedger(date: string, type: EntryType): void {
  router.push({ pathname: '/ledger', params: { from: date, to: date, type } });
}

export function DayTiles({ centre: { day, totals, openPool } }: { centre: ShownCentre }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tiles
      tiles={[
        {
          label: t('command.profitToday'),
          figure: format.money(totals.profit),
          tone: totals.profit < 0 ? 'danger' : 'success',
          onPress: () => router.push('/reports?span=today'),
        },
        {
          label: t('command.delivered'),
          figure: format.number(totals.delivered),
          tone: 'brand',
          onPress: () => router.push(`/order?view=delivered&deliveredOn=${day.date}`),
        },
        {
          label: t('command.inPool'),
          figure: format.number(openPool),
          tone: 'warning',
          onPress: () => router.navigate('/orders?view=open'),
        },
      ]}
    />
  );
}

/** How the day's profit adds up. Hand-off differences stand apart from it. */
export function DayMoney({ centre: { day, totals } }: { centre: ShownCentre }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = [
    { type: 'income', icon: 'arrow-down-left', tone: 'success', amount: totals.income },
    { type: 'expense', icon: 'arrow-up-right', tone: 'warning', amount: negate(totals.expenses) },
    { type: 'earning', icon: 'users', tone: 'brand', amount: negate(totals.earnings) },
  ] as const;
  return (
    <>
      <SectionTitle>{t('command.profitOf', { amount: format.money(totals.profit) })}</SectionTitle>
      <RowGroup>
        {parts.map(({ type, amount, ...look }) => (
          <Row
            key={type}
            {...look}
            title={t(`command.${type}`)}
            value={format.signedMoney(amount)}
            onPress={() => openLedger(day.date, type)}
          />
        ))}
      </RowGroup>
      {totals.differences !== 0 && (
        <RowGroup>
          <Row
            icon={totals.differences < 0 ? 'trending-down' : 'trending-up'}
            tone={totals.differences < 0 ? 'danger' : 'info'}
            title={t('money.effects.differences')}
            detail={t('reports.differencesDetail')}
            value={format.signedMoney(totals.differences)}
            onPress={() => router.push(`/differences?from=${day.date}&to=${day.date}`)}
          />
        </RowGroup>
      )}
    </>
  );
}
