import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StatementList } from '@/components/money/StatementList';
import { DetailHeader, HeroCard, Screen, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDifferences } from '@/hooks/cash.hooks';

/** Every shortage, overage and write-off of some dates, with their corrections. */
export function DifferencesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = useLocalSearchParams<{ from: string; to: string }>();
  return (
    <Screen header={<DetailHeader title={t('money.effects.differences')} />}>
      <StatementList
        list={useDifferences({ from, to })}
        above={({ balance }) => (
          <HeroCard label={format.dates(from, to)} figure={format.signedMoney(balance)}>
            <Text color="onDeep">{t('reports.differencesDetail')}</Text>
          </HeroCard>
        )}
        empty={{
          icon: 'check-circle',
          title: t('handoff.allThere'),
          message: t('handoff.noDifferences'),
        }}
      />
    </Screen>
  );
}
