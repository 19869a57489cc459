import { paymentLine, type Body, type Debtor } from '@tallyrun/contract';
import { t } from 'i18next';
import { fieldWorkOf, type Author } from './author';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { type RecordChange, type Shown, unmarked } from './outbox/preview';
import { rowsFor } from './outbox/preview-rows';
import { settledDebtor } from './previews/debts';
import { readPages, readWhole } from './reads';

type Contact = Pick<Debtor, 'name' | 'phone' | 'address'>;

/** Brings a customer into lists that have not loaded them. */
const mention = (customer: Shown<Debtor>): RecordChange<'customer'> => ({
  kind: 'customer',
  id: customer.id,
  record: unmarked(customer),
});

export const debtsApi = {
  list: () => readPages('listDebts', {}),
  /** A worker's list is short. Read whole, it also says that all their other customers are settled. */
  wholeList: () => readWhole('listDebts', {}),
  search: (q: string) => readPages('listCustomers', { query: { q } }),
  history: (customerId: string) => readPages('getDebt', { params: { customerId } }),

  recordPayment(
    author: Author,
    customer: Debtor,
    payment: Body<'recordPayment'>,
    origin: FormOrigin,
  ) {
    const { id } = origin;
    const { amount, method = 'cash', note = null } = payment;
    const work = fieldWorkOf(author);
    const event = {
      ...work.row,
      eventId: id,
      eventKind: 'payment',
      customerName: customer.name,
      note,
    } as const;
    return enqueue(
      'recordPayment',
      { params: { customerId: customer.id }, body: { ...payment, ...work.body, id } },
      {
        label: t('debts.queued.payment', {
          amount: author.format.money(amount),
          name: customer.name,
        }),
        subject: id,
        needs: [...work.needs, customer.id],
        preview: {
          records: [mention(customer)],
          rows: rowsFor(event, [paymentLine(customer.id, amount, method)]),
        },
        origin,
      },
    );
  },

  adjust(
    author: Author,
    customer: Debtor,
    adjustment: Body<'adjustDebt'> & { id: string },
    origin?: FormOrigin,
  ) {
    const { id, amount, reason } = adjustment;
    const { occurredAt, memberId, memberName } = fieldWorkOf(author).row;
    const rows = rowsFor(
      { eventId: id, eventKind: 'adjustment', memberId, memberName, customerName: customer.name },
      [{ kind: 'adjustment', amount, customerId: customer.id, note: reason }],
    );
    return enqueue(
      'adjustDebt',
      { params: { customerId: customer.id }, body: { ...adjustment, occurredAt } },
      {
        label: t('debts.queued.adjustment', {
          amount: author.format.signedMoney(amount),
          name: customer.name,
        }),
        subject: id,
        needs: [customer.id],
        preview: { records: [mention(customer)], rows },
        origin,
      },
    );
  },

  async addCustomer(author: Author, contact: Contact, openingBalance: number, origin: FormOrigin) {
    const { id } = origin;
    const customer = settledDebtor({ ...contact, id });
    await enqueue(
      'addCustomer',
      { body: { ...contact, id } },
      {
        label: t('debts.queued.customer', { name: contact.name }),
        subject: id,
        preview: { records: [mention(customer)] },
        origin,
      },
    );
    // It takes the customer's id, so that saving the form again cannot book it twice.
    if (openingBalance !== 0)
      await debtsApi.adjust(author, customer, {
        id,
        amount: openingBalance,
        reason: t('debts.openingBalance'),
      });
  },

  updateCustomer: (id: string, contact: Contact, origin: FormOrigin) =>
    enqueue(
      'updateCustomer',
      { params: { id }, body: contact },
      {
        label: t('debts.queued.contact', { name: contact.name }),
        subject: id,
        preview: { records: [{ kind: 'customer', id, patch: contact }] },
        origin,
      },
    ),
};
