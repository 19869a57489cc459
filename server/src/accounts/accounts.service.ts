import { Injectable } from '@nestjs/common';
import type { Me } from '@tallyrun/contract';
import { getCompany } from '../companies/companies.repository';
import { findMembership } from '../members/members.repository';
import type { Account } from '../platform/actor';
import { getUser } from './accounts.repository';
import { contactsOf } from './identity';

@Injectable()
export class AccountsService {
  async describe({ tx: { db }, userId, caller }: Account): Promise<Me> {
    const [user, member, company] = await Promise.all([
      getUser(db, userId),
      caller && findMembership(db, caller.member.id),
      caller && getCompany(db, caller.company.id, caller.member.role),
    ]);
    return { user: { id: userId, ...contactsOf(user.identity) }, member: member ?? null, company };
  }
}
