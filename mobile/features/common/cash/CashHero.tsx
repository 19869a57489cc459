import { subtract } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { HeroGauge } from '@/components/money/HeroGauge';
import { HeroCard, Text } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';

/** A worker's cash in hand, and how near it is to their limit. */
export function CashHero({ cash, limit }: { cash: number; limit: number | null }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const figure = format.money(Math.abs(cash));
  if (cash < 0) {
    return (
      <HeroCard
        label={t(isOwner ? 'money.companyOwesThem' : 'money.companyOwesYou')}
        figure={figure}
      >
        <Text variant="small" color="onDeep">
          {t('money.outOfPocket')}
        </Text>
      </HeroCard>
    );
  }
  const room = subtract(limit ?? 0, cash);
  return (
    <HeroCard label={t('money.cashInHand')} figure={figure}>
      {limit !== null && (
        <HeroGauge
          share={cash / limit}
          color={room < 0 ? 'accent' : 'bright'}
          label={t('money.limit', { amount: format.money(limit) })}
          aside={t(room < 0 ? 'money.overLimit' : 'money.underLimit', {
            amount: format.money(Math.abs(room)),
          })}
        />
      )}
    </HeroCard>
  );
}
