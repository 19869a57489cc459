import type { LngLat } from '@tallyrun/contract';
import { t } from 'i18next';
import Supercluster from 'supercluster';
import { boundsOf, pointOf, shifted, ZOOM, type Camera, type Size } from './camera';
import type { MapMarker, PlacedMarker } from './surface';

const CLUSTER_RADIUS = 40;
const FAN_STEP = 30;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const clusterIndexOf = (markers: MapMarker[]) =>
  new Supercluster<{ marker: MapMarker }, object>({
    radius: CLUSTER_RADIUS,
    maxZoom: ZOOM.street,
  }).load(
    markers.map((marker) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [marker.point.lng, marker.point.lat] },
      properties: { marker },
    })),
  );

/** What is in or near view. Markers that would overlap become one, which opens them when pressed. */
export function clustersInView(
  index: ReturnType<typeof clusterIndexOf>,
  camera: Camera,
  { width, height }: Size,
  lookAt: (camera: Camera) => void,
): PlacedMarker[] {
  const nearby = boundsOf(camera, { width: width * 2, height: height * 2 });
  return index.getClusters(nearby, Math.round(camera.zoom)).map(({ properties, geometry }) => {
    if ('marker' in properties) return properties.marker;
    const { cluster_id: id, point_count: count, point_count_abbreviated: label } = properties;
    const point = pointOf(geometry.coordinates as LngLat);
    return {
      id: `cluster-${id}`,
      point,
      name: t('map.cluster', { count }),
      label: String(label),
      tone: 'cluster',
      onPress: () => lookAt({ ...point, zoom: index.getClusterExpansionZoom(id) }),
    };
  });
}

/** No zoom parts markers at one door, so they are set around it, where each can be pressed. */
export function fannedOut(markers: PlacedMarker[], zoom: number): PlacedMarker[] {
  const taken = new Map<string, number>();
  return markers.map((marker) => {
    const door = `${marker.point.lat.toFixed(5)},${marker.point.lng.toFixed(5)}`;
    const earlier = taken.get(door) ?? 0;
    taken.set(door, earlier + 1);
    if (earlier === 0) return marker;
    const reach = FAN_STEP * Math.sqrt(earlier);
    const angle = (earlier - 1) * GOLDEN_ANGLE;
    const by = { x: reach * Math.cos(angle), y: reach * Math.sin(angle) };
    return { ...marker, point: shifted(marker.point, by, zoom) };
  });
}
