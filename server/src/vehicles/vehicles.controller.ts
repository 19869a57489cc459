import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { UpkeepService } from './upkeep.service';
import { VehicleCostsService } from './vehicle-costs.service';
import { VehiclesService } from './vehicles.service';

@Controller()
export class VehiclesController {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly upkeep: UpkeepService,
    private readonly costs: VehicleCostsService,
  ) {}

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

  @Serves('removeVehicle')
  remove(@Input() { caller, params }: Asked<'removeVehicle'>) {
    return this.vehicles.remove(caller, params.id);
  }

  @Serves('restoreVehicle')
  restore(@Input() { caller, params }: Asked<'restoreVehicle'>) {
    return this.vehicles.restore(caller, params.id);
  }

  @Serves('recordService')
  recordService(@Input() { caller, params, body }: Asked<'recordService'>) {
    return this.upkeep.recordService(caller, params.id, body);
  }

  @Serves('renewInsurance')
  renewInsurance(@Input() { caller, params, body }: Asked<'renewInsurance'>) {
    return this.upkeep.renewInsurance(caller, params.id, body);
  }

  @Serves('getVehicleCosts')
  getCosts(@Input() { caller, params }: Asked<'getVehicleCosts'>) {
    return this.costs.get(caller, params.id);
  }
}
