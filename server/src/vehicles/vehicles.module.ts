import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { LedgerModule } from '../ledger/ledger.module';
import { RemindersService } from './reminders.service';
import { UpkeepService } from './upkeep.service';
import { VehicleCostsService } from './vehicle-costs.service';
import { VehiclesController } from './vehicles.controller';
import { VehiclesService } from './vehicles.service';

@Module({
  imports: [AlertsModule, LedgerModule],
  controllers: [VehiclesController],
  providers: [RemindersService, UpkeepService, VehicleCostsService, VehiclesService],
  exports: [VehiclesService],
})
export class VehiclesModule {}
