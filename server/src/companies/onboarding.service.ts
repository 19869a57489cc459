import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { tidyInviteCode, type Body, type Joined, type Role } from '@tallyrun/contract';
import { attachUser, getUser } from '../accounts/accounts.repository';
import { contactsOf } from '../accounts/identity';
import { AlertsService } from '../alerts/alerts.service';
import { Refusal } from '../http/refusal';
import { insertMember } from '../members/members.repository';
import { Actor, type Account } from '../platform/actor';
import { RateLimits, type RateLimit } from '../platform/rate-limits';
import { getCompany, insertCompany } from './companies.repository';
import { companyInvitedBy, unusedInviteCode } from './invite-codes';
import { checkLocale } from './locales';

@Injectable()
export class OnboardingService {
  private readonly wrongCodes: RateLimit;

  constructor(
    private readonly alerts: AlertsService,
    limits: RateLimits,
  ) {
    this.wrongCodes = limits.define('invite', { tries: 10, minutes: 60 });
  }

  async createCompany(
    account: Account,
    { id = randomUUID(), ownerName, ...details }: Body<'createCompany'>,
  ): Promise<Joined> {
    checkLocale(details);
    if (account.caller) throw new Refusal('already_member');
    const { tx, now } = account;
    const company = { ...details, id, inviteCode: await unusedInviteCode(tx), createdAt: now };
    tx.enterCompany(id);
    await insertCompany(tx.db, company);
    return this.admit(new Actor(tx, company, now), account.userId, 'owner', ownerName);
  }

  async join(account: Account, { inviteCode, name, phone }: Body<'joinCompany'>): Promise<Joined> {
    if (account.caller) throw new Refusal('already_member');
    const { tx, now, userId } = account;
    await this.wrongCodes.spend(userId);
    const company = await companyInvitedBy(tx, tidyInviteCode(inviteCode));
    if (!company) throw new Refusal('invalid_invite');
    await this.wrongCodes.refund(userId);

    tx.enterCompany(company.id);
    const actor = new Actor(tx, company, now);
    const joined = await this.admit(actor, userId, 'worker', name, phone);
    const memberId = joined.member.id;
    await this.alerts.raise(actor, {
      kind: 'member_joined',
      subjectId: memberId,
      memberId,
      values: {},
    });
    return joined;
  }

  private async admit(
    actor: Actor,
    userId: string,
    role: Role,
    name: string,
    typedPhone = '',
  ): Promise<Joined> {
    const { db, company, now } = actor;
    const id = randomUUID();
    if (!(await attachUser(db, userId, company.id, id))) throw new Refusal('already_member');
    const phone = typedPhone || contactsOf((await getUser(db, userId)).identity).phone;
    const member = await insertMember(db, {
      id,
      userId,
      role,
      name,
      phone,
      canHandleCash: role === 'owner',
      createdAt: now,
    });
    actor.announce('members', id);
    return { member, company: await getCompany(db, company.id, role) };
  }
}
