import { calls } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateInput } from '@/components/form';
import { Chips, DetailHeader, EmptyState, FILL, Inline, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useCompanyDate } from '@/hooks/clock.hooks';
import type { Dates } from '@/services/reports.api';
import { ReportBody } from './ReportBody';
import { datesOf, SPANS, type Span } from './spans';

export function ReportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useCompanyDate();
  const linked = useLocalSearchParams().span;
  const [choice, setChoice] = useState<Span | Dates>(
    SPANS.find((span) => span === linked) ?? 'week',
  );
  const span = typeof choice === 'string' ? choice : 'custom';
  const dates = typeof choice === 'string' ? datesOf(choice, today) : choice;
  const valid = calls.getReport.query.isValidSync({ ...dates });
  const subtitle = valid ? format.dates(dates.from, dates.to) : undefined;

  const header = (
    <DetailHeader title={t('more.reports')} subtitle={subtitle}>
      <Chips
        label={t('reports.dates')}
        options={[...SPANS, 'custom' as const].map((value) => ({
          value,
          label: t(`reports.spans.${value}`),
        }))}
        value={span}
        onChange={(chosen) => setChoice(chosen === 'custom' ? dates : chosen)}
      />
      {span === 'custom' && (
        <Inline>
          {(['from', 'to'] as const).map((end) => (
            <View key={end} style={FILL}>
              <DateInput
                label={t(`reports.${end}`)}
                value={dates[end] || null}
                invalid={!valid}
                onChange={(date) => setChoice({ ...dates, [end]: date ?? '' })}
              />
            </View>
          ))}
        </Inline>
      )}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      {valid ? (
        <ReportBody dates={dates} />
      ) : (
        <EmptyState
          icon="calendar"
          title={t('reports.badDatesTitle')}
          message={t('reports.badDates')}
        />
      )}
    </Screen>
  );
}
