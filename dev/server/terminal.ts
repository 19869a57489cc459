import { DateTime } from 'luxon';
import { renderUnicodeCompact } from 'uqr';
import type { Options } from './options';

const { stdout } = process;

/** One line that rewrites itself. A log gets a line for each step. */
export function showProgress(step: string): void {
  if (stdout.isTTY) {
    stdout.cursorTo(0);
    stdout.write(step.slice(0, stdout.columns - 1));
    stdout.clearLine(1);
  } else if (step) {
    console.log(step);
  }
}

/** Says why the demo's times differ from this machine's, when they do. */
export function clockNote(here: DateTime, timezone: string): string[] {
  const there = here.setZone(timezone).setLocale('en');
  if (there.offset === here.offset) return [];
  const time = there.toFormat('cccc HH:mm');
  return [`The demo keeps ${timezone} time, where it is ${time}, so that its day is under way.`];
}

interface Demo {
  timezone: string;
  logins: { role: string; identity: string }[];
}

export function showWelcome(options: Options, { timezone, logins }: Demo): void {
  const { lan, host, serverUrl, settings } = options;
  const expoUrl = `exp://${host}:${settings.APP_PORT}`;
  const forPhones = lan
    ? [
        renderUnicodeCompact(expoUrl),
        `On a phone, scan this with Expo Go (${expoUrl}) or open http://${host}:${settings.APP_PORT}.`,
        'Anyone on this network can sign in to any account while this runs.',
      ]
    : ['To open it on a phone: npm run dev -- --lan'];
  showProgress('');
  console.log(
    [
      ...forPhones,
      ...clockNote(DateTime.now(), timezone),
      'To start the demo afresh: npm run dev -- --reset',
      `The API is at ${serverUrl}/api. Ctrl-C ends everything.`,
      '',
      `Tallyrun is ready at http://localhost:${settings.APP_PORT}`,
      '',
      'Test logins, one tap each on the sign-in screen:',
      ...logins.map(({ role, identity }) => `  ${role.padEnd(8)} ${identity}`),
      '',
    ].join('\n'),
  );
}
