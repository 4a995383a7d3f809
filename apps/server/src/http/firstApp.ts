import { APP_VERSION_HEADER } from '@mendalong/shared/contracts/appVersion';
import {
  createParamDecorator,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { map } from 'rxjs';

/** App 0.1.0 is the only one that sends no version, so it cannot be asked to update. */
function mayBeFirstApp(context: ExecutionContext): boolean {
  return !context.switchToHttp().getRequest<FastifyRequest>().headers[APP_VERSION_HEADER];
}

/** Gives that app the route's reply in a form that it can read. The forms are in `firstAppReplies.ts`. */
export function ForFirstApp<Reply>(adapt: (reply: Reply) => Reply): MethodDecorator {
  return UseInterceptors({
    intercept: (context: ExecutionContext, next: CallHandler<Reply>) =>
      mayBeFirstApp(context) ? next.handle().pipe(map(adapt)) : next.handle(),
  });
}

/** For a route that has to refuse what that app sends. */
export const MayBeFirstApp = createParamDecorator((_data, context) => mayBeFirstApp(context));
