import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { CompaniesService } from './companies.service';
import { listLocales } from './locales';
import { OnboardingService } from './onboarding.service';

@Controller()
export class CompaniesController {
  constructor(
    private readonly companies: CompaniesService,
    private readonly onboarding: OnboardingService,
  ) {}

  @Serves('getLocales')
  locales(@Input() { query }: Asked<'getLocales'>) {
    return listLocales(query.language);
  }

  @Serves('createCompany')
  create(@Input() { account, body }: Asked<'createCompany'>) {
    return this.onboarding.createCompany(account, body);
  }

  @Serves('joinCompany')
  join(@Input() { account, body }: Asked<'joinCompany'>) {
    return this.onboarding.join(account, body);
  }

  @Serves('getCompany')
  get(@Input() { caller }: Asked<'getCompany'>) {
    return this.companies.get(caller);
  }

  @Serves('updateCompany')
  update(@Input() { caller, body }: Asked<'updateCompany'>) {
    return this.companies.update(caller, body);
  }

  @Serves('replaceInviteCode')
  replaceInviteCode(@Input() { caller }: Asked<'replaceInviteCode'>) {
    return this.companies.replaceInviteCode(caller);
  }
}
