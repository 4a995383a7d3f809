import { languageOf } from '@mendalong/shared/text/language';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable, LockUnavailable } from '#database/failures';
import { Logger } from '#services/logger';
import { describeInvalidInput, describeReason } from './errorReply';
import {
  filePartRefused,
  malformedRequest,
  notFound,
  requestTooLarge,
  serverFault,
  unavailable,
} from './reasons';
import { InvalidInput, Refusal, type Reason } from './refusal';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<FastifyRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>().type('application/json');
    const language = languageOf(request.headers['accept-language']);

    if (error instanceof InvalidInput) {
      reply.status(400).send(describeInvalidInput(error, language));
      return;
    }
    const reason = reasonFor(error);
    if (reason.status >= 500) this.logger.error('Request failed', error, { requestId: request.id });
    reply.status(reason.status).send(describeReason(reason, language));
  }
}

function reasonFor(error: unknown): Reason {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof DatabaseUnavailable || error instanceof LockUnavailable) return unavailable;
  // `sendFile` turns down a Range or an If-Match with a plain error that carries the status.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 412 || status === 416) return { ...filePartRefused, status };
  if (!(error instanceof HttpException) || error.getStatus() >= 500) return serverFault;
  if (error.getStatus() === 404) return notFound;
  return error.getStatus() === 413 ? requestTooLarge : malformedRequest;
}
