import type { Role } from '@mendalong/shared/contracts/profile';
import { MEGABYTE, UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { requireSender } from '#access/requireSender';
import type { SessionsService } from '#access/sessions.service';
import { largeJsonTurns, largeUploadTurns } from '#turns/queues';
import { callerOn, type Caller, type Turns } from '#turns/turns';
import { bytesOf } from '#uploads/uploadStream';

interface LargeBody {
  bytes: number;
  senders: Role[];
}

declare module 'fastify' {
  interface FastifyContextConfig {
    largeBody?: LargeBody;
  }
}

const USUAL_BODY_LIMIT = 2 ** 20;

export function acceptLargeBodies(fastify: FastifyInstance, sessions: SessionsService): void {
  // Nest's guard runs after the JSON is parsed, which can take many times its size in memory.
  async function admitLargeBody(
    request: FastifyRequest,
    reply: FastifyReply,
    { bytes, senders }: LargeBody
  ): Promise<Readable> {
    const length = Number(request.headers['content-length']);
    if (length <= USUAL_BODY_LIMIT) return request.raw;
    const sender = await requireSender(sessions, request, senders);
    // Fastify refuses this without reading it.
    if (length > bytes) return request.raw;

    const caller = callerOn(request.socket, sender.id);
    await holdUntilAnswered(largeUploadTurns, caller, reply);
    const body = await bytesOf(request.raw, bytes / MEGABYTE);
    await holdUntilAnswered(largeJsonTurns, caller, reply);
    return Readable.from(body, { objectMode: false });
  }

  // An upload is left unread, so that its route can stream it once the guard has let it in.
  fastify.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _body, done) => done(null));
  // Nest hands Fastify a route's config, but none of its other options.
  fastify.addHook('onRoute', (route) => {
    const largeBody = route.config?.largeBody;
    if (!largeBody) return;
    route.bodyLimit = largeBody.bytes;
    route.preParsing = (request, reply) => admitLargeBody(request, reply, largeBody);
  });
}

/** Resolves when the turn begins. */
function holdUntilAnswered(turns: Turns, caller: Caller, reply: FastifyReply): Promise<void> {
  return new Promise((admit, refuse) => {
    const hold = (): Promise<void> => {
      admit();
      return finished(reply.raw);
    };
    turns.take(hold, caller).catch(refuse);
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
