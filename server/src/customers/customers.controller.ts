import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { CustomersService } from './customers.service';
import { DebtsService } from './debts.service';

@Controller()
export class CustomersController {
  constructor(
    private readonly customers: CustomersService,
    private readonly debts: DebtsService,
  ) {}

  @Serves('listCustomers')
  search(@Input() { caller, query }: Asked<'listCustomers'>) {
    return this.customers.search(caller, query);
  }

  @Serves('addCustomer')
  add(@Input() { caller, body }: Asked<'addCustomer'>) {
    return this.customers.add(caller, body);
  }

  @Serves('updateCustomer')
  update(@Input() { caller, params, body }: Asked<'updateCustomer'>) {
    return this.customers.update(caller, params.id, body);
  }

  @Serves('listDebts')
  listDebts(@Input() { caller, query }: Asked<'listDebts'>) {
    return this.debts.list(caller, query);
  }

  @Serves('getDebt')
  getDebt(@Input() { caller, params, query }: Asked<'getDebt'>) {
    return this.debts.get(caller, params.customerId, query);
  }

  @Serves('recordPayment')
  recordPayment(@Input() { caller, params, body }: Asked<'recordPayment'>) {
    return this.debts.recordPayment(caller, params.customerId, body);
  }

  @Serves('adjustDebt')
  adjust(@Input() { caller, params, body }: Asked<'adjustDebt'>) {
    return this.debts.adjust(caller, params.customerId, body);
  }
}
