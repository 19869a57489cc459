import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { LedgerService } from './ledger.service';

@Controller()
export class LedgerController {
  constructor(private readonly ledger: LedgerService) {}

  @Serves('listLedger')
  list(@Input() { caller, query }: Asked<'listLedger'>) {
    return this.ledger.list(caller, query);
  }

  @Serves('getLedgerTotals')
  totals(@Input() { caller, query }: Asked<'getLedgerTotals'>) {
    return this.ledger.totals(caller, query);
  }

  @Serves('getEntry')
  get(@Input() { caller, params }: Asked<'getEntry'>) {
    return this.ledger.get(caller, params.id);
  }

  @Serves('addEntry')
  add(@Input() { caller, body }: Asked<'addEntry'>) {
    return this.ledger.add(caller, body);
  }

  @Serves('editEntry')
  edit(@Input() { caller, params, body }: Asked<'editEntry'>) {
    return this.ledger.edit(caller, params.id, body);
  }

  @Serves('deleteEntry')
  delete(@Input() { caller, params, query, body }: Asked<'deleteEntry'>) {
    return this.ledger.delete(caller, params.id, { ...query, ...body });
  }
}
