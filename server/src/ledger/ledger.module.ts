import { Module } from '@nestjs/common';
import { BooksModule } from '../books/books.module';
import { MediaModule } from '../media/media.module';
import { LedgerController } from './ledger.controller';
import { LedgerService } from './ledger.service';

@Module({
  imports: [BooksModule, MediaModule],
  controllers: [LedgerController],
  providers: [LedgerService],
  exports: [LedgerService],
})
export class LedgerModule {}
