import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy to PostgreSQL that a test can break without touching the database's own server. */
export async function startDatabaseLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const database = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const silenced = new WeakSet();
  let refusing = false;
  let atCommit = null;

  function relay(from, to) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => silenced.has(from) || to.write(bytes));
    from.on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && (silenced.has(from) || to.destroy()));
  }

  const proxy = createServer((server) => {
    if (refusing) return server.destroy();
    const postgres = connect(database);
    postgres.on('data', (answer) => answer.includes('COMMIT') && atCommit?.());
    relay(server, postgres);
    relay(postgres, server);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  /** Breaks at the worst moment: a write has committed, and the server will never hear of it. */
  const breakAtCommit = (breakSocket) =>
    new Promise((broken) => {
      atCommit = () => {
        atCommit = null;
        sockets.forEach(breakSocket);
        broken();
      };
    });

  return {
    url: url.href,
    /** Closes every connection, and refuses new ones until `restore`. */
    cut: () => breakAtCommit((socket) => ((refusing = true), socket.destroy())),
    restore: () => void (refusing = false),
    /** Open connections pass nothing on any more, not even their end, as when a firewall forgets them. */
    silence: () => breakAtCommit((socket) => silenced.add(socket)),
    stop() {
      sockets.forEach((socket) => socket.destroy());
      return once(proxy.close(), 'close');
    },
  };
}
