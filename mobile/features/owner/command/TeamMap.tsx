import { useTranslation } from 'react-i18next';
import { StreetMap, type MapMarker } from '@/components/map';
import { initialsOf } from '@/components/ui';
import type { ShownCentre } from '@/hooks/command.hooks';
import { isPositionOld } from './whereabouts';

interface TeamMapProps {
  centre: ShownCentre;
  height: number | 'fill';
  onChoose: (workerId: string) => void;
}

export function TeamMap({ centre: { workers, now }, height, onChoose }: TeamMapProps) {
  const { t } = useTranslation();
  const onShift = workers.filter(({ shift }) => shift !== null);
  const markers = onShift.flatMap(({ id, name, lastLocation }): MapMarker | [] =>
    lastLocation
      ? {
          id,
          name,
          point: lastLocation,
          label: initialsOf(name),
          tone: isPositionOld(lastLocation.at, now) ? 'neutral' : 'brand',
          onPress: () => onChoose(id),
        }
      : [],
  );
  const unlocated = onShift.length - markers.length;
  const missing = unlocated > 0 ? t('command.notOnMap', { total: unlocated }) : undefined;

  return (
    <StreetMap
      clustered
      label={t('command.map')}
      markers={markers}
      caption={onShift.length === 0 ? t('command.nobodyOnMap') : missing}
      height={height}
    />
  );
}
