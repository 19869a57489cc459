import { gives, type Page } from '../api/call';
import { positionFields, requiredText, shape } from '../input/fields';
import type { Place } from './orders';
import type { Transport } from './shifts';

export type LngLat = [lng: number, lat: number];

export interface AddressMatch extends Place {
  /** True only where the typed text names this house and no other. */
  exact: boolean;
  /** A street still needs its house number. */
  kind: 'house' | 'street';
  street: string;
}

export interface Route {
  line: LngLat[];
  meters: number;
  seconds: number;
  /** True where a straight line stands in for some of the road. */
  approximate: boolean;
}

export interface OrderRoute extends Route {
  transport: Transport;
  /** Where it starts. Null, with an empty line, when there is no start or the order has no pin. */
  from: 'position' | 'courier' | 'base' | null;
}

export const mapCalls = {
  geocode: {
    summary: 'The addresses that a text, whole or begun, may mean: the best first',
    method: 'GET',
    path: '/geocode',
    access: 'member',
    query: shape({ q: requiredText() }),
    answer: gives<Page<AddressMatch>>(),
  },
  getOrderRoute: {
    summary: "The way to an order from the given position, its courier's, or the company's base",
    method: 'GET',
    path: '/orders/:id/route',
    access: 'member',
    query: shape(positionFields),
    topics: ['orders', 'pool', 'shifts', 'company'],
    answer: gives<OrderRoute>(),
  },
} as const;
