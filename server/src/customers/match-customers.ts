import { randomUUID } from 'node:crypto';
import type { Db } from '../database/connection';
import { readPhone } from '../platform/phones';
import { customerFields, type Contact } from './customer-keys';
import { findByKeys, insertCustomers, type NewCustomer } from './customers.repository';

type Known = Awaited<ReturnType<typeof findByKeys>>[number];

function inSameCountry(a: string | null, b: string | null): boolean {
  if (a === b) return true;
  const [first, second] = [a, b].map((phone) => readPhone(phone ?? '').country);
  return !first || !second || first === second;
}

/** Finds the customer of each contact that names none: by phone if given, else by name and address. */
export async function matchCustomers<Given extends Contact & { customerId?: string }>(
  db: Db,
  contacts: Given[],
): Promise<(Given & { customerId: string })[]> {
  const wanted = contacts.map((contact) => ({ contact, fields: customerFields(contact) }));
  const keysOf = (key: 'phoneKey' | 'nameKey') => wanted.flatMap(({ fields }) => fields[key] ?? []);

  const byKey = new Map<string, Known[]>();
  const remember = (customer: Known) => {
    for (const key of [customer.phoneKey, customer.nameKey]) {
      if (key) byKey.set(key, [...(byKey.get(key) ?? []), customer]);
    }
  };
  (await findByKeys(db, keysOf('phoneKey'), keysOf('nameKey'))).forEach(remember);

  const added: NewCustomer[] = [];
  const matched = wanted.map(({ contact, fields }) => {
    const candidates = byKey.get(fields.phoneKey ?? fields.nameKey ?? '');
    const known = candidates?.find(({ phone }) => inSameCountry(phone, fields.phone));
    const customerId = contact.customerId ?? known?.id;
    if (customerId) return { ...contact, customerId };
    const customer = { ...fields, id: randomUUID() };
    remember(customer);
    added.push(customer);
    return { ...contact, customerId: customer.id };
  });
  await insertCustomers(db, added);
  return matched;
}
