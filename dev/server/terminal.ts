import { renderUnicodeCompact } from 'uqr';
import type { Options } from './options';

const { stdout } = process;
const withoutNumbers = (text: string) => text.replace(/\d+/g, '');
let shown = '';

/** One line that rewrites itself. A log gets each step once, without its counting. */
export function showProgress(step: string): void {
  if (stdout.isTTY) {
    stdout.cursorTo(0);
    stdout.write(step.slice(0, stdout.columns - 1));
    stdout.clearLine(1);
  } else if (withoutNumbers(step) !== withoutNumbers(shown)) {
    console.log(step);
  }
  shown = step;
}

interface Login {
  role: string;
  identity: string;
}

export function showWelcome({ lan, host, serverUrl, settings }: Options, logins: Login[]): void {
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
