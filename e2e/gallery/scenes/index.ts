import { account } from './account';
import { maps } from './maps';
import { money } from './money';
import { orders } from './orders';
import { pending } from './pending';
import { empty, unavailable } from './states';
import { team } from './team';

/** Each chapter gets a sample company of its own, and shows its scenes in order. */
export const CHAPTERS = [
  { title: 'orders', scenes: orders },
  { title: 'money', scenes: money },
  { title: 'team', scenes: team },
  { title: 'account', scenes: account },
  { title: 'pending', scenes: pending },
  { title: 'empty', scenes: empty },
  ...unavailable,
  // Streets are slow to draw without a graphics card, so only this chapter's server has a map.
  { title: 'maps', scenes: maps, streets: true },
];
