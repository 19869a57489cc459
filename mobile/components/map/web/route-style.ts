import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import { PALETTES } from '@/constants/theme';
import type { Scheme } from '@/hooks/theme.hooks';
import { ROUTE_STROKE, type MapRoute } from '../surface';

const { width, dashes } = ROUTE_STROKE;

/** Lays the route over any style, ours or an outside one. */
export function withRoute(
  style: StyleSpecification,
  route: MapRoute | undefined,
  scheme: Scheme,
): StyleSpecification {
  if (!route) return style;
  const { action, card } = PALETTES[scheme];
  const stroke = (id: string, paint: LineLayerSpecification['paint']): LineLayerSpecification => ({
    id,
    type: 'line',
    source: 'route',
    layout: { 'line-join': 'round', 'line-cap': route.approximate ? 'butt' : 'round' },
    paint: { 'line-color': action, 'line-width': width, ...paint },
  });
  const strokes = route.approximate
    ? [stroke('route-guess', { 'line-dasharray': dashes.map((length) => length / width) })]
    : [stroke('route-edge', { 'line-color': card, 'line-width': width + 3 }), stroke('route', {})];
  return {
    ...style,
    sources: {
      ...style.sources,
      route: { type: 'geojson', data: { type: 'LineString', coordinates: route.line } },
    },
    layers: [...style.layers, ...strokes],
  };
}
