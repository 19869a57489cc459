import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import type { Mailer, SmsSender } from './surroundings';

const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const timeouts = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  const transport = createTransport({ url, ...timeouts });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

/** Posts `{to, text}` as JSON. A user and password in the address become basic authentication. */
export function smsGateway(address: string): SmsSender {
  const url = new URL(address);
  const headers = new Headers({ 'content-type': 'application/json' });
  if (url.username) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
    url.username = url.password = '';
  }
  return {
    async send(message) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const answer = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(message),
        signal,
      });
      await answer.body?.cancel();
      if (!answer.ok)
        throw Object.assign(new Error('The SMS gateway refused.'), { code: answer.status });
    },
  };
}
