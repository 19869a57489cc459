import { gives, type Page } from '../api/call';
import {
  choice,
  fieldWorkFields,
  filledText,
  id,
  instant,
  pageFields,
  phone,
  requiredText,
  shape,
  text,
} from '../input/fields';
import { positiveAmount, signedAmount } from '../input/number-fields';
import { METHODS } from '../rules/money-lines';
import type { MoneyRow, Statement } from './books';

export interface Customer {
  id: string;
  name: string;
  phone: string | null;
  address: string;
}

export interface Debtor extends Customer {
  customerId: string;
  /** Above 0 the customer owes; below 0 they are in credit. */
  balance: number;
  /** When the balance last rose above 0. */
  owingSince: string | null;
}

export interface DebtTotals {
  owed: number;
  credit: number;
  debtors: number;
}

export const customerCalls = {
  listCustomers: {
    summary: 'Customers whose name, phone or address holds `q`',
    method: 'GET',
    path: '/customers',
    access: 'owner',
    query: shape({ ...pageFields, q: text() }),
    topics: ['orders', 'money'],
    answer: gives<Page<Debtor>>(),
  },
  addCustomer: {
    summary: 'Adds a customer who has no order yet, to give them an opening balance',
    method: 'POST',
    path: '/customers',
    access: 'owner',
    body: shape({ id: id(), name: requiredText(), phone: phone().nullable(), address: text() }),
    answer: gives<Debtor>(),
  },
  updateCustomer: {
    summary: "Changes a customer's contact details",
    method: 'PATCH',
    path: '/customers/:id',
    access: 'owner',
    body: shape({ name: filledText(), phone: phone().nullable(), address: text() }),
    answer: gives<Debtor>(),
  },
  listDebts: {
    summary: 'Customers with a balance, largest debt first',
    method: 'GET',
    path: '/debts',
    access: 'member',
    query: shape(pageFields),
    topics: ['money', 'orders', 'shifts'],
    answer: gives<Page<Debtor> & { totals: DebtTotals }>(),
  },
  getDebt: {
    summary: "A customer's balance and history; a worker gets only their own lines",
    method: 'GET',
    path: '/debts/:customerId',
    access: 'member',
    query: shape(pageFields),
    topics: ['money', 'orders', 'shifts'],
    answer: gives<Statement & { customer: Debtor }>(),
  },
  recordPayment: {
    summary: "Records a payment against a customer's balance",
    method: 'POST',
    path: '/debts/:customerId/payments',
    access: 'member',
    body: shape({
      ...fieldWorkFields,
      id: id(),
      amount: positiveAmount().required('required'),
      method: choice(METHODS),
      note: text().nullable(),
    }),
    answer: gives<MoneyRow>(),
  },
  adjustDebt: {
    summary: "Raises or lowers a customer's balance without money changing hands",
    method: 'POST',
    path: '/debts/:customerId/adjustments',
    access: 'owner',
    body: shape({
      id: id(),
      amount: signedAmount().notOneOf([0], 'zero').required('required'),
      reason: requiredText(),
      occurredAt: instant(),
    }),
    answer: gives<MoneyRow>(),
  },
} as const;
