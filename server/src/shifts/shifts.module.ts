import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { BooksModule } from '../books/books.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { ShiftEndService } from './shift-end.service';
import { ShiftStartService } from './shift-start.service';
import { ShiftsController } from './shifts.controller';
import { ShiftsService } from './shifts.service';

@Module({
  imports: [AlertsModule, BooksModule, VehiclesModule],
  controllers: [ShiftsController],
  providers: [ShiftEndService, ShiftStartService, ShiftsService],
  exports: [ShiftEndService],
})
export class ShiftsModule {}
