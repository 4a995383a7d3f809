import { describe, expect, it } from 'vitest';
import { signIn } from '#dev/people/client';
import { Member } from '#dev/people/member';
import { measurementRecords } from '#dev/people/readings';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

/** `unsent` is a high pain score that was entered offline before the discharge. */
async function dischargedPatient() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const unsent = await patient.responseRecord(await patient.assessment('Pain check'), pain(9));
  await clinic.nurse.discharge(patient);
  return { clinic, patient, unsent };
}

describe('discharge', () => {
  it('is refused while a high alert is only acknowledged', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(9));
    await clinic.nurse.acknowledge(patient, (await clinic.nurse.alertsOf(patient))[0]);

    expect((await clinic.nurse.discharge(patient)).body.code).toBe('high_alert_unresolved');
  });

  it('stops today’s tasks and assessments', async () => {
    const { patient } = await dischargedPatient();

    expect(await patient.today()).toMatchObject({ tasks: [], assessments: [] });
  });

  it('leaves nothing to be missed on later days', async () => {
    const { clinic, patient } = await dischargedPatient();

    await clinic.daysLater(2);

    expect(await clinic.nurse.tasksOf(patient)).toEqual([]);
  });

  it('ends the invite of a patient who never joined', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.invite();

    await clinic.nurse.discharge(invitation);

    const reply = await server.visitor.tryRedeem(invitation);
    expect(reply.body.reason).toContain('Ask your care team for a new invite.');
  });

  it('ends a carer’s unused invite', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const invitation = await clinic.carerInvite(patient);

    await clinic.nurse.discharge(patient);

    expect((await server.visitor.tryRedeem(invitation)).body.code).toBe('invite_ended');
  });

  it('tells the patient that nobody is monitoring any more', async () => {
    const { patient } = await dischargedPatient();

    expect((await server.messagesTo(patient.email)).at(-1).body).toContain(
      'nobody is monitoring it any more'
    );
  });

  it('cannot be repeated, which would put the archiving off', async () => {
    const { clinic, patient } = await dischargedPatient();

    expect((await clinic.nurse.discharge(patient)).body.code).toBe('already_discharged');
  });
});

describe('after a discharge', () => {
  it('an entry made before it still syncs and alerts the nurse', async () => {
    const { clinic, patient, unsent } = await dischargedPatient();

    await patient.sync(unsent);

    expect(await server.messagesTo(clinic.nurse.id)).toMatchObject([{ channel: 'push' }]);
  });

  it('a new entry is refused', async () => {
    const { patient, unsent } = await dischargedPatient();
    await server.advance({ minutes: 1 });

    const results = await patient.sync({ ...unsent, ...(await patient.newChange()) });

    expect(results).toMatchObject([{ status: 'refused', code: 'episode_ended' }]);
  });

  it.each([
    ['health_store', 'saved'],
    ['device', 'saved'],
    ['manual', 'refused'],
  ])('a new %s record of a reading from before it is %s', async (source, status) => {
    const { patient } = await dischargedPatient();
    await server.advance({ minutes: 1 });
    const pulse = { type: 'heart_rate', value: 70, start: '2027-03-01T14:00:00Z', source };

    const results = await patient.sync(...(await measurementRecords(patient, [pulse])));

    expect(results).toMatchObject([{ status }]);
  });

  it('the plan cannot be changed', async () => {
    const { clinic, patient } = await dischargedPatient();

    expect((await clinic.nurse.changeStartDate(patient, '2027-04-01')).status).toBe(409);
  });

  it.each([
    [89, 200],
    [90, 404],
  ])('the patient’s Today, %i days on, answers %i', async (days, status) => {
    const { patient } = await dischargedPatient();
    const { enrolmentId } = patient;

    await server.advance({ days });

    const member = new Member(
      server.url,
      await signIn(server.url, patient.email, PASSWORD),
      enrolmentId
    );
    expect((await member.get('/today', { enrolmentId })).status).toBe(status);
  });

  it('staff can still read the archive', async () => {
    const { clinic, patient } = await dischargedPatient();

    await clinic.daysLater(91);

    expect(await clinic.nurse.detailOf(patient)).toMatchObject({
      dischargedOn: '2027-03-01',
      stageDay: 1,
    });
  });
});

describe('on the dashboard, a discharged patient', () => {
  it('leaves the list', async () => {
    const { clinic } = await dischargedPatient();

    expect(await clinic.nurse.dashboard()).toEqual([]);
  });

  it('is back while an alert is unresolved', async () => {
    const { clinic, patient, unsent } = await dischargedPatient();

    await patient.sync(unsent);

    expect(await clinic.nurse.dashboard({ scope: 'mine' })).toMatchObject([
      { status: 'discharged', hasUnacknowledgedHigh: true },
    ]);
  });

  it.each([{ scope: 'discharged' }, { search: 'okafor' }])('is found by %o', async (filter) => {
    const { clinic } = await dischargedPatient();

    expect(await clinic.nurse.dashboard(filter)).toMatchObject([{ dischargedOn: '2027-03-01' }]);
  });
});
