import { subtract, type EntryType } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HeroGauge } from '@/components/money/HeroGauge';
import { HeroCard, Tiles, Touchable } from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import type { WorkerDay } from '@/hooks/today.hooks';
import { dotted } from '@/utils/format';

/** Profit and its three parts. Each opens the entries behind it. */
export function DayFigures({ day }: { day: WorkerDay }) {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const openLedger = (type?: EntryType) =>
    router.push({
      pathname: `/ledger/${member.id}`,
      params: { from: day.date, to: day.date, ...(type && { type }) },
    });
  return (
    <>
      <Touchable
        aria-label={dotted(t('today.profit'), format.money(day.profit))}
        onPress={() => openLedger()}
      >
        <HeroCard label={t('today.profit')} figure={format.money(day.profit)}>
          {day.dailyGoal > 0 && <Goal profit={day.profit} goal={day.dailyGoal} />}
        </HeroCard>
      </Touchable>
      <Tiles
        tiles={[
          {
            label: t('ledger.totals.income'),
            figure: format.money(day.income),
            tone: 'success',
            onPress: () => openLedger('income'),
          },
          {
            label: t('ledger.totals.expense'),
            figure: format.money(day.expenses),
            tone: 'warning',
            onPress: () => openLedger('expense'),
          },
          {
            label: t('money.myEarnings'),
            figure: format.money(day.earnings),
            tone: 'brand',
            onPress: () => router.push(`/earnings/${member.id}`),
          },
        ]}
      />
    </>
  );
}

function Goal({ profit, goal }: { profit: number; goal: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const left = subtract(goal, profit);
  const share = Math.max(0, profit / goal);
  // A goal that is a few cents away must not read as 100%.
  const percent = Math.min(Math.round(share * 100), left > 0 ? 99 : Infinity);
  return (
    <HeroGauge
      share={share}
      color={left > 0 ? 'bright' : 'accent'}
      label={t('today.ofGoal', { percent: format.number(percent), goal: format.money(goal) })}
      aside={left > 0 ? t('today.toGo', { amount: format.money(left) }) : t('today.goalReached')}
    />
  );
}
