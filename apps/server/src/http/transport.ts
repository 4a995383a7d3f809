import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { languageOf } from '@mendalong/shared/text/language';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { IncomingMessage } from 'node:http';
import type { Config } from '#config/config';
import { describeReason } from '#errors/errorReply';
import { notFound, tlsNeeded } from '#errors/reasons';
import type { Reason } from '#errors/refusal';

/** Time for the largest video to arrive over a slow link. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

const HEALTH_CHECKS = new Set<string | undefined>(['/health', '/ready']);

export function createAdapter({ tls, tlsProxies }: Config): FastifyAdapter {
  const options = {
    trustProxy: tlsProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An address that is badly encoded, or far too long, reaches neither a route nor the error filter.
    frameworkErrors: (_error: unknown, _request: unknown, reply: FastifyReply) =>
      refuse(reply, notFound),
  };
  const adapter = new FastifyAdapter(tls ? { ...options, https: tls } : options);
  if (tlsProxies) refusePlainHttp(adapter.getInstance());
  return adapter;
}

/** Fastify believes X-Forwarded-Proto from a declared proxy alone. Health checks come direct. */
function refusePlainHttp(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.protocol === 'https' || HEALTH_CHECKS.has(request.routeOptions.url)) return done();
    refuse(reply, tlsNeeded);
  });
}

/** A WebSocket's upgrade never reaches Fastify's hooks. Some proxies call its protocol `wss`. */
export function isPlainUpgrade({ tls, tlsProxies }: Config, { headers }: IncomingMessage): boolean {
  if (tls || !tlsProxies) return false;
  return !['https', 'wss'].includes(String(headers['x-forwarded-proto']));
}

function refuse(reply: FastifyReply, reason: Reason): void {
  const language = languageOf(reply.request.headers['accept-language']);
  reply.status(reason.status).send(describeReason(reason, language));
}
