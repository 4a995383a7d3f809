import { isUnusualEmergencyNumber } from '@mendalong/shared/rules/phoneNumbers';
import { NestFactory } from '@nestjs/core';
import { readConfig } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import { InvalidInput } from '#errors/refusal';
import { NewProviderModule } from '#features/clinic/newProvider/newProvider.module';
import { NewProviderService } from '#features/clinic/newProvider/newProvider.service';
import {
  optionsProblem,
  readCommandOptions,
  USAGE,
} from '#features/clinic/newProvider/commandOptions';
import { Logger } from '#services/logger';
import { SmtpMailSender } from '#services/smtpMailSender';
import { prepareRealParts } from '#startup/realParts';
import { runProgram } from '#startup/runProgram';
import { CoreModule } from './core.module';

await runProgram(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);

  const options = readCommandOptions(args);
  const config = readConfig(process.env);
  await new SmtpMailSender(config).verify().catch((error: unknown) => {
    throw SetupProblem.causedBy(error, 'Mail cannot be sent over TLS. Check SMTP_URL.');
  });

  const parts = await prepareRealParts(config, new Logger('silent'));
  const app = await NestFactory.createApplicationContext(
    { module: NewProviderModule, imports: [CoreModule.with(parts)] },
    { logger: false, abortOnError: false }
  );
  try {
    await app.get(NewProviderService).createProvider(options);
  } catch (error) {
    throw error instanceof InvalidInput ? optionsProblem(error) : error;
  } finally {
    await app.close();
  }

  console.log(`Created ${options.name}, and sent ${options.email} an invite that lasts 7 days.`);
  console.log('Its terms are a model-written sample. Replace them before enrolling a patient.');
  if (isUnusualEmergencyNumber(options.emergencyPhone)) {
    console.log(
      `Is ${options.emergencyPhone} the emergency number? If not, run the command again.`
    );
  }
});
