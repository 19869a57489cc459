import { isUnfinished, type Order, pinOf, type Point } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/account.hooks';
import { useOrderRoute } from '@/hooks/maps.hooks';
import { usePositionStore } from '@/stores/position.store';
import { pointOf } from './camera';
import { StreetMap } from './StreetMap';
import type { MapMarker } from './surface';

function RouteMap({ order, pin }: { order: Order; pin: Point }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ahead = isUnfinished(order);
  const position = usePositionStore((store) => (ahead ? store.position : null));
  const route = useOrderRoute(order.id, pin, position, ahead);

  const door: MapMarker = {
    id: 'door',
    point: pin,
    name: order.address,
    label: order.stop?.toString(),
  };
  const origin = position ? undefined : route?.line[0];
  const start: MapMarker | undefined = origin && {
    id: 'start',
    point: pointOf(origin),
    ...(route?.from === 'base'
      ? { name: t('map.base'), icon: 'home', tone: 'neutral' }
      : { name: order.assigneeName ?? t('common.courier'), icon: 'user', tone: 'info' }),
  };

  return (
    <StreetMap
      label={t('map.routeTo', { address: order.address })}
      subject={order.address}
      markers={start ? [door, start] : [door]}
      ownPosition={position}
      route={route}
      caption={
        route &&
        t(route.approximate ? 'map.roughTrip' : 'map.trip', {
          distance: format.distance(route.meters),
          time: format.duration(route.seconds),
        })
      }
    />
  );
}

/** An order's door on the map and, until it is reached, the way there. Nothing without a pin. */
export function OrderRouteCard({ order }: { order: Order }) {
  const pin = pinOf(order);
  return pin && <RouteMap order={order} pin={pin} />;
}
