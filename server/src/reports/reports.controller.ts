import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { ExportsService } from './exports.service';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly spreadsheets: ExportsService,
  ) {}

  @Serves('getReport')
  summary(@Input() { caller, query }: Asked<'getReport'>) {
    return this.reports.summary(caller, query);
  }

  @Serves('exportOrders')
  orders(@Input() { caller, query }: Asked<'exportOrders'>) {
    return this.spreadsheets.orders(caller, query);
  }

  @Serves('exportLedger')
  ledger(@Input() { caller, query }: Asked<'exportLedger'>) {
    return this.spreadsheets.ledger(caller, query);
  }

  @Serves('exportHandoffs')
  handoffs(@Input() { caller, query }: Asked<'exportHandoffs'>) {
    return this.spreadsheets.handoffs(caller, query);
  }

  @Serves('exportDebts')
  debts(@Input() { caller, query }: Asked<'exportDebts'>) {
    return this.spreadsheets.debts(caller, query);
  }
}
