import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyInstance, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

export function acceptLargeBodies(fastify: FastifyInstance): void {
  // An upload is left unread, so that its route can stream it once the guard has let it in.
  fastify.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _body, done) => done(null));
  // Nest hands Fastify a route's config, but none of its other options.
  fastify.addHook('onRoute', (route) => {
    route.bodyLimit ??= route.config?.bodyLimit;
  });
}

/** For a route whose JSON may be larger than Fastify's 1 MiB. */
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
