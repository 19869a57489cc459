import { Injectable } from '@nestjs/common';
import type { Answer, Body, Company } from '@tallyrun/contract';
import { hasAnyRow } from '../books/journal.repository';
import { Refusal } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { getCompany, updateCompany } from './companies.repository';
import { unusedInviteCode } from './invite-codes';
import { checkLocale } from './locales';

@Injectable()
export class CompaniesService {
  async get({ db, company, member }: Caller): Promise<Answer<'getCompany'>> {
    return {
      ...(await getCompany(db, company.id, member.role)),
      currencyFixed: await hasAnyRow(db),
    };
  }

  async update(caller: Caller, changes: Body<'updateCompany'>): Promise<Company> {
    checkLocale(changes);
    const { currency = caller.company.currency } = changes;
    if (currency !== caller.company.currency && (await hasAnyRow(caller.db))) {
      throw new Refusal('currency_fixed');
    }
    return this.save(caller, changes);
  }

  async replaceInviteCode(caller: Caller): Promise<Company> {
    return this.save(caller, { inviteCode: await unusedInviteCode(caller.tx) });
  }

  private async save(caller: Caller, changes: Parameters<typeof updateCompany>[2]) {
    await updateCompany(caller.db, caller.company.id, changes);
    caller.announce('company');
    return getCompany(caller.db, caller.company.id, caller.member.role);
  }
}
