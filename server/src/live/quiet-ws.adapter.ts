import { WsAdapter } from '@nestjs/platform-ws';
import type { WebSocketServer } from 'ws';
import { logFault } from '../platform/logging';

/** A bad frame closes its socket. Nest would also log it, which lets any stranger fill the log. */
export class QuietWsAdapter extends WsAdapter {
  override bindErrorHandler(server: WebSocketServer): WebSocketServer {
    return server
      .on('error', logFault)
      .on('connection', (socket) => socket.on('error', () => undefined));
  }
}
