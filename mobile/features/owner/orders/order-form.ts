import {
  calls,
  phone,
  pinOf,
  shape,
  text,
  type Body,
  type Order,
  type Point,
} from '@tallyrun/contract';
import type { ObjectSchema } from 'yup';
import type { Assignee } from '@/services/dispatch.api';
import type { Format } from '@/utils/format';

export const BLANK_ORDER = {
  /** An existing customer. Without one, `name` and `phone` describe a new one. */
  known: null as Order['customer'],
  name: '',
  phone: '',
  address: '',
  pin: null as Point | null,
  note: '',
  items: '',
  amountToCollect: '',
  courierFee: '',
  reference: '',
  assignee: null as Assignee,
};
export type OrderValues = typeof BLANK_ORDER;

const { address, note, items, amountToCollect, courierFee, reference } =
  calls.createOrder.body.fields;
const DETAILS = { note, items, amountToCollect, courierFee, reference };

type CheckedOrder = Pick<Body<'createOrder'>, keyof typeof DETAILS | 'address'> & {
  name?: string;
  phone?: string;
};

/** The call's own rules, laid flat. Yup forgets the types of fields that are taken from a schema. */
export const ORDER_FORM = shape({
  ...DETAILS,
  address,
  name: text(),
  phone: phone(),
}) as ObjectSchema<CheckedOrder>;

export const valuesOf = (order: Order, format: Format): OrderValues => ({
  ...BLANK_ORDER,
  // The customer of an order that is still in the outbox has no id.
  ...(order.customer?.id
    ? { known: order.customer }
    : { name: order.customer?.name ?? '', phone: order.customer?.phone ?? '' }),
  address: order.address,
  pin: pinOf(order),
  note: order.note ?? '',
  items: order.items,
  amountToCollect: format.typedAmount(order.amountToCollect),
  courierFee: format.typedAmount(order.courierFee),
  reference: order.reference ?? '',
});

export function bodyOf(
  { name, phone: typedPhone, ...checked }: CheckedOrder,
  { known, pin }: OrderValues,
): Body<'createOrder'> {
  return {
    ...checked,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    customerId: known?.id,
    customer: known ? { name: known.name, phone: known.phone } : { name, phone: typedPhone },
  };
}

const same = (a: unknown, b: unknown) => (a ?? '') === (b ?? '');

/** Only what the owner changed, so that an edit never undoes one made elsewhere meanwhile. */
export function changesTo(order: Order, body: Body<'createOrder'>): Body<'editOrder'> {
  const { lat, lng, customerId, customer } = body;
  const differs = (field: keyof typeof body & keyof Order) => !same(body[field], order[field]);
  const details = (Object.keys(DETAILS) as (keyof typeof DETAILS)[]).filter(differs);
  const moved = differs('address') || differs('lat') || differs('lng');
  const renamed =
    !same(customer?.name, order.customer?.name) || !same(customer?.phone, order.customer?.phone);
  return {
    ...Object.fromEntries(details.map((field) => [field, body[field]])),
    ...(moved && { address: body.address, lat, lng }),
    ...((differs('customerId') || renamed) && { customerId, customer }),
  };
}
