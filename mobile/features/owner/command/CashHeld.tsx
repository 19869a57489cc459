import { isOverCashLimit, type Member, sumOf } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ProgressBar, Row, RowGroup, SectionTitle, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { ShownCentre } from '@/hooks/command.hooks';
import { whereaboutsOf } from './whereabouts';

const MOST_SHOWN = 8;

const byCashAtRisk = (a: Member, b: Member) =>
  Number(isOverCashLimit(b)) - Number(isOverCashLimit(a)) ||
  b.cashInHand - a.cashInHand ||
  Number(b.online) - Number(a.online);

export function CashHeld({ centre: { workers, now } }: { centre: ShownCentre }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = sumOf(workers, (worker) => worker.cashInHand);
  const shown = [...workers].sort(byCashAtRisk).slice(0, MOST_SHOWN);
  return (
    <>
      <SectionTitle>{t('command.cashHeld', { amount: format.money(total) })}</SectionTitle>
      <RowGroup>
        {workers.length === 0 && (
          <Row
            icon="users"
            tone="neutral"
            title={t('team.emptyTitle')}
            detail={t('command.noCouriersHelp')}
          />
        )}
        {shown.map((worker) => (
          <HolderRow key={worker.id} worker={worker} now={now} />
        ))}
        {workers.length > shown.length && (
          <Button
            compact
            kind="link"
            label={t('command.allCouriers', { total: workers.length })}
            onPress={() => router.navigate('/money?view=cash')}
          />
        )}
      </RowGroup>
    </>
  );
}

function HolderRow({ worker, now }: { worker: Member; now: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, online, cashInHand, cashLimit } = worker;
  const over = isOverCashLimit(worker);
  return (
    <Row
      picture={<Avatar name={name} online={online} />}
      title={name}
      detail={whereaboutsOf(worker, now, format, t)}
      value={format.money(cashInHand)}
      valueColor={over ? 'danger' : 'strong'}
      pill={
        <Text variant="small" color="muted" figures>
          {cashLimit === null
            ? t('command.noLimit')
            : t('command.ofLimit', { limit: format.money(cashLimit) })}
        </Text>
      }
      chevron={false}
      onPress={() => router.push(`/cash/${id}`)}
    >
      {cashLimit !== null && (
        <ProgressBar
          label={t('command.shareOfLimit')}
          share={cashInHand / cashLimit}
          color={over ? 'alarm' : 'bright'}
        />
      )}
    </Row>
  );
}
