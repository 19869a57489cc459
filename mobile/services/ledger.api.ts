import { negate, type Body, type LedgerEntry, type MoneyRow } from '@tallyrun/contract';
import { t } from 'i18next';
import { newId } from '@/utils/new-id';
import { fieldWorkOf, type Author } from './author';
import { listed } from './listed';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { unmarked, type Shown } from './outbox/preview';
import { rowsFor } from './outbox/preview-rows';
import type { LedgerFilter } from './previews/ledger';
import { read, readPages } from './reads';
import { serverNow } from './server-clock';

interface TypedEntry extends Pick<
  Body<'addEntry'>,
  'type' | 'category' | 'amount' | 'method' | 'note' | 'vehicleId'
> {
  /** Whom an earning is credited to. */
  earner?: { id: string; name: string };
  /** The kept file of a new receipt. Null takes the old one away. */
  receiptFile?: string | null;
}

export const receiptUpload = (name: string | null | undefined) =>
  name ? { name, field: 'receiptKey' } : undefined;

const lineOf = ({ type, category, amount, method = 'cash', note = '' }: TypedEntry) => ({
  type,
  kind: type,
  category,
  amount,
  method: type === 'earning' ? null : method,
  note: note === '' ? null : note,
});

/** The entry that the server will make of what was typed. */
export function newEntry(author: Author, id: string, typed: TypedEntry): LedgerEntry {
  const { member, shift } = author;
  const { id: memberId, name: memberName } = typed.earner ?? member;
  const line = lineOf(typed);
  const [row] = rowsFor(
    { ...fieldWorkOf(author).row, eventId: id, eventKind: 'entry', memberId, memberName },
    [{ ...line, id, vehicleId: shift?.vehicleId ?? typed.vehicleId ?? null }],
  ) as [MoneyRow];
  return { ...row, ...line, companyId: member.companyId, lock: null, createdAt: row.occurredAt };
}

/** These rows are only added up, so a receipt that is still on the phone goes by its file's name. */
const editRow = (entry: Shown<LedgerEntry>, recordedAt: string): MoneyRow => ({
  ...unmarked(entry),
  id: newId(),
  cause: 'edit',
  recordedAt,
  receiptKey: entry.localFile ?? entry.receiptKey,
});

const reversalOf = (entry: Shown<LedgerEntry>, recordedAt: string) =>
  editRow({ ...entry, reversesId: entry.id, amount: negate(entry.amount) }, recordedAt);

const named = ({ format }: Author, { type, amount }: Pick<TypedEntry, 'type' | 'amount'>) => ({
  type: t(`ledger.types.${type}`),
  amount: format.money(amount),
});

export const ledgerApi = {
  list: (query: LedgerFilter) => readPages('listLedger', { query }),
  totals: (query: LedgerFilter) => read('getLedgerTotals', { query }),
  one: (id: string) => ({
    ...read('getEntry', { params: { id } }),
    placeholderData: () => listed('listLedger', id),
  }),

  add(author: Author, typed: TypedEntry, origin: FormOrigin) {
    const { id } = origin;
    const { earner, receiptFile, ...fields } = typed;
    const work = fieldWorkOf(author);
    const record = newEntry(author, id, typed);
    return enqueue(
      'addEntry',
      { body: { ...fields, ...work.body, id, memberId: earner?.id } },
      {
        label: t('ledger.adding', named(author, typed)),
        subject: id,
        needs: typed.vehicleId ? [typed.vehicleId] : work.needs,
        file: receiptUpload(receiptFile),
        preview: { records: [{ kind: 'entry', id, record }], rows: [record] },
        origin,
      },
    );
  },

  edit(author: Author, shown: Shown<LedgerEntry>, typed: TypedEntry, origin: FormOrigin) {
    const { earner, vehicleId, receiptFile, ...fields } = typed;
    const record = unmarked(shown);
    const { id } = record;
    const now = serverNow();
    const removal = receiptFile === null && { receiptKey: null };
    // A photo that an earlier queued write still carries must not show through.
    const patch = { ...lineOf(typed), ...(removal && { ...removal, localFile: '' }) };
    return enqueue(
      'editEntry',
      { params: { id }, body: { ...fields, ...removal, occurredAt: now } },
      {
        label: t('ledger.editing', named(author, typed)),
        subject: id,
        file: receiptUpload(receiptFile),
        preview: {
          records: [{ kind: 'entry', id, record, patch }],
          rows: [reversalOf(shown, now), editRow({ ...shown, ...patch }, now)],
        },
        origin,
      },
    );
  },

  delete(author: Author, shown: Shown<LedgerEntry>) {
    const { id } = shown;
    const now = serverNow();
    return enqueue(
      'deleteEntry',
      { params: { id }, query: { occurredAt: now } },
      {
        label: t('ledger.deleting', named(author, shown)),
        subject: id,
        preview: {
          records: [{ kind: 'entry', id, removed: true }],
          rows: [reversalOf(shown, now)],
        },
      },
    );
  },
};
