import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readSettings, SETTINGS } from '@tallyrun/server/platform/settings';
import { StartupError } from '@tallyrun/server/platform/startup';
import { number, string } from 'yup';
import { lanAddress, LOOPBACK } from './network';

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/tallyrun_dev',
  // Outside the workspaces, whose every file the bundler watches.
  DATA_DIR: fileURLToPath(new URL('../../.data', import.meta.url)),
};

const DEV_SETTINGS = SETTINGS.omit(['SMTP_URL', 'MAIL_FROM']).shape({
  APP_PORT: number()
    .typeError('APP_PORT must be a number.')
    .integer()
    .min(1)
    .max(65_535)
    .default(8081),
  MAP_EXTRACT: string(),
});

function readFlags() {
  try {
    const flag = { type: 'boolean', default: false } as const;
    return parseArgs({ options: { lan: flag, reset: flag } }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}. The options are --lan and --reset.`);
  }
}

export function readOptions() {
  const { lan, reset } = readFlags();
  const settings = readSettings(DEV_SETTINGS, { ...DEFAULTS, ...process.env });
  const host = lan ? lanAddress() : LOOPBACK;
  // npm runs this in another folder than the one in which the path was typed.
  const extract = settings.MAP_EXTRACT
    ? resolve(process.env.INIT_CWD ?? '', settings.MAP_EXTRACT)
    : '';
  return { lan, reset, settings, extract, host, serverUrl: `http://${host}:${settings.PORT}` };
}

export type Options = ReturnType<typeof readOptions>;
