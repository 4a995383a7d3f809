import { describe, expect, it } from 'vitest';
import { takeDatabaseDown } from '#dev/databases';
import { inviteCodeIn, redeem } from '#dev/people/invitee';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

describe('Server killed or cut off: when a database connection drops', () => {
  async function dropDuringSync() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const answer = await patient.responseRecord(await patient.assessment('Pain check'), pain(9));
    const roadblock = await Roadblock.raise(
      server.running.databaseUrl,
      'lock alert_breaches in share mode'
    );
    const reply = patient.post('/sync', { sentAt: answer.changedAt, records: [answer] });
    await roadblock.dropWaitingConnection();
    await roadblock.lift();
    return { clinic, patient, answer, reply: await reply };
  }

  it('the sync that was using it is told to try again, and nothing is refused', async () => {
    const { reply } = await dropDuringSync();

    expect(reply.status).toBe(503);
  });

  it('that sync counts once when it is sent again', async () => {
    const { clinic, patient, answer } = await dropDuringSync();

    await patient.sync(answer);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 9 }] }]);
  });

  it('along with all the others, a nurse who stayed connected gets the next high alert', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const phone = await LiveClient.connect(clinic.nurse);
    const bringBack = await takeDatabaseDown(server.running.databaseUrl);
    await bringBack();

    await patient.answer('Pain check', pain(9));

    expect(await phone.firstPush()).toMatchObject({ title: 'High alert' });
  });
});

describe('Server killed or cut off: when SMTP is down and comes back', () => {
  async function bringMailBack() {
    await server.setChannelsDown([]);
    await server.advance({ minutes: 1 });
  }

  it('an invite arrives, with a code that works', async () => {
    const clinic = await openClinic(server);
    const request = await clinic.enrolRequest();
    await server.setChannelsDown(['email']);
    const { enrolmentId } = (await clinic.nurse.post('/enrolments', request)).body;

    await bringMailBack();

    const code = inviteCodeIn(await server.messages(), request.email);
    await redeem(server.url, {
      enrolmentId,
      code,
      dateOfBirth: request.dateOfBirth,
      password: PASSWORD,
    });
    expect(await clinic.nurse.detailOf({ enrolmentId })).toMatchObject({ status: 'active' });
  });

  it('a high alert’s e-mail arrives once', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await server.setChannelsDown(['email']);
    await patient.answer('Pain check', pain(9));
    await server.advance({ minutes: 5 });

    await bringMailBack();

    expect(await server.messagesTo(clinic.nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('after a whole weekend, the patient is still told of a postponed operation', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await server.setChannelsDown(['email']);
    await clinic.nurse.changeStartDate(patient, '2027-03-15');
    for (let hours = 0; hours < 64; hours += 4) await server.advance({ minutes: 4 * 60 });

    await server.setChannelsDown([]);
    await server.advance({ minutes: 7 * 60 });

    expect((await server.messagesTo(patient.email)).at(-1)).toMatchObject({
      title: 'The plan in Mendalong has changed',
    });
  });
});
