import type { Member } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { AlertsBell } from '@/components/alerts/AlertsBell';
import { Loaded, Pill, Screen, ScrollBody, TabHeader } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useCommandCentre } from '@/hooks/command.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useLiveStore } from '@/stores/live.store';
import { CashHeld } from './CashHeld';
import { DayMoney, DayTiles } from './DayFigures';
import { FirstSteps } from './FirstSteps';
import { TopAlerts } from './TopAlerts';

export function CommandScreen() {
  const read = useCommandCentre();
  return (
    <Screen header={<CommandHeader workers={read.data?.workers} />}>
      <Loaded read={read}>
        {(centre) => (
          <ScrollBody onRefresh={read.refetch}>
            <DayTiles centre={centre} />
            <TopAlerts alerts={centre.alerts} />
            <FirstSteps centre={centre} />
            <CashHeld centre={centre} />
            <DayMoney centre={centre} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

function CommandHeader({ workers = [] }: { workers?: readonly Member[] }) {
  const { t } = useTranslation();
  const { company } = useWorkplace();
  const connected = useOnline();
  const live = useLiveStore((state) => state.live) && connected;
  const online = workers.filter((worker) => worker.online).length;
  return (
    <TabHeader
      fullWidth
      title={t('tabs.command')}
      subtitle={
        workers.length > 0 ? t('command.online', { online, count: workers.length }) : company.name
      }
      end={
        <>
          {live && <Pill tone="success" label={t('command.live')} />}
          <AlertsBell />
        </>
      }
    />
  );
}
