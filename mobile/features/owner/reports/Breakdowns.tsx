import { sumOf, type EntryType, type Report, type Totals } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryIcon, categoryName, ENTRY_TONES } from '@/components/money/describe-row';
import { Avatar, Button, ProgressBar, Row, RowGroup, SectionTitle, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { Dates } from '@/services/reports.api';
import { dotted } from '@/utils/format';

const SHOWN_AT_ONCE = 12;

interface BreakdownProps<Item> {
  title: string;
  items: Item[];
  children: (item: Item) => ReactNode;
}

function Breakdown<Item>({ title, items, children }: BreakdownProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {items.slice(0, shown).map(children)}
        {items.length > shown && (
          <Button
            compact
            kind="link"
            label={t('reports.showMore')}
            onPress={() => setShown(shown * 4)}
          />
        )}
      </RowGroup>
    </>
  );
}

/** What a profit is made of. */
function Parts({ totals, differences = 0 }: { totals: Totals; differences?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = (['income', 'expenses', 'earnings'] as const).map(
    (part) => `${t(`reports.${part}`)}\u00a0${format.money(totals[part])}`,
  );
  return (
    <Text variant="small" color="muted" figures>
      {dotted(
        ...parts,
        differences !== 0 &&
          `${t(differences < 0 ? 'money.shortage' : 'money.overage')}\u00a0${format.money(Math.abs(differences))}`,
      )}
    </Text>
  );
}

export const openLedger = (
  filter: Dates & { type?: EntryType; category?: string; memberId?: string },
) => router.push({ pathname: '/ledger', params: { ...filter } });

export function Breakdowns({ report, dates }: { report: Report; dates: Dates }) {
  const { t } = useTranslation();
  const format = useFormat();
  const refused = sumOf(report.refusals, ({ count }) => count);
  const wholes = { expense: report.totals.expenses, income: report.totals.income };
  return (
    <>
      {(['expense', 'income'] as const).map((type) => (
        <Breakdown
          key={type}
          title={t(`reports.byCategory.${type}`)}
          items={report.categories.filter((total) => total.type === type)}
        >
          {({ category, amount }) => (
            <Row
              key={category}
              icon={categoryIcon(category)}
              tone={ENTRY_TONES[type]}
              title={categoryName(t, category)}
              value={format.money(amount)}
              onPress={() => openLedger({ ...dates, type, category })}
            >
              <ProgressBar
                label={t('reports.share')}
                share={amount / wholes[type]}
                color={type === 'expense' ? 'accent' : 'bright'}
              />
            </Row>
          )}
        </Breakdown>
      ))}
      <Breakdown title={t('reports.byWorker')} items={report.workers}>
        {({ memberId, name, delivered, differences, ...totals }) => (
          <Row
            key={memberId}
            picture={<Avatar name={name} />}
            title={name}
            detail={t('units.deliveries', { count: delivered })}
            value={format.money(totals.profit)}
            onPress={() => openLedger({ ...dates, memberId })}
          >
            <Parts totals={totals} differences={differences} />
          </Row>
        )}
      </Breakdown>
      <Breakdown title={t('reports.byVehicle')} items={report.vehicles}>
        {({ vehicleId, plate, km, ...totals }) => (
          <Row
            key={vehicleId}
            icon="truck"
            title={plate}
            detail={format.km(km)}
            value={format.money(totals.profit)}
            onPress={() => router.push(`/vehicle/${vehicleId}`)}
          >
            <Parts totals={totals} />
          </Row>
        )}
      </Breakdown>
      <Breakdown title={t('reports.refusals')} items={report.refusals}>
        {({ reasonCode, count }) => (
          <Row
            key={reasonCode}
            title={t(`orders.reasons.${reasonCode}`)}
            value={format.number(count)}
          >
            <ProgressBar label={t('reports.share')} share={count / refused} color="alarm" />
          </Row>
        )}
      </Breakdown>
    </>
  );
}
