import { add, type MoneyRow, type Page } from '@tallyrun/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StatementList } from '@/components/money/StatementList';
import { ActionBar, DetailHeader, HeroCard, Screen, Tiles } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useEarnings, useHolder } from '@/hooks/cash.hooks';
import { dotted, type Format } from '@/utils/format';

/** What was credited on each date. A day that may go on in the next page has no total yet. */
function creditedByDate({ items, nextCursor }: Page<MoneyRow>, format: Format) {
  const totals = new Map<string, number>();
  for (const row of items.filter(({ kind }) => kind === 'earning')) {
    const date = format.dateOf(row.occurredAt);
    totals.set(date, add(totals.get(date) ?? 0, row.amount));
  }
  const oldest = items.at(-1);
  if (nextCursor && oldest) totals.delete(format.dateOf(oldest.occurredAt));
  return totals;
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const worker = useHolder(memberId).data;
  const earnings = useEarnings(memberId);
  const byDate = earnings.data && creditedByDate(earnings.data, format);

  function dayHeading({ occurredAt }: MoneyRow) {
    const credited = byDate?.get(format.dateOf(occurredAt));
    return dotted(
      format.day(occurredAt),
      credited !== undefined && t('earnings.earned', { amount: format.money(credited) }),
    );
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={t(isOwner ? 'earnings.title' : 'money.myEarnings')}
          subtitle={isOwner ? worker?.name : t('earnings.subtitle')}
        />
      }
    >
      <StatementList
        list={earnings}
        holderId={memberId}
        sectionOf={dayHeading}
        above={({ balance, credited, paid }) => (
          <>
            <HeroCard
              label={t(balance < 0 ? 'earnings.paidAhead' : 'earnings.owed')}
              figure={format.money(Math.abs(balance))}
            />
            <Tiles
              tiles={[
                { label: t('earnings.credited'), figure: format.money(credited), tone: 'brand' },
                { label: t('earnings.paid'), figure: format.money(paid), tone: 'success' },
              ]}
            />
          </>
        )}
        empty={{ icon: 'award', title: t('earnings.emptyTitle'), message: t('earnings.empty') }}
      />
      {isOwner && earnings.data && (
        <ActionBar
          main={{
            label: t('earnings.payOut'),
            icon: 'arrow-up-right',
            locked: earnings.data.balance <= 0 && t('earnings.nothingOwed'),
            onPress: () => router.push(`/transfer?kind=payout&memberId=${memberId}`),
          }}
          other={{
            label: t('earnings.addBonus'),
            onPress: () => router.push(`/entry/new?type=earning&memberId=${memberId}`),
          }}
        />
      )}
    </Screen>
  );
}
