import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { OverviewService } from './overview.service';

@Controller()
export class OverviewController {
  constructor(private readonly overview: OverviewService) {}

  @Serves('getToday')
  today(@Input() { caller }: Asked<'getToday'>) {
    return this.overview.today(caller);
  }

  @Serves('getCommandCentre')
  commandCentre(@Input() { caller }: Asked<'getCommandCentre'>) {
    return this.overview.commandCentre(caller);
  }

  @Serves('listPresences')
  presences(@Input() { caller }: Asked<'listPresences'>) {
    return this.overview.presences(caller);
  }
}
