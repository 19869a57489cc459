import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { BooksController } from './books.controller';
import { BooksService } from './books.service';
import { CorrectionsService } from './corrections.service';
import { StatementsService } from './statements.service';

@Module({
  imports: [AlertsModule],
  controllers: [BooksController],
  providers: [BooksService, CorrectionsService, StatementsService],
  exports: [BooksService, StatementsService],
})
export class BooksModule {}
