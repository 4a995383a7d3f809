import { describe, expect, it } from 'vitest';
import { hangChannel } from '#dev/testing/hangChannel';
import { serverForTests } from '#dev/testing/serverForTests';
import { titlesOf } from '#dev/testing/titles';
import { openHighAlerts, openWard } from '#dev/testing/ward';
import { sendCodeJob } from '#features/accounts/signIn/codes.jobs';
import { JobsRepository } from '#jobs/jobs.repository';

const server = serverForTests();

const PLAN_CHANGED = 'The plan in Mendalong has changed';

function queueCodes(user, channel, total) {
  const orders = Array(total).fill({ userId: user.id, channel, purpose: 'password_reset' });
  return server.running.database.transaction(async (tx) => {
    for (const order of orders) await new JobsRepository().add(tx, sendCodeJob, order);
  });
}

async function jam(channel, user) {
  const taken = hangChannel(server.running.inbox, channel);
  await queueCodes(user, channel, 30);
  await expect.poll(() => taken, { timeout: 15_000 }).not.toEqual([]);
  return taken;
}

/** Unlike `server.messagesTo`, this does not wait for the jobs that hang. */
function expectTitlesAt(address) {
  const titles = () => titlesOf(server.running.inbox.messages.filter(({ to }) => to === address));
  return expect.poll(titles, { timeout: 15_000 });
}

describe('While the SMS gateway hangs', () => {
  it('a reset code is e-mailed, although more texts wait than there are workers', async () => {
    const { nurse } = await openWard(server, '+12025550142');
    await jam('sms', nurse);

    await queueCodes(nurse, 'email', 1);

    await expectTitlesAt(nurse.email).toHaveLength(1);
  });

  it.each([
    ['a proven', 'sms'],
    ['an unproven', 'email'],
  ])('a change of plan is e-mailed to a patient with %s number', async (_kind, channel) => {
    const { clinic, nurse } = await openWard(server, '+12025550142');
    const patient = await clinic.patient({ channel, phone: '+12025550143' });
    await jam('sms', nurse);

    await nurse.changeStartDate(patient, '2027-03-15');

    await expectTitlesAt(patient.email).toContain(PLAN_CHANGED);
  });

  it('a job that needs no sender runs', async () => {
    const { nurse, patient } = await openWard(server, '+12025550142');
    await jam('sms', nurse);

    await nurse.changeStartDate(patient, '2027-03-15');

    await expectTitlesAt(patient.id).toEqual([PLAN_CHANGED]);
  });
});

describe('While the mail server hangs', () => {
  it('a code is texted', async () => {
    const { nurse } = await openWard(server, '+12025550142');
    await jam('email', nurse);

    await queueCodes(nurse, 'sms', 1);

    await expectTitlesAt(nurse.phone).toHaveLength(1);
  });

  it('a change of plan is texted, although its copy by e-mail waits', async () => {
    const { clinic, nurse } = await openWard(server);
    const patient = await clinic.patient({ phone: '+12025550143' });
    await jam('email', nurse);

    await nurse.changeStartDate(patient, '2027-03-15');

    await expectTitlesAt(patient.phone).toHaveLength(1);
  });
});

describe.each([
  ['sms', 'email'],
  ['email', 'phone'],
])('While an alert’s %s hangs', (channel, otherAddress) => {
  async function hangAlert() {
    const ward = await openWard(server, '+12025550142');
    await ward.reportPain();
    await server.messages();
    const taken = hangChannel(server.running.inbox, channel);
    await server.setClock(server.running.clock.after(45_000).toISOString());
    await expect.poll(() => taken, { timeout: 15_000 }).toHaveLength(1);
    return ward;
  }

  it('its other message goes', async () => {
    const { nurse } = await hangAlert();

    await expectTitlesAt(nurse[otherAddress]).toHaveLength(1);
  });

  it('further alerts are pushed', async () => {
    const { nurse, patient } = await hangAlert();

    await openHighAlerts(server.running, patient, 10);

    await expectTitlesAt(nurse.id).toHaveLength(11);
  });
});

it('An alert’s e-mail goes ahead of those that wait for a slow mail server', async () => {
  const { nurse, patient, reportPain } = await openWard(server);
  await reportPain();
  const taken = await jam('email', patient);

  await server.setClock(server.running.clock.after(45_000).toISOString());

  await expect.poll(() => taken.map(({ to }) => to), { timeout: 15_000 }).toContain(nurse.email);
});
