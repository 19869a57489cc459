import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { ShiftEndService } from './shift-end.service';
import { ShiftStartService } from './shift-start.service';
import { ShiftsService } from './shifts.service';

@Controller()
export class ShiftsController {
  constructor(
    private readonly shifts: ShiftsService,
    private readonly starting: ShiftStartService,
    private readonly ending: ShiftEndService,
  ) {}

  @Serves('listShifts')
  list(@Input() { caller, query }: Asked<'listShifts'>) {
    return this.shifts.list(caller, query);
  }

  @Serves('getShift')
  get(@Input() { caller, params }: Asked<'getShift'>) {
    return this.shifts.get(caller, params.id);
  }

  @Serves('startShift')
  start(@Input() { caller, body }: Asked<'startShift'>) {
    return this.starting.start(caller, body);
  }

  @Serves('closeShift')
  close(@Input() { caller, params, body }: Asked<'closeShift'>) {
    return this.ending.close(caller, params.id, body);
  }

  @Serves('correctShift')
  correct(@Input() { caller, params, body }: Asked<'correctShift'>) {
    return this.ending.correct(caller, params.id, body);
  }
}
