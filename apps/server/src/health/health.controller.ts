import { Controller, Get, Head } from '@nestjs/common';
import { z } from 'zod';
import { AllowPublic } from '#access/access';
import { Replies, RepliesWithNothing } from '#http/replies';
import { HealthService } from './health.service';

@Controller()
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get('health')
  @AllowPublic()
  @Replies(z.object({ status: z.literal('ok') }))
  async check(): Promise<{ status: 'ok' }> {
    await this.health.requireHealthy();
    return { status: 'ok' };
  }

  /** Phones probe this to learn whether they have a signal. */
  @Head('reachable')
  @AllowPublic()
  @RepliesWithNothing()
  reachable(): void {}
}
