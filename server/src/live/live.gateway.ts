import { WebSocketGateway, type OnGatewayConnection, type OnGatewayInit } from '@nestjs/websockets';
import { LIVE, type LiveHello } from '@tallyrun/contract';
import type { WebSocket, WebSocketServer } from 'ws';
import { Audience } from './audience';

const HELLO_WAIT_MS = 10_000;
const HELLO_BYTES = 256;

function tokenIn(hello: Buffer): string | null {
  try {
    const { token } = JSON.parse(hello.toString()) as Record<keyof LiveHello, unknown>;
    return typeof token === 'string' ? token : null;
  } catch {
    return null;
  }
}

@WebSocketGateway({ path: `/api${LIVE.path}`, maxPayload: HELLO_BYTES })
export class LiveGateway implements OnGatewayInit, OnGatewayConnection {
  private readonly awaitingPong = new WeakSet<WebSocket>();

  constructor(private readonly audience: Audience) {}

  afterInit(server: WebSocketServer): void {
    const timer = setInterval(() => this.beat(server.clients), LIVE.heartbeatMs).unref();
    server.once('close', () => clearInterval(timer));
  }

  handleConnection(socket: WebSocket): void {
    const timer = setTimeout(() => socket.terminate(), HELLO_WAIT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.on('pong', () => this.awaitingPong.delete(socket));
    socket.once('message', (hello: Buffer) => {
      clearTimeout(timer);
      const token = tokenIn(hello);
      if (token) void this.audience.admit(socket, token);
      else socket.close(LIVE.refusedCode);
    });
  }

  private beat(sockets: Set<WebSocket>): void {
    for (const socket of sockets) {
      if (this.awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      this.awaitingPong.add(socket);
    }
    this.audience.beat();
  }
}
