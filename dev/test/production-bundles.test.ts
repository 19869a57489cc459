import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { expect, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');

const read = (folder, pattern) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), 'utf8'));

/** Texts that would survive minifying, from each part of `dev/`. */
const TELLTALES = [
  'Olga Brandt',
  'Try the demo as',
  'The demo sends no mail',
  '/mailbox',
  '/dev/login',
  'Crash report:',
  'Wrenford',
  'Marco Bellini',
];

test.each(['server/dist', 'mobile/dist'])(
  '%s holds no test login, stand-in or demo data',
  (folder) => {
    const foundIn = (texts) =>
      TELLTALES.filter((telltale) => texts.some((text) => text.includes(telltale)));
    const bundle = read(folder, /\.(js|html|json)$/);

    expect(foundIn([...read('dev/server', /\.ts$/), ...read('dev/phone', /\.tsx?$/)])).toEqual(
      TELLTALES,
    );
    expect(bundle.some((text) => text.includes('/session/code'))).toBe(true);
    expect(foundIn(bundle)).toEqual([]);
  },
);

test('the built server is made of the server and the contract alone', () => {
  const workspaces = read('server/dist', /\.js\.map$/)
    .flatMap((map) => JSON.parse(map).sources)
    .map((source) => relative(ROOT, resolve(ROOT, 'server/dist', source)).split(/[\\/]/)[0])
    .filter((folder) => folder !== 'node_modules');
  expect(new Set(workspaces)).toEqual(new Set(['server', 'contract']));
});
