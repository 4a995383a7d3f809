import { DAYS_BEFORE_PURGE } from '@mendalong/shared/contracts/deletion';
import { NestFactory } from '@nestjs/core';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { AccessModule } from '#access/access.module';
import { readConfig } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import { RelayedRequestsService } from '#features/privacy/deletion/relayedRequests.service';
import { PrivacyModule } from '#features/privacy/privacy.module';
import { Logger } from '#services/logger';
import { prepareRealParts } from '#startup/realParts';
import { runProgram } from '#startup/runProgram';
import { CoreModule } from './core.module';

const USAGE = `Asks for the deletion of an account, for someone who no longer has the app.

  npm run request-deletion -- --address ada@example.org --provider "Alder Clinic"`;

const optionsSchema = z.strictObject({ address: z.string().trim(), provider: z.string().trim() });

await runProgram(async () => {
  const { values } = parseArgs({
    options: { address: { type: 'string' }, provider: { type: 'string' } },
    strict: false,
  });
  const { data: options } = optionsSchema.safeParse(values);
  if (!options) throw new SetupProblem(USAGE);

  const parts = await prepareRealParts(readConfig(process.env), new Logger('error'));
  const app = await NestFactory.createApplicationContext(
    { module: PrivacyModule, imports: [CoreModule.with(parts), AccessModule] },
    { logger: false, abortOnError: false }
  );
  try {
    await app.get(RelayedRequestsService).request(options.address, options.provider);
  } finally {
    await app.close();
  }
  console.log(`The account is closed, and will be erased in ${DAYS_BEFORE_PURGE} days.`);
  console.log('An administrator can cancel this. If its owner could sign in, they get a link too.');
});
