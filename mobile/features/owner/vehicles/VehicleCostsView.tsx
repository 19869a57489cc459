import { COST_MONTHS, COST_PARTS, type OdometerGap, type VehicleCosts } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  Row,
  RowGroup,
  SectionTitle,
  Segments,
  SumLine,
} from '@/components/ui';
import { BarChart } from '@/components/ui/BarChart';
import { useFormat } from '@/hooks/account.hooks';
import { dotted } from '@/utils/format';

const MEASURES = ['costs', 'km'] as const;
const PART_COLORS = { mileage: 'action', receipts: 'accent', upkeep: 'muted' } as const;

export function VehicleCostsView({ id, costs }: { id: string; costs: VehicleCosts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { months, totals, gaps } = costs;
  const used = months.some(({ km, total }) => km !== 0 || total !== 0);
  return (
    <>
      <SectionTitle>{t('vehicles.byMonth')}</SectionTitle>
      {used ? (
        <>
          <MonthsChart id={id} months={months} />
          <SectionTitle>{t('vehicles.lastMonths', { months: COST_MONTHS })}</SectionTitle>
          <RowGroup>
            {COST_PARTS.map((part) => (
              <SumLine
                key={part}
                label={t(`vehicles.parts.${part}`)}
                value={format.money(totals[part])}
              />
            ))}
            <SumLine
              total
              label={t('vehicles.totalFor', { km: format.km(totals.km) })}
              value={format.money(totals.total)}
            />
          </RowGroup>
        </>
      ) : (
        <Notice tone="neutral" icon="bar-chart-2" message={t('vehicles.noCosts')} />
      )}
      {gaps.length > 0 && <Gaps gaps={gaps} />}
    </>
  );
}

function MonthsChart({ id, months }: { id: string; months: VehicleCosts['months'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('costs');
  const byKm = measure === 'km';
  const parts = COST_PARTS.map((part) => ({
    label: t(`vehicles.parts.${part}`),
    color: PART_COLORS[part],
  }));
  return (
    <Card>
      <Segments
        label={t('vehicles.byMonth')}
        options={MEASURES.map((value) => ({ value, label: t(`vehicles.measures.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <BarChart
        label={dotted(t(`vehicles.measures.${measure}`), t('vehicles.byMonth'))}
        series={byKm ? [{ label: t('vehicles.measures.km'), color: 'action' }] : parts}
        bars={months.map((month) => ({
          ...month,
          label: format.month(month.from),
          title: format.monthAndYear(month.from),
          values: byKm ? [month.km] : COST_PARTS.map((part) => month[part]),
        }))}
        formatValue={byKm ? format.km : format.money}
        formatTick={format.number}
      >
        {({ from, to }) => (
          <Button
            compact
            kind="secondary"
            icon="list"
            label={t('vehicles.monthsEntries')}
            onPress={() =>
              router.push(`/ledger?type=expense&vehicleId=${id}&from=${from}&to=${to}`)
            }
          />
        )}
      </BarChart>
    </Card>
  );
}

function Gaps({ gaps }: { gaps: OdometerGap[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>{t('vehicles.gaps')}</SectionTitle>
      <RowGroup>
        {gaps.map(({ shiftId, memberName, startedAt, km }) => (
          <Row
            key={shiftId}
            icon="alert-circle"
            tone="warning"
            title={t(km > 0 ? 'vehicles.gapAbove' : 'vehicles.gapBelow', {
              km: format.km(Math.abs(km)),
            })}
            detail={dotted(format.day(startedAt), t('vehicles.readBy', { name: memberName }))}
            onPress={() => router.push(`/shift/${shiftId}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
