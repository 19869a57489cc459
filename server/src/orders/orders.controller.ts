import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { DispatchService } from './dispatch.service';
import { IntakeService } from './intake.service';
import { OrdersService } from './orders.service';

@Controller()
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly intake: IntakeService,
    private readonly dispatch: DispatchService,
  ) {}

  @Serves('listOrders')
  list(@Input() { caller, query }: Asked<'listOrders'>) {
    return this.orders.list(caller, query);
  }

  @Serves('countOrders')
  count(@Input() { caller }: Asked<'countOrders'>) {
    return this.orders.counts(caller);
  }

  @Serves('listOrdersInHand')
  inHand(@Input() { caller, query }: Asked<'listOrdersInHand'>) {
    return this.orders.inHand(caller, query);
  }

  @Serves('getOrder')
  get(@Input() { caller, params }: Asked<'getOrder'>) {
    return this.orders.detail(caller, params.id);
  }

  @Serves('createOrder')
  create(@Input() { caller, body }: Asked<'createOrder'>) {
    return this.intake.createOne(caller, body);
  }

  @Serves('editOrder')
  edit(@Input() { caller, params, body }: Asked<'editOrder'>) {
    return this.intake.edit(caller, params.id, body);
  }

  @Serves('publishOrder')
  publish(@Input() { caller, params, body }: Asked<'publishOrder'>) {
    return this.intake.publish(caller, params.id, body);
  }

  @Serves('assignOrder')
  assign(@Input() { caller, params, body }: Asked<'assignOrder'>) {
    return this.dispatch.assignOne(caller, params.id, body.assigneeId);
  }

  @Serves('assignOrders')
  assignMany(@Input() { caller, body }: Asked<'assignOrders'>) {
    return this.dispatch.assignMany(caller, body.ids, body.assigneeId);
  }

  @Serves('cancelOrder')
  cancel(@Input() { caller, params }: Asked<'cancelOrder'>) {
    return this.dispatch.cancelOne(caller, params.id);
  }

  @Serves('cancelOrders')
  cancelMany(@Input() { caller, body }: Asked<'cancelOrders'>) {
    return this.dispatch.cancelMany(caller, body.ids);
  }
}
