import { gives, type Done, type Page } from '../api/call';
import {
  choice,
  filledText,
  flag,
  pageFields,
  phone,
  positionFields,
  shape,
} from '../input/fields';
import { amountOrZero, wholeNumber } from '../input/number-fields';
import type { Point } from '../rules/geometry';
import type { Rights } from '../rules/rights';
import type { ReliabilityParts } from '../rules/standing';
import type { DocumentRef } from './documents';
import type { Transport } from './shifts';

export const ROLES = ['owner', 'worker'] as const;
export type Role = (typeof ROLES)[number];

/** Who someone is in a company, and what they may do. */
export interface Membership extends Rights {
  id: string;
  companyId: string;
  userId: string | null;
  role: Role;
  name: string;
  phone: string | null;
  cashLimit: number | null;
  createdAt: string;
}

/** A membership with where the member is and what they hold. */
export interface Member extends Membership {
  /** The address that they sign in with, while they are in the company. */
  email: string | null;
  documents: DocumentRef[];
  online: boolean;
  lastPingAt: string | null;
  lastLocation: (Point & { at: string }) | null;
  locationOff: boolean;
  shift: { id: string; transport: Transport; startedAt: string } | null;
  cashInHand: number;
  earningsOwed: number;
  /** All hand-off differences added up: below 0 is a net shortage. */
  differences: number;
  activeOrders: number;
  goodsInHand: number;
  reliability: number | null;
  reliabilityParts: ReliabilityParts;
}

const topics = ['members', 'positions', 'shifts', 'orders', 'money'] as const;

export const memberCalls = {
  listMembers: {
    summary:
      'The team by name, with former workers until they are paid; a worker gets only themselves',
    method: 'GET',
    path: '/members',
    access: 'member',
    query: shape({ ...pageFields, role: choice(ROLES) }),
    topics,
    answer: gives<Page<Member>>(),
  },
  getMember: {
    summary: 'One member',
    method: 'GET',
    path: '/members/:id',
    access: 'member',
    topics,
    answer: gives<Member>(),
  },
  updateMember: {
    summary: "Changes a worker's rights, limits or status",
    method: 'PATCH',
    path: '/members/:id',
    access: 'owner',
    body: shape({
      canClaim: flag(),
      canHandleCash: flag(),
      maxActiveOrders: wholeNumber(0, 1_000_000),
      cashLimit: amountOrZero().nullable(),
      status: choice(['active', 'suspended']),
    }),
    answer: gives<Member>(),
  },
  updateProfile: {
    summary: "Changes the caller's own name or phone",
    method: 'PATCH',
    path: '/me',
    access: 'member',
    body: shape({ name: filledText(), phone: phone().nullable() }),
    answer: gives<Member>(),
  },
  ping: {
    summary: "Reports the caller's position, or that location is off. Off shift nothing is kept",
    method: 'POST',
    path: '/members/:id/ping',
    access: 'member',
    fleeting: true,
    body: shape({ ...positionFields, locationOff: flag() }),
    answer: gives<Done & { onShift: boolean }>(),
  },
} as const;
