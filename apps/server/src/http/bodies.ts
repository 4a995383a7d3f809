import type { Role } from '@mendalong/shared/contracts/profile';
import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream/promises';
import { requireSender } from '#access/requireSender';
import type { SessionsService } from '#access/sessions.service';
import { largeBodyTurns } from '#turns/queues';

declare module 'fastify' {
  interface FastifyContextConfig {
    largeBody?: { bytes: number; senders: Role[] };
  }
}

const USUAL_BODY_LIMIT = 2 ** 20;

export function acceptLargeBodies(fastify: FastifyInstance, sessions: SessionsService): void {
  // Nest's guard runs after the JSON is parsed, which can take many times its size in memory.
  async function admitLargeBody(
    request: FastifyRequest,
    reply: FastifyReply,
    senders: Role[]
  ): Promise<void> {
    if (Number(request.headers['content-length']) <= USUAL_BODY_LIMIT) return;
    const sender = await requireSender(sessions, request, senders);
    await new Promise<void>((admit, refuse) => {
      const holdUntilAnswered = (): Promise<void> => {
        admit();
        return finished(reply.raw);
      };
      const caller = { key: sender.id, hasGone: (): boolean => request.socket.destroyed };
      largeBodyTurns.take(holdUntilAnswered, caller).catch(refuse);
    });
  }

  // An upload is left unread, so that its route can stream it once the guard has let it in.
  fastify.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _body, done) => done(null));
  // Nest hands Fastify a route's config, but none of its other options.
  fastify.addHook('onRoute', (route) => {
    if (!route.config?.largeBody) return;
    const { bytes, senders } = route.config.largeBody;
    route.bodyLimit = bytes;
    route.onRequest = (request, reply) => admitLargeBody(request, reply, senders);
  });
}

/** For a route whose JSON may be larger than Fastify's 1 MiB. */
export function BodyLimit(bytes: number, senders: Role[]): MethodDecorator {
  return RouteConfig({ largeBody: { bytes, senders } });
}

/** Describes a route whose body is a file. `@Upload()` gives the route the unread stream. */
export function TakesUpload(): MethodDecorator {
  return applyDecorators(
    ApiConsumes(UPLOAD_CONTENT_TYPE),
    ApiBody({ schema: { type: 'string', format: 'binary' } })
  );
}

export const Upload = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<FastifyRequest>().raw
);
