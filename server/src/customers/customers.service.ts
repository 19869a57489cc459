import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Body, Debtor, Page, Query } from '@tallyrun/contract';
import { visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { customerFields } from './customer-keys';
import {
  findDebtor,
  insertCustomers,
  searchCustomers,
  updateCustomer,
} from './customers.repository';

@Injectable()
export class CustomersService {
  search(caller: Caller, query: Query<'listCustomers'>): Promise<Page<Debtor>> {
    return searchCustomers(caller.db, query);
  }

  async add(
    caller: Caller,
    { id = randomUUID(), address = '', ...contact }: Body<'addCustomer'>,
  ): Promise<Debtor> {
    await insertCustomers(caller.db, [{ ...customerFields({ ...contact, address }), id }]);
    return this.announced(caller, id);
  }

  async update(caller: Caller, id: string, changes: Body<'updateCustomer'>): Promise<Debtor> {
    caller.tx.lock(id);
    const customer = visible(await findDebtor(caller.db, id));
    const name = customer.name === customer.address ? null : customer.name;
    await updateCustomer(caller.db, id, customerFields({ ...customer, name, ...changes }));
    return this.announced(caller, id);
  }

  private async announced(caller: Caller, id: string): Promise<Debtor> {
    caller.announce('orders');
    return visible(await findDebtor(caller.db, id));
  }
}
