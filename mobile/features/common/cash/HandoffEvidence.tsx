import { subtract, sumOf, type ExpectedLine } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle, SumLine, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useNow } from '@/hooks/clock.hooks';
import type { HandoffEvidence } from '@/hooks/handoffs.hooks';

interface EvidenceProps {
  evidence: HandoffEvidence | null;
}

/** The owner's word that expenses came out of this cash is a line before the server has heard it. */
function addingUpTo(expected: number, lines: ExpectedLine[]): ExpectedLine[] {
  const amount = subtract(
    expected,
    sumOf(lines, (line) => line.amount),
  );
  return amount === 0 ? lines : [...lines, { source: 'spent_since', amount, count: 0 }];
}

/** The lines behind "expected", the same for the worker and the owner. */
export function ExpectedLines({ evidence, expected }: EvidenceProps & { expected: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = evidence ? addingUpTo(expected, evidence.lines) : [];
  return (
    <>
      <SectionTitle>{t('handoff.addsUp')}</SectionTitle>
      <RowGroup>
        {lines.map(({ source, amount, count }) => (
          <SumLine
            key={source}
            label={t(`handoff.lines.${source}`, { count })}
            value={format.money(amount)}
          />
        ))}
        <SumLine total label={t('handoff.expected')} value={format.money(expected)} />
      </RowGroup>
      {!evidence && (
        <Text variant="small" color="muted">
          {t('handoff.linesLater')}
        </Text>
      )}
    </>
  );
}

/** What is not in the bag: card and transfer takings, and whatever the phone has yet to send. */
export function AlsoCheck({ evidence }: EvidenceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!evidence) return null;
  const { cardTotal, transferTotal, lastSyncedAt } = evidence;
  return (
    <>
      <SectionTitle>{t('handoff.alsoCheck')}</SectionTitle>
      <RowGroup>
        <SumLine label={t('handoff.byCard')} value={format.money(cardTotal)} />
        <SumLine label={t('handoff.byTransfer')} value={format.money(transferTotal)} />
        <SumLine
          label={t('handoff.lastSynced')}
          value={lastSyncedAt ? format.ago(lastSyncedAt, now) : t('handoff.never')}
        />
      </RowGroup>
    </>
  );
}
