import type { Mailer, SmsSender } from '@tallyrun/server/platform/surroundings';

/** Stands in for mail and text messages, and keeps the newest code sent to each identity. */
export class Mailbox implements Mailer, SmsSender {
  readonly codes = new Map<string, string | undefined>();

  send({ to, text }: { to: string; text: string }): Promise<void> {
    this.codes.set(to, /\d{6}/.exec(text)?.[0]);
    return Promise.resolve();
  }
}
