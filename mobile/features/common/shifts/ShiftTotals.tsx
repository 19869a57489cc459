import { negate, type ShiftSummary } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { categoryName } from '@/components/money/describe-row';
import { HeroCard, RowGroup, SectionTitle, SumLine, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { dotted } from '@/utils/format';
import { TotalTiles } from '../ledger/TotalTiles';

export function ShiftHeadline({ summary }: { summary: ShiftSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <HeroCard label={t('shifts.shiftProfit')} figure={format.money(summary.profit)}>
        <Text color="onDeep">
          {dotted(
            t('units.deliveries', { count: summary.deliveries }),
            t('shifts.refusals', { count: summary.refusals }),
          )}
        </Text>
      </HeroCard>
      <TotalTiles totals={summary} />
    </>
  );
}

export function ShiftSum({ summary: { categories, profit } }: { summary: ShiftSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (categories.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('handoff.addsUp')}</SectionTitle>
      <RowGroup>
        {categories.map(({ type, category, amount }) => (
          <SumLine
            key={`${type}:${category}`}
            label={dotted(
              type === 'earning' && t('ledger.totals.earning'),
              categoryName(t, category),
            )}
            value={format.signedMoney(type === 'income' ? amount : negate(amount))}
            valueColor={type === 'income' ? 'success' : 'strong'}
          />
        ))}
        <SumLine total label={t('money.effects.profit')} value={format.money(profit)} />
      </RowGroup>
    </>
  );
}
