import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { Geocoder } from './addresses/geocoder';
import { OrderRoutesService } from './order-routes.service';

@Controller()
export class MapsController {
  constructor(
    private readonly geocoder: Geocoder,
    private readonly routes: OrderRoutesService,
  ) {}

  @Serves('geocode')
  async geocode(@Input() { caller, query }: Asked<'geocode'>) {
    return { items: await this.geocoder.suggest(caller.tx, query.q), nextCursor: null };
  }

  @Serves('getOrderRoute')
  route(@Input() { caller, params, query }: Asked<'getOrderRoute'>) {
    return this.routes.get(caller, params.id, query);
  }
}
