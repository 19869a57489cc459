import { paymentLine, type Body, type Debtor } from '@tallyrun/contract';
import { t } from 'i18next';
import { fieldWorkOf, type Author } from './author';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { rowsFor } from './outbox/preview-rows';
import { readPages } from './reads';

export const debtsApi = {
  list: () => readPages('listDebts', {}),
  history: (customerId: string) => readPages('getDebt', { params: { customerId } }),

  recordPayment(
    author: Author,
    customer: Debtor,
    payment: Body<'recordPayment'>,
    origin: FormOrigin,
  ) {
    const { id } = origin;
    const work = fieldWorkOf(author);
    const event = {
      ...work.row,
      eventId: id,
      eventKind: 'payment',
      customerName: customer.name,
    } as const;
    return enqueue(
      'recordPayment',
      { params: { customerId: customer.id }, body: { ...payment, ...work.body, id } },
      {
        label: t('debts.paymentFrom', {
          amount: author.format.money(payment.amount),
          name: customer.name,
        }),
        subject: id,
        needs: work.needs,
        preview: {
          rows: rowsFor(event, [
            paymentLine(customer.id, payment.amount, payment.method ?? 'cash'),
          ]),
        },
        origin,
      },
    );
  },
};
