import { gives } from '../api/call';
import { choice, filledText, id, phone, requiredText, shape } from '../input/fields';
import { amountOrZero, latitude, longitude } from '../input/number-fields';
import type { Point } from '../rules/geometry';
import type { Membership } from './members';

export interface Company {
  id: string;
  name: string;
  currency: string;
  timezone: string;
  /** The profit that each worker aims for in a day; 0 means no goal. */
  dailyGoal: number;
  /** Null for workers. */
  inviteCode: string | null;
  /** Where routes start when a worker's position is unknown. */
  base: (Point & { address: string }) | null;
  createdAt: string;
}

export interface Joined {
  company: Company;
  member: Membership;
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const INVITE_CODE_LENGTH = 6;

export const tidyInviteCode = (typed: string) => typed.replace(/[\s-]/g, '').toUpperCase();

const currency = filledText(3);
const timezone = filledText(64);

export const companyCalls = {
  getLocales: {
    summary: 'The currencies and timezones that a company can have',
    method: 'GET',
    path: '/locales',
    access: 'account',
    query: shape({ language: choice(LANGUAGES) }),
    answer: gives<{ currencies: { code: string; name: string }[]; timezones: string[] }>(),
  },
  createCompany: {
    summary: 'Creates a company that the caller owns',
    method: 'POST',
    path: '/companies',
    access: 'account',
    body: shape({
      id: id(),
      name: requiredText(),
      currency: currency.required('required'),
      timezone: timezone.required('required'),
      ownerName: requiredText(),
    }),
    answer: gives<Joined>(),
  },
  joinCompany: {
    summary: 'Joins a company as a worker',
    method: 'POST',
    path: '/companies/join',
    access: 'account',
    body: shape({
      inviteCode: requiredText(40).test('length', 'bad_code', (typed?: string | null) => {
        return !typed || tidyInviteCode(typed).length === INVITE_CODE_LENGTH;
      }),
      name: requiredText(),
      phone: phone(),
    }),
    answer: gives<Joined>(),
  },
  getCompany: {
    summary: 'The company, and whether its currency can still change',
    method: 'GET',
    path: '/company',
    access: 'owner',
    topics: ['company', 'money'],
    answer: gives<Company & { currencyFixed: boolean }>(),
  },
  updateCompany: {
    summary: "Changes the company's settings",
    method: 'PATCH',
    path: '/company',
    access: 'owner',
    body: shape({
      name: filledText(),
      currency,
      timezone,
      dailyGoal: amountOrZero(),
      base: shape({
        address: requiredText(),
        lat: latitude().required('required'),
        lng: longitude().required('required'),
      })
        .nullable()
        .optional()
        .default(undefined),
    }),
    answer: gives<Company>(),
  },
  replaceInviteCode: {
    summary: 'Makes a new invite code; the old one stops working',
    method: 'POST',
    path: '/company/invite-code',
    access: 'owner',
    answer: gives<Company>(),
  },
} as const;
