import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StreetMap, type MapMarker } from '@/components/map';
import { initialsOf } from '@/components/ui';
import type { ShownCentre } from '@/hooks/command.hooks';
import { CourierSheet } from './CourierSheet';
import { isPositionOld } from './whereabouts';

export function TeamMap({
  centre: { workers, now },
  height,
}: {
  centre: ShownCentre;
  height: number | 'fill';
}) {
  const { t } = useTranslation();
  const [chosenId, choose] = useState<string>();
  const chosen = workers.find(({ id }) => id === chosenId);

  const onShift = workers.filter(({ shift }) => shift !== null);
  const markers = onShift.flatMap(({ id, name, lastLocation }): MapMarker | [] =>
    lastLocation
      ? {
          id,
          name,
          point: lastLocation,
          label: initialsOf(name),
          tone: isPositionOld(lastLocation.at, now) ? 'neutral' : 'brand',
          onPress: () => choose(id),
        }
      : [],
  );
  const unlocated = onShift.length - markers.length;
  const missing = unlocated > 0 ? t('command.notOnMap', { total: unlocated }) : undefined;

  return (
    <>
      <StreetMap
        clustered
        label={t('command.map')}
        markers={markers}
        caption={onShift.length === 0 ? t('command.nobodyOnMap') : missing}
        height={height}
      />
      {chosen && <CourierSheet worker={chosen} now={now} onClose={() => choose(undefined)} />}
    </>
  );
}
