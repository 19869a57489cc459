import { Module } from '@nestjs/common';
import { MapsModule } from '../maps/maps.module';
import { OrdersModule } from '../orders/orders.module';
import { LookUps } from './look-ups';
import { StopPlanner } from './ordering/stop-planner';
import { RunImportsService } from './run-imports.service';
import { RunSplitService } from './run-split.service';
import { RunsController } from './runs.controller';
import { RunsService } from './runs.service';
import { StopOrderService } from './stop-order.service';

@Module({
  imports: [MapsModule, OrdersModule],
  controllers: [RunsController],
  providers: [
    LookUps,
    RunImportsService,
    RunSplitService,
    RunsService,
    StopOrderService,
    StopPlanner,
  ],
})
export class RunsModule {}
