import { Module } from '@nestjs/common';
import { ExportsService } from './exports.service';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({ controllers: [ReportsController], providers: [ExportsService, ReportsService] })
export class ReportsModule {}
