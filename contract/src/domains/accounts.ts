import { gives, type Done } from '../api/call';
import { isPhone, requiredText, shape } from '../input/fields';
import type { Company } from './companies';
import type { Membership } from './members';

export interface User {
  id: string;
  email: string | null;
  phone: string | null;
}

export interface Me {
  user: User;
  member: Membership | null;
  company: Company | null;
}

const EMAIL = /^[^\s@,;:<>()[\]"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

const identity = requiredText(254).test('identity', 'bad_identity', (value?: string | null) => {
  const typed = value?.trim() ?? '';
  return typed === '' || EMAIL.test(typed) || (typed.startsWith('+') && isPhone(typed));
});

export const accountCalls = {
  getHealth: {
    summary: 'Answers 200 while the database does',
    method: 'GET',
    path: '/health',
    access: 'public',
    answer: gives<Done>(),
  },
  getSignInOptions: {
    summary: 'Says whether this server can send codes to phones',
    method: 'GET',
    path: '/session/options',
    access: 'public',
    answer: gives<{ phone: boolean }>(),
  },
  requestCode: {
    summary: 'Sends a six-digit sign-in code',
    method: 'POST',
    path: '/session/code',
    access: 'public',
    body: shape({ identity }),
    answer: gives<Done>(),
  },
  signIn: {
    summary: 'Exchanges a code for a token, and makes the account if it is new',
    method: 'POST',
    path: '/session',
    access: 'public',
    body: shape({ identity, code: requiredText(20).matches(/^(\s*\d){6}\s*$/, 'bad_code') }),
    answer: gives<{ token: string }>(),
  },
  signOut: {
    summary: 'Ends this sign-in',
    method: 'DELETE',
    path: '/session',
    access: 'account',
    answer: gives<Done>(),
  },
  getMe: {
    summary: 'The account, with its membership and company once it has them',
    method: 'GET',
    path: '/me',
    access: 'account',
    topics: ['members', 'company'],
    answer: gives<Me>(),
  },
} as const;
