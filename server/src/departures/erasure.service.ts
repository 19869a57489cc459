import { Injectable } from '@nestjs/common';
import { getUser } from '../accounts/accounts.repository';
import { getCompany } from '../companies/companies.repository';
import type { Transaction } from '../database/transaction';
import { invalid, Refusal, visible } from '../http/refusal';
import { MediaService } from '../media/media.service';
import { listMemberCards } from '../members/member-cards.repository';
import type { Account, Caller } from '../platform/actor';
import { deleteCompany, deleteUser, forgetName, releaseUsersOf } from './departures.repository';
import { LeavingService } from './leaving.service';

/** Deletes accounts and companies for good. */
@Injectable()
export class ErasureService {
  constructor(
    private readonly leaving: LeavingService,
    private readonly media: MediaService,
  ) {}

  async deleteAccount({ tx, userId, caller }: Account): Promise<void> {
    if (caller?.isOwner) throw new Refusal('owns_company');
    if (caller) await this.leaving.leave(caller);
    await eraseUser(tx, userId);
  }

  async closeCompany(caller: Caller, typedName: string): Promise<void> {
    const { tx, db, company, member } = caller;
    const { name } = await getCompany(db, company.id, member.role);
    if (typedName.toLowerCase() !== name.toLowerCase()) throw invalid({ name: 'not_allowed' });

    const team = await listMemberCards(db, caller.now, {});
    for (const { id } of team) caller.announce('members', id);
    await deleteCompany(db, company.id);
    this.media.eraseAll(caller);
    tx.setScope('directory');
    await releaseUsersOf(db, company.id);
    await eraseUser(tx, visible(team.find(({ id }) => id === member.id)?.userId ?? undefined));
  }
}

async function eraseUser(tx: Transaction, userId: string): Promise<void> {
  const user = await getUser(tx.db, userId);
  for (const companyId of user.formerCompanyIds) {
    tx.enterCompany(companyId);
    await forgetName(tx.db, userId);
  }
  await deleteUser(tx.db, user);
}
