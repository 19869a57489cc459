import { Module } from '@nestjs/common';
import { BooksModule } from '../books/books.module';
import { CashModule } from '../cash/cash.module';
import { DocumentsModule } from '../documents/documents.module';
import { MediaModule } from '../media/media.module';
import { MembersModule } from '../members/members.module';
import { OrdersModule } from '../orders/orders.module';
import { ShiftsModule } from '../shifts/shifts.module';
import { DeparturesController } from './departures.controller';
import { ErasureService } from './erasure.service';
import { LeavingService } from './leaving.service';

@Module({
  imports: [
    BooksModule,
    CashModule,
    DocumentsModule,
    MediaModule,
    MembersModule,
    OrdersModule,
    ShiftsModule,
  ],
  controllers: [DeparturesController],
  providers: [ErasureService, LeavingService],
})
export class DeparturesModule {}
