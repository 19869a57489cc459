import {
  amountOrZero,
  foldText,
  readNumber,
  type ColumnMeaning,
  type Point,
} from '@tallyrun/contract';

/** A row's text by its meaning; empty where the list has none. */
export type Cells = Record<ColumnMeaning, string>;

const AMOUNT = amountOrZero();
const LIST_MARKER = /^(\(?\d{1,4}(\)|\.(?!\d))|[-*–] |[•·▪◦]) ?/;
const PAID = /^(paid|prepaid|pagad[oa]|prepagad[oa])$/;
const PENDING =
  /^(pending|pending payment|payment pending|unpaid|not paid|cod|pendiente|no pagado)$/;

/** Null for anything but a plain amount, with or without a sign or the company's currency code. */
export function readAmount(cell: string, currency: string): number | null {
  if (PAID.test(foldText(cell))) return 0;
  const { value } = readNumber(cell.toUpperCase().replace(currency, ''));
  return value !== undefined && AMOUNT.isValidSync(value, { strict: true }) ? value : null;
}

export function readPaymentStatus(cell: string): 'paid' | 'pending' | 'unclear' {
  const status = foldText(cell);
  if (PAID.test(status)) return 'paid';
  return cell === '' || PENDING.test(status) ? 'pending' : 'unclear';
}

/** Null where there is none, which exports also write as 0, 0. */
export function readPosition(cells: Cells): Point | null | 'unreadable' {
  if (!cells.lat && !cells.lng) return null;
  const degrees = (cell: string) =>
    cell ? Number(cell.normalize('NFKC').replace(',', '.').replace('−', '-')) : NaN;
  const [lat, lng] = [degrees(cells.lat), degrees(cells.lng)];
  if (lat === 0 && lng === 0) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : 'unreadable';
}

/** The parts of an address on one line, without those that its first part has said already. */
export function readAddressLine({
  address,
  houseNumber,
  secondLine,
  postcode,
  town,
}: Cells): string {
  const street = address.replace(LIST_MARKER, '');
  if (!/[\p{L}\p{N}]/u.test(street)) return '';
  const said = ` ${foldText(street.replace(/^[^,]*/, ''))} `;
  const place = [postcode, town].filter((part) => !said.includes(` ${foldText(part)} `));
  return [`${street} ${houseNumber}`, secondLine, place.join(' ')]
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}

export const readItems = ({ items, quantity }: Cells) =>
  items && quantity && quantity !== '1' ? `${quantity} × ${items}` : items;
