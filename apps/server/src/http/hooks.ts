import {
  APP_VERSION_HEADER,
  isTooOld,
  UPDATE_NEEDED_HEADER,
} from '@mendalong/shared/contracts/appVersion';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import type { FastifyInstance } from 'fastify';
import { Counter, Histogram, type Registry } from 'prom-client';
import type { Clock } from '#services/clock';
import type { Logger } from '#services/logger';

export function addReplyHeaders(fastify: FastifyInstance, clock: Clock): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache is not encrypted.
    reply.header('cache-control', 'no-store');
    if (isTooOld(request.headers[APP_VERSION_HEADER])) reply.header(UPDATE_NEEDED_HEADER, 'true');
    done();
  });
  // Stamped last, so that it is later than everything that the request saved or read.
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    done();
  });
}

/** Logs the route's pattern, because the address itself may hold a code or a searched name. */
export function logRequests(fastify: FastifyInstance, logger: Logger): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.info('Request', {
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      milliseconds: Math.round(reply.elapsedTime),
    });
    done();
  });
}

/** Labels hold the route's pattern, as the log does. Every unknown address shares one label. */
export function measureRequests(fastify: FastifyInstance, registry: Registry): void {
  const requests = new Counter({
    name: 'mendalong_requests_total',
    help: 'Requests answered, by route and status.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const durations = new Histogram({
    name: 'mendalong_request_duration_seconds',
    help: 'The time taken to answer a request, by route.',
    labelNames: ['method', 'route'],
    buckets: [0.05, 0.25, 1, 5, 15],
    registers: [registry],
  });
  fastify.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown' };
    requests.inc({ ...labels, status: reply.statusCode });
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}
