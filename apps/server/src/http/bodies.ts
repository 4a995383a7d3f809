import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ADMINS } from '#access/access';
import { requireSender } from '#access/requireSender';
import type { SessionsService } from '#access/sessions.service';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

const USUAL_BODY_LIMIT = 2 ** 20;

export function acceptLargeBodies(fastify: FastifyInstance, sessions: SessionsService): void {
  // Nest's guard runs after the JSON is parsed, which can take many times its size in memory.
  async function admitLargeBody(request: FastifyRequest): Promise<void> {
    const isUsual = Number(request.headers['content-length']) <= USUAL_BODY_LIMIT;
    if (!isUsual) await requireSender(sessions, request, ADMINS);
  }

  // An upload is left unread, so that its route can stream it once the guard has let it in.
  fastify.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _body, done) => done(null));
  // Nest hands Fastify a route's config, but none of its other options.
  fastify.addHook('onRoute', (route) => {
    if (!route.config?.bodyLimit) return;
    route.bodyLimit = route.config.bodyLimit;
    route.onRequest = admitLargeBody;
  });
}

/** For an administrator's route whose JSON may be larger than Fastify's 1 MiB. */
export function BodyLimit(bytes: number): MethodDecorator {
  return RouteConfig({ bodyLimit: bytes });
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
