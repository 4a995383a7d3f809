import { describe, expect, it } from 'vitest';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWardOfTwo, silenceDuringSync, wardWithStuckPatient } from '#dev/testing/stuckPatient';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

describe('Alert delivery while a silenced server has a patient locked', () => {
  async function wardWithEarlierAlert() {
    const ward = await openWardOfTwo(server);
    await ward.stuck.answer('Pain check', pain(8));
    return { ...ward, admin: await ward.clinic.addStaff({ role: 'admin' }) };
  }

  it('pushes another patient’s alert to the same nurse', async () => {
    const { nurse, other } = await wardWithStuckPatient(server);

    await other.answer('Pain check', pain(9));

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('e-mails the nurse about that patient’s earlier alert', async () => {
    const ward = await wardWithEarlierAlert();
    await silenceDuringSync(server, ward);

    await server.advance({ minutes: 1 });

    expect(await server.messagesTo(ward.nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('escalates that patient’s earlier alert', async () => {
    const ward = await wardWithEarlierAlert();
    await silenceDuringSync(server, ward);

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(ward.admin.id)).toHaveLength(1);
  });

  it('passes that patient’s earlier alert on when the nurse goes away', async () => {
    const ward = await wardWithEarlierAlert();
    await silenceDuringSync(server, ward);

    await ward.nurse.put('/availability', { isAway: true, coverId: null });

    expect(await server.messagesTo(ward.admin.id)).toHaveLength(1);
  });

  it('escalates another patient’s alert past one that the server was reopening', async () => {
    const ward = await wardWithEarlierAlert();
    const [earlier] = await ward.nurse.alertsOf(ward.stuck);
    await ward.nurse.acknowledge(ward.stuck, earlier);
    await ward.other.answer('Pain check', pain(9));
    await silenceDuringSync(server, ward);

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(ward.admin.id)).toHaveLength(1);
  });

  it('escalates another patient’s alert past a record that was being purged', async () => {
    const { admin, stuck, other } = await wardWithEarlierAlert();
    await other.answer('Pain check', pain(9));
    await server.messages();
    // Unlike a sync's lock, a deletion's also blocks every new row that refers to the patient.
    await Roadblock.raise(
      server.running.databaseUrl,
      `set local mendalong.purging = 'on'; delete from enrolments where id = '${stuck.enrolmentId}'`
    );

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toHaveLength(1);
  });
});
