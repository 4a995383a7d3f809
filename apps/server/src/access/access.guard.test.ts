import { Reflector } from '@nestjs/core';
import { expect, it } from 'vitest';
import { AccessGuard } from './access.guard';

it('refuses a route that declares no access', async () => {
  const undeclaredRoute = { getHandler: () => () => 'secret' };

  const decision = new AccessGuard(new Reflector(), null).canActivate(undeclaredRoute);

  await expect(decision).rejects.toThrow('not_allowed');
});
