import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertsBell } from '@/components/alerts/AlertsBell';
import { FILL, Loaded, Pill, Screen, ScrollBody, TabHeader } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useLaterScreens } from '@/features/later/later';
import { useWorkplace } from '@/hooks/account.hooks';
import type { Action } from '@/hooks/action.hooks';
import { useCommandCentre, type ShownCentre } from '@/hooks/command.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useIsWide } from '@/hooks/theme.hooks';
import { useLiveStore } from '@/stores/live.store';
import { CashHeld } from './CashHeld';
import { CourierSheet } from './CourierSheet';
import { DayMoney, DayTiles } from './DayFigures';
import { FirstSteps } from './FirstSteps';
import { TeamMap } from './TeamMap';
import { TopAlerts } from './TopAlerts';

const PHONE_MAP_HEIGHT = 240;

export function CommandScreen() {
  const read = useCommandCentre();
  useLaterScreens(Boolean(read.data ?? read.error));
  return (
    <Screen header={<CommandHeader centre={read.data} />}>
      <Loaded read={read}>{(centre) => <Overview centre={centre} refresh={read.refetch} />}</Loaded>
    </Screen>
  );
}

function Overview({ centre, refresh }: { centre: ShownCentre; refresh: Action }) {
  const hasMap = centre.workers.length > 0;
  const mapIsBeside = useIsWide() && hasMap;
  const [chosenId, choose] = useState<string>();
  const chosen = centre.workers.find(({ id }) => id === chosenId);
  return (
    <View style={styles.columns}>
      {mapIsBeside && (
        <View style={styles.largeMap}>
          <TeamMap centre={centre} height="fill" onChoose={choose} />
        </View>
      )}
      <View style={mapIsBeside ? styles.panels : FILL}>
        <ScrollBody onRefresh={refresh}>
          {hasMap && !mapIsBeside && (
            <TeamMap centre={centre} height={PHONE_MAP_HEIGHT} onChoose={choose} />
          )}
          <DayTiles centre={centre} />
          <TopAlerts alerts={centre.alerts} />
          <FirstSteps centre={centre} />
          <CashHeld centre={centre} />
          <DayMoney centre={centre} />
        </ScrollBody>
      </View>
      {chosen && (
        <CourierSheet worker={chosen} now={centre.now} onClose={() => choose(undefined)} />
      )}
    </View>
  );
}

function CommandHeader({ centre }: { centre: ShownCentre | undefined }) {
  const { t } = useTranslation();
  const { company } = useWorkplace();
  const connected = useOnline();
  const live = useLiveStore((state) => state.live) && connected;
  const workers = centre?.workers ?? [];
  const count = workers.filter(({ status }) => status !== 'former').length;
  const online = workers.filter((worker) => worker.online).length;
  return (
    <TabHeader
      fullWidth={!centre || workers.length > 0}
      title={t('tabs.command')}
      subtitle={count > 0 ? t('command.online', { online, count }) : company.name}
      end={
        <>
          {live && <Pill tone="success" label={t('command.live')} />}
          <AlertsBell />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  largeMap: { flex: 1, paddingLeft: SPACE.gutter, paddingVertical: SPACE.card },
  panels: { width: '42%', minWidth: 360, maxWidth: 480 },
});
