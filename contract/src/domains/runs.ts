import { gives, type Page } from '../api/call';
import { LIMITS } from '../api/limits';
import { choice, id, ids, pageFields, shape } from '../input/fields';
import { latitude, longitude, wholeNumber } from '../input/number-fields';
import type { Route } from './maps';
import type { Order } from './orders';
import { TRANSPORTS } from './shifts';

export interface Run {
  id: string;
  companyId: string;
  name: string;
  /** Null for the pool. */
  assigneeId: string | null;
  assigneeName: string | null;
  createdAt: string;
  /** Cancelled stops are not counted, nor are tries that "deliver again" has replaced. */
  stopCount: number;
  delivered: number;
  unfinished: number;
  /** Drafts that wait for the owner, and drafts whose address is still being looked up. */
  flagged: number;
  locating: number;
  amountDue: number;
  amountCollected: number;
}

export type RunStop = Pick<
  Order,
  | 'id'
  | 'number'
  | 'stop'
  | 'status'
  | 'held'
  | 'flag'
  | 'address'
  | 'lat'
  | 'lng'
  | 'amountToCollect'
  | 'collectedAmount'
  | 'correction'
  | 'assigneeId'
  | 'assigneeName'
> & { customerName: string };

export interface RunDetail extends Run {
  stops: RunStop[];
}

export interface OrderedRun {
  orders: Order[];
  metersBefore: number;
  metersAfter: number;
  secondsBefore: number;
  secondsAfter: number;
}

export const MOST_RUN_PARTS = 50;

const read = { method: 'GET', access: 'owner', topics: ['orders'] } as const;
const change = { method: 'POST', access: 'owner', answer: gives<Run>() } as const;

export const runCalls = {
  listRuns: {
    ...read,
    summary: 'Runs with their progress, newest first',
    path: '/runs',
    query: shape(pageFields),
    answer: gives<Page<Run>>(),
  },
  getRun: {
    ...read,
    summary: 'A run with all its stops in order',
    path: '/runs/:id',
    answer: gives<RunDetail>(),
  },
  getRunRoute: {
    ...read,
    summary: 'The road through the unfinished stops of a run',
    path: '/runs/:id/route',
    answer: gives<Route>(),
  },
  assignRun: {
    ...change,
    summary: 'Gives the unfinished stops to a worker, or to the pool with null',
    path: '/runs/:id/assign',
    body: shape({ assigneeId: id().nullable().defined('required') }),
  },
  moveStop: {
    ...change,
    summary: 'Moves an unfinished stop to another place in its run',
    path: '/runs/:id/reorder',
    body: shape({
      orderId: id().required('required'),
      stop: wholeNumber(1, LIMITS.runRows).required('required'),
    }),
  },
  optimiseRun: {
    ...change,
    summary: 'Puts the unfinished stops in the quickest order that it finds, never a worse one',
    path: '/runs/:id/optimise',
    body: shape({
      start: shape({ lat: latitude().required('required'), lng: longitude().required('required') })
        .optional()
        .default(undefined),
      transport: choice(TRANSPORTS),
    }),
    answer: gives<OrderedRun>(),
  },
  splitRun: {
    ...change,
    summary: 'Shares the unfinished stops between workers, as one compact run for each',
    path: '/runs/:id/split',
    body: shape({ assigneeIds: ids(MOST_RUN_PARTS).min(2, 'too_small').required('required') }),
    answer: gives<{ runs: Run[] }>(),
  },
} as const;
