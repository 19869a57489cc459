import { calls, type Point } from '@tallyrun/contract';
import { queryOptions } from '@tanstack/react-query';
import { API_URL, send } from './api';
import { read } from './reads';

export const mapsApi = {
  source: () => read('getStreetMap', {}),

  /** With `{z}`, `{x}` and `{y}` left for the map to fill in. */
  tileTemplate: (version: string) =>
    API_URL + calls.getMapTile.path.replace(':version', version).replace(/:(\w)/g, '{$1}'),

  // Half-typed addresses are not worth keeping for offline use.
  matches: (q: string) => ({ ...read('geocode', { query: { q } }), gcTime: 0 }),

  /** The start is no part of the key, so an order keeps one route, and shows it offline too. */
  route: (id: string, pin: Point, start: Point | null) =>
    queryOptions({
      queryKey: ['getOrderRoute', id, pin],
      queryFn: async ({ signal }) => ({
        askedFrom: start,
        route: await send(
          'getOrderRoute',
          { params: { id }, query: { lat: start?.lat, lng: start?.lng } },
          { signal },
        ),
      }),
    }),
};
