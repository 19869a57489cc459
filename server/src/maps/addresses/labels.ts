import type { AddressMatch } from '@tallyrun/contract';
import type { House, Street } from '../maps.tables';

const line = (...parts: (string | null | undefined)[][]) =>
  parts
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');

/** Written the way that it was typed: those who put the number first put the postcode last. */
export function houseMatch(street: Street, house: House, numberFirst: boolean): AddressMatch {
  const { number, postcode, town = street.town, lat, lng } = house;
  const label = numberFirst
    ? line([number, street.name], [town, postcode])
    : line([street.name, number], [postcode, town]);
  return { label, lat, lng, exact: false, kind: 'house', street: street.name };
}

export function streetMatch({ name, town, lat, lng }: Street): AddressMatch {
  return { label: line([name], [town]), lat, lng, exact: false, kind: 'street', street: name };
}
