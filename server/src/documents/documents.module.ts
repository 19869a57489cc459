import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { MediaModule } from '../media/media.module';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';

@Module({
  imports: [AlertsModule, MediaModule],
  controllers: [DocumentsController],
  providers: [DocumentsService],
  exports: [DocumentsService],
})
export class DocumentsModule {}
