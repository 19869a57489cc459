import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { SMTPServer } from 'smtp-server';
import { createDatabase, runSql } from './databases';

export const builtFile = (name) => fileURLToPath(new URL(`../../dist/${name}.js`, import.meta.url));

/** Runs one of the built commands to its end. */
export const runBuilt = (command, env) =>
  new Promise((done) => {
    execFile(process.execPath, [builtFile(command)], { env }, (error, stdout, stderr) =>
      done({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** A real SMTP server on loopback that keeps the newest code sent to each address. */
export async function startMailbox() {
  const codes = new Map();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream).then((mail) => {
        codes.set(envelope.rcptTo[0].address, /^Subject: .*?(\d{6})/m.exec(mail)?.[1]);
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    codeFor: (identity) => codes.get(identity),
    stop: () => new Promise((closed) => smtp.close(closed)),
  };
}

/** One process of the production build, as `npm start` runs it. */
export async function spawnServer(settings, { quiet = false } = {}) {
  const child = spawn(process.execPath, [builtFile('main')], {
    env: settings,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logged = [];
  child.stderr.on('data', (line) => logged.push(String(line)));
  if (!quiet) child.stderr.pipe(process.stderr, { end: false });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error(`The server did not start: ${logged.join('')}`);
  return { url, child, logged, end: (signal = 'SIGTERM') => (child.kill(signal), exited) };
}

/** What an operator sets up for a server: a database, a folder and SMTP. */
export async function prepareSite(makeDatabase = createDatabase) {
  const [database, mailbox, DATA_DIR] = await Promise.all([
    makeDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'tallyrun-')),
  ]);
  return {
    database,
    settings: {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Tallyrun <codes@example.com>',
      TRUST_PROXY: 'loopback',
    },
    codeFor: mailbox.codeFor,
    sql: (statement, values) => runSql(database.url, statement, values),
    clear: () =>
      Promise.all([
        database.drop(),
        mailbox.stop(),
        rm(DATA_DIR, { recursive: true, force: true }),
      ]),
  };
}

/** The production build with real SMTP, on a database and a folder of its own. */
export async function startBuiltServer(moreSettings = {}) {
  const site = await prepareSite();
  const settings = { ...site.settings, ...moreSettings };
  const running = await spawnServer(settings);
  return { ...site, ...running, settings, stop: () => running.end().then(site.clear) };
}
