import { foldText } from '@tallyrun/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { blankToNull } from '../database/statements';
import { digest } from '../platform/digest';

export interface Contact {
  name?: string | null;
  phone?: string | null;
  address: string;
}

const digitsOf = (phone: string) => phone.replace(/\D/g, '');

/** A number as it is dialled at home, and its country where it was written with one. */
export function readPhone(phone: string): { national: string; country?: string } {
  const international = parsePhoneNumberFromString(phone.replace(/^00/, '+'));
  if (!international) return { national: digitsOf(phone).replace(/^0+/, '') };
  return {
    national: international.nationalNumber.replace(/^0+/, ''),
    country: international.countryCallingCode,
  };
}

/** A contact as it is stored. One without a name is named after its address, and matches nobody by it. */
export function customerFields({ name, phone, address }: Contact) {
  const national = phone ? readPhone(phone).national : '';
  return {
    name: blankToNull(name) ?? address,
    phone: blankToNull(phone) ?? null,
    address,
    phoneKey: blankToNull(national),
    nameKey: name ? digest(`${foldText(name) || name}|${foldText(address)}`) : null,
    searchText: foldText(`${name ?? ''} ${digitsOf(phone ?? '')} ${address}`),
  };
}
