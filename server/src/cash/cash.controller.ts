import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { HandoffsService } from './handoffs.service';
import { TransfersService } from './transfers.service';

@Controller()
export class CashController {
  constructor(
    private readonly handoffs: HandoffsService,
    private readonly transfers: TransfersService,
  ) {}

  @Serves('listHandoffs')
  list(@Input() { caller, query }: Asked<'listHandoffs'>) {
    return this.handoffs.list(caller, query);
  }

  @Serves('getHandoff')
  get(@Input() { caller, params }: Asked<'getHandoff'>) {
    return this.handoffs.detail(caller, params.id);
  }

  @Serves('startHandoff')
  start(@Input() { caller, body }: Asked<'startHandoff'>) {
    return this.handoffs.start(caller, body);
  }

  @Serves('confirmHandoff')
  confirm(@Input() { caller, params, body }: Asked<'confirmHandoff'>) {
    return this.handoffs.confirm(caller, params.id, body);
  }

  @Serves('cancelHandoff')
  cancel(@Input() { caller, params }: Asked<'cancelHandoff'>) {
    return this.handoffs.cancel(caller, params.id);
  }

  @Serves('correctHandoff')
  correct(@Input() { caller, params, body }: Asked<'correctHandoff'>) {
    return this.handoffs.correct(caller, params.id, body);
  }

  @Serves('transferCash')
  transfer(@Input() { caller, body }: Asked<'transferCash'>) {
    return this.transfers.transfer(caller, body);
  }
}
