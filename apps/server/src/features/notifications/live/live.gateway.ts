import { HEARTBEAT_MS, LIVE_PATH } from '@mendalong/shared/contracts/live';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { WebSocketServer, type WebSocket } from 'ws';
import { SessionsService } from '#access/sessions.service';
import { Config } from '#config/config';
import { DatabaseListener } from '#database/listener';
import { isPlainUpgrade } from '#http/transport';
import { Logger } from '#services/logger';
import { LiveService } from './live.service';
import { LIVE_CHANNEL } from './liveEvents';
import { PhoneSocket } from './phoneSocket';
import { SilentSockets } from './silentSockets';

const LARGEST_FRAME_BYTES = 1024;

/** Joins the phones' WebSockets to the database channel that all server processes share. */
@Injectable()
export class LiveGateway implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: LARGEST_FRAME_BYTES,
  });
  private readonly awaitingPong = new WeakSet<WebSocket>();
  private readonly silent = new SilentSockets();
  private readonly listener: DatabaseListener;
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly config: Config,
    private readonly logger: Logger,
    private readonly http: HttpAdapterHost<FastifyAdapter>,
    private readonly live: LiveService,
    private readonly sessions: SessionsService
  ) {
    this.listener = new DatabaseListener(config, LIVE_CHANNEL, {
      onListening: () => live.catchUp(),
      onMessage: (announcement) => this.logFailureOf(live.passOn(announcement)),
      onLost: (error) => logger.error('Database listener lost', error),
    });
  }

  onApplicationBootstrap(): void {
    this.http.httpAdapter.getHttpServer().on('upgrade', (request, stream, head) => {
      if (isPlainUpgrade(this.config, request)) stream.destroy();
      else this.sockets.handleUpgrade(request, stream, head, (socket) => this.accept(socket));
    });
    this.heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
    this.listener.start();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.heartbeat);
    this.sockets.close();
    this.sockets.clients.forEach((socket) => socket.terminate());
    await this.listener.stop();
  }

  private accept(socket: WebSocket): void {
    socket.on('pong', () => this.awaitingPong.delete(socket));
    this.silent.add(socket);
    new PhoneSocket(socket, this.live, this.sessions, this.logger).serve();
  }

  /** A ping shows the server that the phone is there. The app cannot see pings, so it gets a frame. */
  private beat(): void {
    for (const socket of this.sockets.clients) {
      if (this.awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      this.awaitingPong.add(socket);
    }
    this.logFailureOf(this.live.sendHeartbeats());
  }

  private logFailureOf(work: Promise<void>): void {
    work.catch((error: unknown) => this.logger.error('Live delivery failed', error));
  }
}
