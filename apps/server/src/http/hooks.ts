import {
  APP_VERSION_HEADER,
  isTooOld,
  UPDATE_NEEDED_HEADER,
} from '@mendalong/shared/contracts/appVersion';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import type { FastifyInstance } from 'fastify';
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
