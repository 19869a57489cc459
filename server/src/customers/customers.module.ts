import { Module } from '@nestjs/common';
import { BooksModule } from '../books/books.module';
import { CustomersController } from './customers.controller';
import { CustomersService } from './customers.service';
import { DebtsService } from './debts.service';

@Module({
  imports: [BooksModule],
  controllers: [CustomersController],
  providers: [CustomersService, DebtsService],
  exports: [DebtsService],
})
export class CustomersModule {}
