import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { CourierWorkService } from './courier-work.service';
import { DeliveryService } from './delivery.service';
import { HeldDeliveriesService } from './held-deliveries.service';
import { RedeliveryService } from './redelivery.service';

@Controller()
export class DeliveryController {
  constructor(
    private readonly work: CourierWorkService,
    private readonly deliveries: DeliveryService,
    private readonly redeliveries: RedeliveryService,
    private readonly held: HeldDeliveriesService,
  ) {}

  @Serves('claimOrder')
  claim(@Input() { caller, params, body }: Asked<'claimOrder'>) {
    return this.work.claim(caller, params.id, body);
  }

  @Serves('releaseOrder')
  release(@Input() { caller, params, body }: Asked<'releaseOrder'>) {
    return this.work.release(caller, params.id, body);
  }

  @Serves('pickUpOrder')
  pickUp(@Input() { caller, params, body }: Asked<'pickUpOrder'>) {
    return this.work.pickUp(caller, params.id, body);
  }

  @Serves('refuseOrder')
  refuse(@Input() { caller, params, body }: Asked<'refuseOrder'>) {
    return this.work.refuse(caller, params.id, body);
  }

  @Serves('returnOrder')
  return(@Input() { caller, params, body }: Asked<'returnOrder'>) {
    return this.work.return(caller, params.id, body);
  }

  @Serves('deliverOrder')
  deliver(@Input() { caller, params, body }: Asked<'deliverOrder'>) {
    return this.deliveries.deliver(caller, params.id, body);
  }

  @Serves('correctDelivery')
  correct(@Input() { caller, params, body }: Asked<'correctDelivery'>) {
    return this.deliveries.correct(caller, params.id, body);
  }

  @Serves('redeliverOrder')
  redeliver(@Input() { caller, params, body }: Asked<'redeliverOrder'>) {
    return this.redeliveries.redeliver(caller, params.id, body);
  }

  @Serves('listHeldDeliveries')
  listHeld(@Input() { caller, query }: Asked<'listHeldDeliveries'>) {
    return this.held.list(caller, query);
  }

  @Serves('acceptHeldDelivery')
  accept(@Input() { caller, params }: Asked<'acceptHeldDelivery'>) {
    return this.held.accept(caller, params.id);
  }

  @Serves('dismissHeldDelivery')
  dismiss(@Input() { caller, params }: Asked<'dismissHeldDelivery'>) {
    return this.held.dismiss(caller, params.id);
  }
}
