import { Controller } from '@nestjs/common';
import { DONE, Input, Serves, type Asked } from '../http/serves';
import { AlertsService } from './alerts.service';

@Controller()
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Serves('listAlerts')
  list(@Input() { caller, query }: Asked<'listAlerts'>) {
    return this.alerts.list(caller, query);
  }

  @Serves('markAlertsRead')
  async markRead(@Input() { caller, body }: Asked<'markAlertsRead'>) {
    await this.alerts.markRead(caller, body.ids);
    return DONE;
  }

  @Serves('dismissAlerts')
  async dismiss(@Input() { caller, body }: Asked<'dismissAlerts'>) {
    await this.alerts.dismiss(caller, body.ids);
    return DONE;
  }
}
