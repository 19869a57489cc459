import { RELIABILITY_DAYS, RELIABILITY_LEAST_ORDERS, type Member } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle, SumLine, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';

export function ReliabilityCard({ worker: { reliability, reliabilityParts } }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>{t('units.lastDays', { days: RELIABILITY_DAYS })}</SectionTitle>
      <RowGroup>
        {(['delivered', 'atFault', 'dropped'] as const).map((part) => (
          <SumLine
            key={part}
            label={t(`card.${part}`)}
            value={format.number(reliabilityParts[part])}
          />
        ))}
        <SumLine
          total
          label={t('card.reliability')}
          value={reliability === null ? '—' : t('card.percent', { value: reliability })}
        />
      </RowGroup>
      {reliability === null && (
        <Text variant="small" color="muted">
          {t('card.tooFew', { least: RELIABILITY_LEAST_ORDERS })}
        </Text>
      )}
    </>
  );
}
