import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const digitsOf = (phone: string) => phone.replace(/\D/g, '');

/** A number as it is dialled at home, and its country where it was written with one. */
export function readPhone(phone: string): { national: string; country?: string } {
  const international = parsePhoneNumberFromString(phone.replace(/^00/, '+'));
  if (!international) return { national: digitsOf(phone).replace(/^0+/, '') };
  return {
    national: international.nationalNumber.replace(/^0+/, ''),
    country: international.countryCallingCode,
  };
}
