import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { CompaniesController } from './companies.controller';
import { CompaniesService } from './companies.service';
import { OnboardingService } from './onboarding.service';

@Module({
  imports: [AlertsModule],
  controllers: [CompaniesController],
  providers: [CompaniesService, OnboardingService],
})
export class CompaniesModule {}
