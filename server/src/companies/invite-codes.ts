import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@tallyrun/contract';
import type { Transaction } from '../database/transaction';
import { findByInviteCode } from './companies.repository';

// Without 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V, which are misread for one another.
const ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

/** Looks across all companies, and leaves the transaction acting for its own. */
export async function companyInvitedBy(tx: Transaction, inviteCode: string) {
  tx.setScope('directory');
  const company = await findByInviteCode(tx.db, inviteCode);
  tx.setScope('company');
  return company;
}

export async function unusedInviteCode(tx: Transaction): Promise<string> {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  return (await companyInvitedBy(tx, code)) ? unusedInviteCode(tx) : code;
}
