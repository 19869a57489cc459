import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [AlertsModule],
  controllers: [MembersController],
  providers: [MembersService],
  exports: [MembersService],
})
export class MembersModule {}
