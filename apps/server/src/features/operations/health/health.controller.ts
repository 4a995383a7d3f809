import { Controller, Get, Head } from '@nestjs/common';
import { z } from 'zod';
import { AllowPublic } from '#access/access';
import { Replies, RepliesWithNothing } from '#http/replies';
import { HealthService } from './health.service';

const okSchema = z.object({ status: z.literal('ok') });

@Controller()
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get('health')
  @AllowPublic()
  @Replies(okSchema)
  async check(): Promise<{ status: 'ok' }> {
    await this.health.requireHealthy();
    return { status: 'ok' };
  }

  /** The proxy routes on this. */
  @Get('ready')
  @AllowPublic()
  @Replies(okSchema)
  async ready(): Promise<{ status: 'ok' }> {
    await this.health.requireReady();
    return { status: 'ok' };
  }

  /** Phones probe this to learn whether they have a signal. */
  @Head('reachable')
  @AllowPublic()
  @RepliesWithNothing()
  reachable(): void {}
}
