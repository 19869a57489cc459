import type { Report } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ENTRY_TONES } from '@/components/money/describe-row';
import {
  EmptyState,
  HeroCard,
  Loaded,
  Row,
  RowGroup,
  ScrollBody,
  SectionTitle,
  Text,
  Tiles,
} from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useReport } from '@/hooks/reports.hooks';
import type { Dates } from '@/services/reports.api';
import { Breakdowns, openLedger } from './Breakdowns';
import { ExportRows } from './ExportRows';
import { ProfitChart } from './ProfitChart';

const PARTS = [
  { total: 'income', type: 'income' },
  { total: 'expenses', type: 'expense' },
  { total: 'earnings', type: 'earning' },
] as const;

export function ReportBody({ dates }: { dates: Dates }) {
  const { t } = useTranslation();
  const read = useReport(dates);
  return (
    <Loaded read={read}>
      {(report) => (
        <ScrollBody onRefresh={read.refetch}>
          {report.workers.length + report.vehicles.length + report.refusals.length > 0 ? (
            <Figures report={report} dates={dates} />
          ) : (
            <EmptyState
              icon="bar-chart-2"
              title={t('reports.emptyTitle')}
              message={t('reports.empty')}
            />
          )}
          <SectionTitle>{t('reports.export')}</SectionTitle>
          <ExportRows dates={dates} />
        </ScrollBody>
      )}
    </Loaded>
  );
}

function Figures({ report, dates }: { report: Report; dates: Dates }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals } = report;
  const short = totals.differences < 0;
  return (
    <>
      <HeroCard label={t('money.effects.profit')} figure={format.money(totals.profit)}>
        <Text color="onDeep">{t('units.deliveries', { count: totals.delivered })}</Text>
      </HeroCard>
      <Tiles
        tiles={PARTS.map(({ total, type }) => ({
          label: t(`reports.${total}`),
          figure: format.money(totals[total]),
          tone: ENTRY_TONES[type],
          onPress: () => openLedger({ ...dates, type }),
        }))}
      />
      <RowGroup>
        <Row
          icon={short ? 'trending-down' : 'briefcase'}
          tone={short ? 'danger' : 'info'}
          title={t('money.effects.differences')}
          detail={t('reports.differencesDetail')}
          value={format.signedMoney(totals.differences)}
          valueColor={short ? 'danger' : 'strong'}
          onPress={() => router.push({ pathname: '/differences', params: { ...dates } })}
        />
      </RowGroup>
      <ProfitChart days={report.days} />
      <Breakdowns report={report} dates={dates} />
    </>
  );
}
