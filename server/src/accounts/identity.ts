import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { invalid } from '../http/refusal';

export const isEmail = (identity: string) => identity.includes('@');

/** One spelling for each mailbox and each phone, so that an account is found however it is typed. */
export function normaliseIdentity(typed: string): string {
  if (isEmail(typed)) return typed.normalize('NFC').toLowerCase();
  const phone = parsePhoneNumberFromString(typed);
  if (!phone?.isPossible()) throw invalid({ identity: 'bad_identity' });
  return phone.number;
}

export const contactsOf = (identity: string) =>
  isEmail(identity) ? { email: identity, phone: null } : { email: null, phone: identity };
