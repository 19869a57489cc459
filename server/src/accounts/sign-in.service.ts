import { randomInt, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { Inject, Injectable, Logger } from '@nestjs/common';
import type { Body } from '@tallyrun/contract';
import { Database } from '../database/database';
import { Refusal } from '../http/refusal';
import { after, MINUTE } from '../platform/durations';
import { describeFault } from '../platform/logging';
import { RateLimits, type RateLimit } from '../platform/rate-limits';
import { Clock, Mailer, SmsSender } from '../platform/surroundings';
import { findLiveCode, replaceCode, spendCode } from './accounts.repository';
import { CODE_MINUTES, codeMessage } from './code-message';
import { isEmail, normaliseIdentity } from './identity';
import { Sessions } from './sessions';

const stretch = promisify<string, string, number, { cost: number }, Buffer>(scrypt);

// There are only a million codes, so a fast hash would hide nothing.
const hashCode = async (code: string, salt: string) =>
  (await stretch(code, salt, 32, { cost: 4096 })).toString('base64url');

@Injectable()
export class SignInService {
  private readonly codesPerIdentity: RateLimit;
  private readonly codesPerAddress: RateLimit;
  private readonly triesPerCode: RateLimit;

  constructor(
    private readonly database: Database,
    private readonly sessions: Sessions,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    @Inject(SmsSender) private readonly sms: SmsSender | null,
    limits: RateLimits,
  ) {
    this.codesPerIdentity = limits.define('identity', { tries: 5, minutes: 15 });
    this.codesPerAddress = limits.define('address', { tries: 100, minutes: 15 });
    this.triesPerCode = limits.define('code', { tries: 5, minutes: CODE_MINUTES });
  }

  get options() {
    return { phone: this.sms !== null };
  }

  async sendCode(
    typed: string,
    from: { address: string; language: string | undefined },
  ): Promise<void> {
    const identity = normaliseIdentity(typed);
    if (!isEmail(identity) && !this.sms) throw new Refusal('sms_unavailable');
    await this.codesPerAddress.spend(from.address);
    await this.codesPerIdentity.spend(identity);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const salt = randomUUID();
    const codeHash = await hashCode(code, salt);
    const expiresAt = after(this.clock.now().toISOString(), CODE_MINUTES * MINUTE);
    await this.database.write((tx) => replaceCode(tx.db, { identity, salt, codeHash, expiresAt }));

    const { subject, text } = codeMessage(code, from.language);
    try {
      if (isEmail(identity)) await this.mailer.send({ to: identity, subject, text });
      else await this.sms?.send({ to: identity, text });
    } catch (error) {
      Logger.error({ ...describeFault(error), during: 'sending a sign-in code' });
      throw new Refusal('code_not_sent');
    }
  }

  async signIn(body: Body<'signIn'>): Promise<{ token: string }> {
    const identity = normaliseIdentity(body.identity);
    const now = this.clock.now().toISOString();
    const live = await this.database.read((tx) => findLiveCode(tx.db, identity, now));
    if (!live) throw new Refusal('wrong_code');
    await this.triesPerCode.spend(live.salt);

    const codeHash = await hashCode(body.code.replace(/\s/g, ''), live.salt);
    return this.database.write(async (tx) => {
      if (!(await spendCode(tx.db, identity, codeHash))) throw new Refusal('wrong_code');
      return { token: await this.sessions.start(tx, identity) };
    });
  }
}
