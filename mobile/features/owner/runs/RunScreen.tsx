import { isUnfinished, type RunStop } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/account.hooks';
import { useRun } from '@/hooks/runs.hooks';
import { dotted } from '@/utils/format';
import { AssignRunBar } from './AssignRunBar';
import { MoveStopSheet } from './MoveStopSheet';
import { RunOverview } from './RunOverview';
import { RunPill } from './RunPill';
import { StopRow } from './StopRow';

export function RunScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: run, ...read } = useRun(useLocalSearchParams<{ id: string }>().id);
  const [moving, setMoving] = useState<RunStop | null>(null);
  const canReorder = run !== undefined && run.stops.filter(isUnfinished).length > 1;

  return (
    <Screen
      header={
        <DetailHeader
          title={run?.name ?? t('runs.run')}
          subtitle={
            run && dotted(run.assigneeName ?? t('assigning.pool'), format.moment(run.createdAt))
          }
          end={run && <RunPill run={run} />}
        />
      }
    >
      <PagedList
        list={{ ...read, data: run && { run, items: run.stops } }}
        as="rows"
        above={(data) => <RunOverview run={data.run} />}
        sectionOf={() => t('runs.stops')}
        renderItem={(stop) => (
          <StopRow
            stop={stop}
            elsewhere={stop.assigneeId !== run?.assigneeId}
            onMove={canReorder && isUnfinished(stop) ? () => setMoving(stop) : undefined}
          />
        )}
        empty={{ icon: 'map', title: t('runs.noStopsTitle'), message: t('runs.noStops') }}
      />
      {run && <AssignRunBar run={run} />}
      {run && moving && <MoveStopSheet run={run} stop={moving} onClose={() => setMoving(null)} />}
    </Screen>
  );
}
