import { DAY_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { z } from 'zod';
import { InvalidInput } from '#errors/refusal';
import { devPage } from '../page';
import type { MovableClock } from './movableClock';
import { travelTo } from './travel';

const amountSchema = z.coerce.number().min(0).max(10_000).default(0);
const stepSchema = z.object({ days: amountSchema, minutes: amountSchema, seconds: amountSchema });

export function addClockRoutes(app: NestFastifyApplication, clock: MovableClock): void {
  const fastify = app.getHttpAdapter().getInstance();

  fastify.get('/dev/clock', (_request, reply) => reply.type('text/html').send(clockPage(clock)));

  fastify.post('/dev/clock', async (request, reply) => {
    const { data: step, error } = stepSchema.safeParse(request.body);
    if (error) throw new InvalidInput(error.issues);
    const stepMs = step.days * DAY_MS + step.minutes * MINUTE_MS + step.seconds * 1000;
    await travelTo(app, clock, clock.after(stepMs));
    return reply.type('text/html').send(clockPage(clock));
  });
}

function clockPage(clock: MovableClock): string {
  return devPage(
    'Clock',
    `<article><h2>${clock.now().toUTCString()}</h2>
<p>The server's clock moves only forward. To start again, drop the development database.</p>
<form method="post">
<button name="minutes" value="15">15 minutes later</button>
<button name="days" value="1">A day later</button>
<button name="days" value="7">A week later</button>
</form></article>`
  );
}
