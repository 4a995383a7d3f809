import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { portOf } from '#dev/ports';
import { AddressRefused } from './senders';
import { SmtpMailSender } from './smtpMailSender';

async function failureWhen(step, responseCode, words) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    [step]: (_address, _session, done) => done(Object.assign(new Error(words), { responseCode })),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());

  const smtpUrl = `smtp://127.0.0.1:${portOf(smtp.server)}`;
  const mail = { to: 'ada@example.test', fromName: 'Alder', subject: 'Hello', text: 'Hello' };
  return new SmtpMailSender({ smtpUrl, mailFrom: 'care@example.test' })
    .send(mail)
    .catch((error) => error);
}

it.each([
  [550, '5.1.1 User unknown'],
  [556, '5.1.10 The domain takes no mail'],
  [552, '5.2.2 Mailbox full'],
])('blames the address when the recipient gets %i %s', async (code, words) => {
  expect(await failureWhen('onRcptTo', code, words)).toBeInstanceOf(AddressRefused);
});

it.each([
  ['onRcptTo', 554, '5.7.1 Relay access denied'],
  ['onRcptTo', 550, '5.1.8 Sender address rejected'],
  ['onRcptTo', 550, 'Relay not permitted'],
  ['onMailFrom', 550, '5.1.1 Sender unknown'],
])('does not blame the address when %s gives %i %s', async (step, code, words) => {
  expect(await failureWhen(step, code, words)).toMatchObject({ code: 'EENVELOPE' });
});
