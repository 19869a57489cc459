import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { BooksModule } from '../books/books.module';
import { CustomersModule } from '../customers/customers.module';
import { MapsModule } from '../maps/maps.module';
import { MediaModule } from '../media/media.module';
import { CourierWorkService } from './courier-work.service';
import { DeliveryController } from './delivery.controller';
import { DeliveryService } from './delivery.service';
import { DispatchService } from './dispatch.service';
import { HeldDeliveriesService } from './held-deliveries.service';
import { IntakeService } from './intake.service';
import { OrdersController } from './orders.controller';
import { OrdersService } from './orders.service';
import { RedeliveryService } from './redelivery.service';

@Module({
  imports: [AlertsModule, BooksModule, CustomersModule, MapsModule, MediaModule],
  controllers: [OrdersController, DeliveryController],
  providers: [
    CourierWorkService,
    DeliveryService,
    DispatchService,
    HeldDeliveriesService,
    IntakeService,
    OrdersService,
    RedeliveryService,
  ],
  exports: [DispatchService, IntakeService, OrdersService],
})
export class OrdersModule {}
