import { isUnusualEmergencyNumber } from '@mendalong/shared/rules/phoneNumbers';
import { NestFactory } from '@nestjs/core';
import { readConfig } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import { InvalidInput } from '#errors/refusal';
import { FoundingModule } from '#features/clinic/newProvider/founding.module';
import { FoundingService } from '#features/clinic/newProvider/founding.service';
import { optionsProblem, readFounding, USAGE } from '#features/clinic/newProvider/foundingOptions';
import { Logger } from '#services/logger';
import { SmtpMailSender } from '#services/smtpMailSender';
import { prepareRealParts } from '#startup/realParts';
import { runProgram } from '#startup/runProgram';
import { CoreModule } from './core.module';

await runProgram(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);

  const founding = readFounding(args);
  const config = readConfig(process.env);
  await new SmtpMailSender(config).verify().catch((error: unknown) => {
    throw SetupProblem.causedBy(error, 'Mail cannot be sent over TLS. Check SMTP_URL.');
  });

  const parts = await prepareRealParts(config, new Logger('silent'));
  const app = await NestFactory.createApplicationContext(
    { module: FoundingModule, imports: [CoreModule.with(parts)] },
    { logger: false, abortOnError: false }
  );
  try {
    await app.get(FoundingService).createProvider(founding);
  } catch (error) {
    throw error instanceof InvalidInput ? optionsProblem(error) : error;
  } finally {
    await app.close();
  }

  console.log(`Created ${founding.name}, and sent ${founding.email} an invite that lasts 7 days.`);
  console.log('Its terms are a model-written sample. Replace them before enrolling a patient.');
  if (isUnusualEmergencyNumber(founding.emergencyPhone)) {
    console.log(
      `Is ${founding.emergencyPhone} the emergency number? If not, run the command again.`
    );
  }
});
