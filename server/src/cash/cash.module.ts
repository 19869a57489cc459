import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { BooksModule } from '../books/books.module';
import { CashController } from './cash.controller';
import { HandoffsService } from './handoffs.service';
import { TransfersService } from './transfers.service';

@Module({
  imports: [AlertsModule, BooksModule],
  controllers: [CashController],
  providers: [HandoffsService, TransfersService],
  exports: [HandoffsService],
})
export class CashModule {}
