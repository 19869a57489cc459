import type {
  Alert,
  CashHandoff,
  Company,
  Debtor,
  DocumentRef,
  LedgerEntry,
  Member,
  MoneyRow,
  Order,
  Run,
  Shift,
  Vehicle,
} from '@tallyrun/contract';
import { isRefused, type OutboxItem } from './outbox-item';

/** The kinds of record that a queued write can make or change. */
export interface Records {
  alert: Alert;
  company: Company;
  customer: Debtor;
  document: DocumentRef;
  entry: LedgerEntry;
  handoff: CashHandoff;
  member: Member;
  order: Order;
  run: Run;
  shift: Shift;
  vehicle: Vehicle;
}

export interface RecordChange<Kind extends keyof Records> {
  kind: Kind;
  id: string;
  /** The whole record before `patch`, for lists that do not hold it yet. */
  record?: Records[Kind];
  patch?: Partial<Records[Kind]>;
  removed?: true;
}

/** As much of an order as counts and sums need. */
export type OrderStanding = Pick<Order, 'status' | 'assigneeId'> & Partial<Order>;

/** One change to orders that stood alike. It brings none into a list, so thousands take little room. */
export interface OrderBatch {
  ids: string[];
  was: OrderStanding;
  patch: Partial<Order>;
}

/** What a write will do once the server has it. Screens lay it over what they last read. */
export interface Preview {
  records?: { [Kind in keyof Records]: RecordChange<Kind> }[keyof Records][];
  batches?: OrderBatch[];
  rows?: MoneyRow[];
  /** What it settles, so that the server will clear its alert. */
  settles?: Pick<Alert, 'kind' | 'subjectId'>;
}

export function changesOf<Kind extends keyof Records>({ preview }: OutboxItem, kind: Kind) {
  const { records = [], batches = [] } = preview ?? {};
  const batched =
    kind === 'order'
      ? batches.flatMap(({ ids, patch }) => ids.map((id) => ({ kind, id, patch })))
      : [];
  return [...records.filter((change) => change.kind === kind), ...batched] as RecordChange<Kind>[];
}

/** A record as a screen shows it. While it is `pending`, `localFile` names its photo on the phone. */
export type Shown<Record> = Record & { pending?: boolean; localFile?: string };

/** A shown record as it goes into a new write's preview, where old marks would outlast their write. */
export const unmarked = <Record>({ pending, localFile, ...record }: Shown<Record>) =>
  record as Record;

/**
 * The writes that a read does not hold yet. A refused write will never be in one, and neither will
 * a change to the money that it would have booked.
 */
export function writesAfter(items: readonly OutboxItem[], sentUpTo: number): OutboxItem[] {
  const unbooked = items.filter((item) => isRefused(item) && item.preview?.rows?.length);
  const counts = (item: OutboxItem) =>
    !isRefused(item) && !unbooked.some(({ subject }) => subject === item.subject);
  return items.filter((item) => (item.sentAt === null ? counts(item) : item.sentAt > sentUpTo));
}

const marksOf = ({ sentAt, file }: Pick<OutboxItem, 'sentAt' | 'file'>): Shown<unknown> =>
  sentAt === null ? { pending: true, ...(file && { localFile: file.name }) } : {};

/** The money rows of those writes, newest first. `effectOf` turns them into balances and totals. */
export const previewedRows = (writes: readonly OutboxItem[]): Shown<MoneyRow>[] =>
  writes
    .flatMap(({ preview, sentAt, file }) => {
      // A delivery's photo belongs to its order, and is no receipt.
      const marks = marksOf({ sentAt, file: file?.field === 'receiptKey' ? file : undefined });
      return (preview?.rows ?? []).map((row) => ({ ...row, ...marks }));
    })
    .reverse();

/** A list as it will be after those writes. Records that it lacked come first, newest on top. */
export function previewedList<Kind extends keyof Records, Item extends { id: string }>(
  writes: readonly OutboxItem[],
  kind: Kind,
  items: readonly Item[],
): Shown<Item | Records[Kind]>[] {
  const listed = new Map<string, Shown<Item | Records[Kind]>>(items.map((item) => [item.id, item]));
  const added: typeof listed = new Map();
  for (const write of writes) {
    for (const { id, record, patch, removed } of changesOf(write, kind)) {
      const home = listed.has(id) ? listed : added;
      const earlier = home.get(id) ?? record;
      if (removed) home.delete(id);
      else if (earlier) home.set(id, Object.assign({}, earlier, patch, marksOf(write)));
    }
  }
  return [...[...added.values()].reverse(), ...listed.values()];
}

/** One record as it will be after those writes. */
export function previewed<Item extends { id: string }>(
  writes: readonly OutboxItem[],
  kind: keyof Records,
  item: Item,
): Shown<Item> {
  return (
    (previewedList(writes, kind, [item]).find(({ id }) => id === item.id) as
      Shown<Item> | undefined) ?? item
  );
}
