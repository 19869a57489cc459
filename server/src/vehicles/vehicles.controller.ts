import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { VehiclesService } from './vehicles.service';

@Controller()
export class VehiclesController {
  constructor(private readonly vehicles: VehiclesService) {}

  @Serves('listVehicles')
  list(@Input() { caller, query }: Asked<'listVehicles'>) {
    return this.vehicles.list(caller, query);
  }

  @Serves('getVehicle')
  get(@Input() { caller, params }: Asked<'getVehicle'>) {
    return this.vehicles.get(caller, params.id);
  }

  @Serves('saveVehicle')
  save(@Input() { caller, params, body }: Asked<'saveVehicle'>) {
    return this.vehicles.save(caller, params.id, body);
  }
}
