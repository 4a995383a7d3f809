import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { setTimeout } from 'node:timers/promises';

/** Inside the 30 seconds that process managers commonly allow. */
const GRACE_MS = 25_000;
const SWEEP_MS = 100;

/** A repeated signal is ignored: on Ctrl-C, npm passes on one that the terminal has already sent. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Lets the requests and jobs that are under way finish. False if some outlast the grace period. */
export async function closeGracefully(app: NestFastifyApplication): Promise<boolean> {
  // Node closes idle connections just once, and one that was busy then would stay open for minutes.
  const sweep = setInterval(() => app.getHttpServer().closeIdleConnections(), SWEEP_MS);
  try {
    return await Promise.race([app.close().then(() => true), setTimeout(GRACE_MS, false)]);
  } finally {
    clearInterval(sweep);
  }
}
