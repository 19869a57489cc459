import { foldText } from '@tallyrun/contract';
import { blankToNull } from '../database/statements';
import { keyOfAddress } from '../maps/addresses/address-key';
import { digest } from '../platform/digest';
import { digitsOf, readPhone } from '../platform/phones';
import { searchable } from '../search/search-words';

export interface Contact {
  name?: string | null;
  phone?: string | null;
  address: string;
}

/** A contact as it is stored. One without a name is named after its address, and matches nobody by it. */
export function customerFields({ name, phone, address }: Contact) {
  const national = phone ? readPhone(phone).national : '';
  return {
    name: blankToNull(name) ?? address,
    phone: blankToNull(phone) ?? null,
    address,
    phoneKey: blankToNull(national),
    nameKey: name ? digest(`${foldText(name) || name}|${keyOfAddress(address)}`) : null,
    searchText: searchable(`${name ?? ''} ${digitsOf(phone ?? '')} ${address}`),
  };
}
