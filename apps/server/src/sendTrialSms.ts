import { normalisePhone } from '@mendalong/shared/rules/phoneNumbers';
import { readConfig } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import { GatewaySmsSender } from '#services/gatewaySmsSender';
import { runProgram } from '#startup/runProgram';

// Longer than one segment and with accents, because those are what a gateway's settings spoil.
const TRIAL_TEXT =
  'Mendalong: This is a trial message. It should arrive in one piece, with its accents, and end with a question. Este es un mensaje de prueba: á é í ó ú ñ. ¿Llegó entero?';

await runProgram(async () => {
  const phone = normalisePhone(process.argv.slice(2).join(' '), '');
  if (!phone) {
    throw new SetupProblem(
      'Give a phone number with its calling code: npm run send-trial-sms -- +12025550142'
    );
  }
  const { smsGateway } = readConfig(process.env);
  if (!smsGateway) throw new SetupProblem('There is no SMS gateway. Set SMS_GATEWAY_URL.');

  await new GatewaySmsSender(smsGateway).send(phone, TRIAL_TEXT).catch((error: unknown) => {
    throw SetupProblem.causedBy(error, 'The message was not sent. Check the SMS_GATEWAY settings.');
  });
  console.log(`The gateway took the message. Check that the phone shows all of it:\n${TRIAL_TEXT}`);
});
