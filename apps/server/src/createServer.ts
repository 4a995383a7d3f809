import fastifyStatic from '@fastify/static';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Registry } from 'prom-client';
import { SessionsService } from '#access/sessions.service';
import { ErrorFilter } from '#errors/error.filter';
import { InvalidInput } from '#errors/refusal';
import { acceptLargeBodies } from '#http/bodies';
import { addReplyHeaders, logRequests, measureRequests } from '#http/hooks';
import { serveOpenApi } from '#http/openApi';
import { addSecurityHeaders } from '#http/securityHeaders';
import { keepRepliesSmall } from '#http/smallReplies';
import { createAdapter } from '#http/transport';
import { AppModule } from './app.module';
import { CoreModule, type ServerParts } from './core.module';

export async function createServer(parts: ServerParts): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [CoreModule.with(parts)] },
    createAdapter(parts.config),
    { logger: false, abortOnError: false }
  );
  app.useGlobalFilters(new ErrorFilter(parts.logger));
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({ exceptionFactory: (issues) => new InvalidInput(issues) })
  );

  const fastify = app.getHttpAdapter().getInstance();
  acceptLargeBodies(fastify, app.get(SessionsService));
  addReplyHeaders(fastify, parts.clock);
  logRequests(fastify, parts.logger);
  measureRequests(fastify, app.get(Registry));
  addSecurityHeaders(fastify);
  await keepRepliesSmall(fastify);
  // No file has an address of its own: a route checks access and then calls `sendFile`.
  await app.register(fastifyStatic, { root: parts.config.mediaDir, serve: false });
  serveOpenApi(app);
  return app;
}
