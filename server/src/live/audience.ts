import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LIVE, TOPICS, type LiveMessage, type Topic } from '@tallyrun/contract';
import type { WebSocket } from 'ws';
import { Sessions } from '../accounts/sessions';
import type { Change } from '../database/transaction';
import { Refusal } from '../http/refusal';
import type { ActingMember, Caller } from '../platform/actor';
import { Sweeps } from '../platform/sweeps';
import { ChangeRelay } from './change-relay';
import { CompanyNews } from './company-news';

const TRY_AGAIN_LATER = 1013;
/** Phones that hear of a change at the same moment all read at that moment, and wait for each other. */
const SPREAD_MS = 150;

interface Listener {
  socket: WebSocket;
  token: string;
  member: ActingMember;
}

const isOpen = (socket: WebSocket) => socket.readyState === socket.OPEN;

function tell({ socket }: Listener, topics: readonly Topic[]): void {
  if (isOpen(socket)) socket.send(JSON.stringify({ topics } satisfies LiveMessage));
}

/** The members who are listening to this process. */
@Injectable()
export class Audience {
  private readonly byCompany = new Map<string, Set<Listener>>();

  constructor(
    private readonly sessions: Sessions,
    relay: ChangeRelay,
    sweeps: Sweeps,
  ) {
    relay.batches.subscribe((changes) => this.spread(changes));
    relay.gaps.subscribe(() => void this.checkEveryone(TOPICS));
    // A sign-in that runs out announces nothing.
    sweeps.forTheServer((tx) => {
      tx.afterCommit.push(() => this.checkEveryone([]));
      return Promise.resolve();
    });
  }

  async admit(socket: WebSocket, token: string): Promise<void> {
    const caller = await this.identify(socket, token);
    if (!caller || !isOpen(socket)) return;
    const companyId = caller.company.id;
    const listener = { socket, token, member: caller.member };
    const colleagues = this.byCompany.get(companyId) ?? new Set();
    this.byCompany.set(companyId, colleagues.add(listener));
    socket.once('close', () => {
      colleagues.delete(listener);
      if (colleagues.size === 0) this.byCompany.delete(companyId);
    });
    tell(listener, TOPICS);
  }

  /** Apps cannot see a WebSocket's own pings, so they get an empty message. */
  beat(): void {
    for (const listener of this.everyone()) tell(listener, []);
  }

  private spread(changes: Change[]): void {
    for (const [companyId, news] of CompanyNews.byCompany(changes)) {
      for (const listener of this.byCompany.get(companyId) ?? []) {
        const topics = news.topicsFor(listener.member);
        if (news.touchesStandingOf(listener.member)) void this.checkThenTell(listener, topics);
        else if (topics.length > 0) setTimeout(tell, randomInt(SPREAD_MS), listener, topics);
      }
    }
  }

  /** One at a time, so that requests still find a connection. */
  private async checkEveryone(topics: readonly Topic[]): Promise<void> {
    for (const listener of this.everyone()) await this.checkThenTell(listener, topics);
  }

  private async checkThenTell(listener: Listener, topics: readonly Topic[]): Promise<void> {
    const member = (await this.identify(listener.socket, listener.token))?.member;
    if (!member) return;
    if (member.id !== listener.member.id) {
      listener.socket.close(LIVE.refusedCode);
      return;
    }
    const seesOtherThings = member.status !== listener.member.status;
    listener.member = member;
    tell(listener, seesOtherThings ? TOPICS : topics);
  }

  /** The member behind a token. Without one, the socket is closed. */
  private async identify(socket: WebSocket, token: string): Promise<Caller | null> {
    try {
      return await this.sessions.within(token, 'read', ({ caller }) =>
        caller ? Promise.resolve(caller) : Promise.reject(new Refusal('no_company')),
      );
    } catch (error) {
      socket.close(error instanceof Refusal ? LIVE.refusedCode : TRY_AGAIN_LATER);
      return null;
    }
  }

  private everyone(): Listener[] {
    return [...this.byCompany.values()].flatMap((colleagues) => [...colleagues]);
  }
}
