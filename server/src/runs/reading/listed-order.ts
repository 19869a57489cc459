import {
  isPhone,
  LIMITS,
  pinOf,
  readNumber,
  type Body,
  type LineProblemCode,
  type ListedOrder,
} from '@tallyrun/contract';
import { readAddressLine, readAmount, readPaymentStatus, readPosition, type Cells } from './cells';
import type { TextRecord } from './records';

type LineFix = NonNullable<Body<'previewRun'>['fixes']>[number];

interface Defaults extends Pick<Body<'previewRun'>, 'amountToCollect' | 'courierFee'> {
  currency: string;
}

/** The text of one order, gathered from its lines. */
export interface Entry {
  line: number;
  records: TextRecord[];
  cells: Cells;
  /** Cells beyond the header's last: a sign that the others have slipped too. */
  overflow: string;
}

function amountOf({ amount, paymentStatus }: Cells, defaults: Defaults): number | null {
  const payment = readPaymentStatus(paymentStatus);
  if (payment !== 'pending') return payment === 'paid' ? 0 : null;
  return amount ? readAmount(amount, defaults.currency) : (defaults.amountToCollect ?? 0);
}

const feeOf = ({ fee }: Cells, defaults: Defaults) =>
  fee ? readAmount(fee, defaults.currency) : (defaults.courierFee ?? 0);

function whyNoAmount({ amount, paymentStatus }: Cells): [LineProblemCode, string] {
  if (readPaymentStatus(paymentStatus) === 'unclear') return ['unclear_payment', paymentStatus];
  const ambiguous = readNumber(amount).problem === 'ambiguous_number';
  return [ambiguous ? 'ambiguous_amount' : 'bad_amount', amount];
}

/** Reads an entry's cells as an order. A fix replaces what it names, and vouches for the rest. */
export function listedOrder(
  { line, cells, overflow }: Entry,
  defaults: Defaults,
  fix?: LineFix,
): ListedOrder {
  const position = fix ? pinOf(fix) : readPosition(cells);
  const pin = position === 'unreadable' ? null : position;
  const dialable = isPhone(cells.phone);
  const texts = {
    address: fix?.address ?? readAddressLine(cells),
    customerName: fix?.customerName ?? cells.customer,
    phone: dialable ? cells.phone : '',
    items: cells.items,
    // What cannot be dialled, like two numbers in one cell, is still of use at the door.
    note: [cells.note, !dialable && cells.phone].filter(Boolean).join(' · '),
    reference: cells.reference,
  };
  const amountToCollect = fix?.amountToCollect ?? (overflow ? null : amountOf(cells, defaults));
  const courierFee = fix?.courierFee ?? feeOf(cells, defaults);

  function fault(): [LineProblemCode, string] | null {
    if (overflow && amountToCollect === null) return ['extra_cells', overflow];
    if (!texts.address) return ['no_address', ''];
    if (amountToCollect === null) return whyNoAmount(cells);
    if (courierFee === null) return ['bad_fee', cells.fee];
    if (position === 'unreadable') return ['bad_position', `${cells.lat} ${cells.lng}`.trim()];
    const long = Object.values(texts).find((text) => text.length > LIMITS.textLength);
    return long ? ['too_long', long] : null;
  }
  const [code, cell = ''] = fault() ?? [];

  return {
    ...texts,
    line,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    amountToCollect,
    courierFee,
    problem: code ? { code, cell: cell.replace(/^(.{40}).+$/su, '$1…') } : null,
  };
}
