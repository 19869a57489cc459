import { sumOf, type Report } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '@/components/ui';
import { BarChart } from '@/components/ui/BarChart';
import { useFormat } from '@/hooks/account.hooks';

const MOST_DAYS = 366;

export function ProfitChart({ days }: Pick<Report, 'days'>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (days.length < 2) return null;

  const daily = days.length <= MOST_DAYS;
  const label = t(daily ? 'reports.byDay' : 'reports.byMonth');
  const bars = daily
    ? days.map(({ date, profit }) => ({
        title: format.day(date),
        label: format.shortDate(date),
        values: [profit],
      }))
    : [...new Set(days.map(({ date }) => date.slice(0, 7)))].map((month) => {
        const title = format.monthAndYear(`${month}-01`);
        return {
          title,
          label: title,
          values: [sumOf(days, ({ date, profit }) => (date.startsWith(month) ? profit : 0))],
        };
      });
  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      <Card>
        <BarChart
          label={label}
          bars={bars}
          series={[{ label: t('money.effects.profit'), color: 'bright' }]}
          formatValue={format.money}
          formatTick={format.number}
        />
      </Card>
    </>
  );
}
