import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  pinOf,
  type Answer,
  type Body,
  type Member,
  type Membership,
  type Page,
  type Query,
} from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { pageByOffset } from '../database/paging';
import { blankToNull } from '../database/statements';
import { invalid, Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { lockWorker } from './lock-worker';
import { listMemberCards } from './member-cards.repository';
import { updateMember } from './members.repository';
import { savePing } from './presence.repository';

const rightsOf = ({ canClaim, canHandleCash, status }: Membership) => ({
  canClaim,
  canHandleCash,
  suspended: status === 'suspended',
});

@Injectable()
export class MembersService {
  constructor(private readonly alerts: AlertsService) {}

  async list(caller: Caller, query: Query<'listMembers'>): Promise<Page<Member>> {
    const { page, ...window } = pageByOffset(query);
    const id = caller.subjectOf(undefined);
    return page(await listMemberCards(caller.db, caller.now, { ...window, id, role: query.role }));
  }

  async get(caller: Caller, id: string): Promise<Member> {
    const [member] = await listMemberCards(caller.db, caller.now, { id });
    return visible(member);
  }

  async update(caller: Caller, id: string, changes: Body<'updateMember'>): Promise<Member> {
    const earlier = await lockWorker(caller, id);
    if (earlier.status === 'former') throw new Refusal('worker_unavailable');
    await updateMember(
      caller.db,
      id,
      changes.canHandleCash ? { ...changes, hadCashRight: true } : changes,
    );
    caller.announce('members', id);

    const member = await this.get(caller, id);
    await this.alerts.watchCashLimit(caller, member);
    if (!isDeepStrictEqual(rightsOf(member), rightsOf(earlier))) {
      await this.alerts.clear(caller, 'member_joined', id);
      await this.alerts.tell(caller, id, {
        kind: 'rights_changed',
        subjectId: id,
        values: rightsOf(member),
      });
    }
    return member;
  }

  async updateProfile(caller: Caller, { name, phone }: Body<'updateProfile'>): Promise<Member> {
    const { id } = caller.member;
    await caller.asCompany(() => updateMember(caller.db, id, { name, phone: blankToNull(phone) }));
    caller.announce('members', id);
    return this.get(caller, id);
  }

  async ping(caller: Caller, memberId: string, body: Body<'ping'>): Promise<Answer<'ping'>> {
    if (memberId !== caller.member.id) throw new Refusal('access_denied');
    const position = body.locationOff ? null : pinOf(body);
    if (!position && body.locationOff === undefined)
      throw invalid({ lat: 'required', lng: 'required' });
    const saving = savePing(caller.db, {
      memberId,
      now: caller.now,
      position,
      locationOff: body.locationOff ?? false,
    });
    const onShift = await caller.tx.endWith(saving);
    if (onShift) caller.announce('positions');
    return { ok: true, onShift };
  }
}
