import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { CorrectionsService } from './corrections.service';
import { StatementsService } from './statements.service';

@Controller()
export class BooksController {
  constructor(
    private readonly statements: StatementsService,
    private readonly corrections: CorrectionsService,
  ) {}

  @Serves('getDesk')
  desk(@Input() { caller, query }: Asked<'getDesk'>) {
    return this.statements.desk(caller, query);
  }

  @Serves('getCashStatement')
  cash(@Input() { caller, params, query }: Asked<'getCashStatement'>) {
    return this.statements.cash(caller, params.id, query);
  }

  @Serves('getEarningsStatement')
  earnings(@Input() { caller, params, query }: Asked<'getEarningsStatement'>) {
    return this.statements.earnings(caller, params.id, query);
  }

  @Serves('getDifferences')
  differences(@Input() { caller, query }: Asked<'getDifferences'>) {
    return this.statements.differences(caller, query);
  }

  @Serves('getMoneyEvent')
  event(@Input() { caller, params }: Asked<'getMoneyEvent'>) {
    return this.statements.event(caller, params.id);
  }

  @Serves('correctMoneyEvent')
  correct(@Input() { caller, params, body }: Asked<'correctMoneyEvent'>) {
    return this.corrections.correctLine(caller, params.id, body);
  }
}
