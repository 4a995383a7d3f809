import { UseInterceptors, type CallHandler, type ExecutionContext } from '@nestjs/common';
import { defer, lastValueFrom } from 'rxjs';
import type { SignedInRequest } from '#access/signedInUser';
import { callerOn, type Turns } from './turns';

/**
 * For a signed-in route whose work is heavy. It waits after the access check and before the handler,
 * so it holds no database connection. The turn ends when the handler returns: a slow download of the
 * reply holds nobody up.
 */
export function TakesTurns(turns: Turns): MethodDecorator {
  return UseInterceptors({
    intercept(context: ExecutionContext, next: CallHandler<unknown>) {
      const { user, socket } = context.switchToHttp().getRequest<SignedInRequest>();
      if (!user) throw new Error('A route that takes turns needs a signed-in user.');
      const caller = callerOn(socket, user.id);
      return defer(() => turns.take(() => lastValueFrom(next.handle()), caller));
    },
  });
}
