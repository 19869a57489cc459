import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const ROOT = new URL('../../../', import.meta.url);

/** The code blocks under one heading of a page in docs/. */
export async function codeUnder(page, heading) {
  const sections = (await readFile(new URL(`docs/${page}`, ROOT), 'utf8')).split(/^## /m);
  const section = sections.find((text) => text.startsWith(`${heading}\n`));
  return [...section.matchAll(/^```\w+\n(.*?)^```/gms)].map(([, code]) => code);
}

/** Runs commands from the repository's root, and rejects at the first that fails. */
export const runShell = (commands, variables) =>
  promisify(execFile)('bash', ['-euo', 'pipefail', '-c', commands], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...variables },
  });
