import { isUnfinished, pinOf, type RunDetail, type RunStop } from '@tallyrun/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StreetMap, type MapMarker } from '@/components/map';
import { Button, Card, Notice, ProgressBar } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useRunRoute } from '@/hooks/runs.hooks';
import { useIsWide } from '@/hooks/theme.hooks';
import { dotted } from '@/utils/format';
import { PlanButtons } from './PlanButtons';
import { RunProgress } from './RunProgress';

/** Beyond this, numbered pins hide each other and the road. */
const MOST_SINGLE_PINS = 60;
/** The line through hundreds of unordered stops would only paint the town over. */
const LONGEST_DRAWN_METERS = 400_000;

export function RunOverview({ run }: { run: RunDetail }) {
  const { t } = useTranslation();
  const drafts = run.stops.filter((stop) => stop.status === 'draft' && stop.flag !== 'locating');
  const [firstDraft] = drafts;
  const located = t('runs.located', { done: run.stopCount - run.locating, all: run.stopCount });
  return (
    <View style={styles.overview}>
      <RunMap run={run} />
      <Card>
        <RunProgress run={run} />
      </Card>
      {run.locating > 0 && (
        <Notice tone="info" icon="search" lead={located} message={t('runs.locating')}>
          <ProgressBar
            label={located}
            share={1 - run.locating / run.stopCount}
            color="info"
            track="card"
          />
        </Notice>
      )}
      {firstDraft && (
        <Notice
          tone="warning"
          lead={`${t('runs.flagged', { count: drafts.length })}.`}
          message={t('runs.flaggedHint', { count: drafts.length })}
        >
          <Button
            compact
            kind="secondary"
            icon="map-pin"
            label={t('runs.fixStop', { stop: firstDraft.stop })}
            onPress={() => router.push(`/order/${firstDraft.id}/address`)}
          />
        </Notice>
      )}
      <PlanButtons run={run} />
    </View>
  );
}

function markerOf(t: TFunction, stop: RunStop): MapMarker | [] {
  const point = stop.status !== 'cancelled' && pinOf(stop);
  if (!point) return [];
  return {
    id: stop.id,
    point,
    // Worded only if it is drawn. Most stops of a long run are inside a cluster.
    get name() {
      return t('runs.stopAt', { stop: stop.stop, address: stop.address });
    },
    label: String(stop.stop),
    tone: isUnfinished(stop) ? 'brand' : 'neutral',
    onPress: () => router.push(`/order/${stop.id}`),
  };
}

function RunMap({ run }: { run: RunDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useIsWide();
  const found = useRunRoute(run.id);
  const route = found?.line.length ? found : undefined;
  const markers = run.stops.flatMap((stop) => markerOf(t, stop));
  if (markers.length === 0) return null;
  const crowded = markers.length > MOST_SINGLE_PINS;
  return (
    <StreetMap
      label={t('runs.map')}
      markers={markers}
      clustered={crowded}
      route={route && route.meters > LONGEST_DRAWN_METERS && crowded ? undefined : route}
      caption={route && dotted(format.distance(route.meters), format.duration(route.seconds))}
      height={wide ? 380 : 260}
    />
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACE.gap } });
