import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { previewFile } from '#dev/testing/rosters';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const enrolAgain = async () =>
  nurse.post('/enrolments', await clinic.enrolRequest({ email: patient.email, stageDay: -9 }));

describe('a death', () => {
  it('ends the person’s other running episode', async () => {
    const { body: other } = await enrolAgain();

    await nurse.discharge(patient, 'died');

    expect(await nurse.detailOf(other)).toMatchObject({
      status: 'discharged',
      dischargeReason: 'died',
    });
  });

  it('ends it too when it is recorded on an episode that had ended', async () => {
    await nurse.discharge(patient, 'completed');
    const { body: other } = await enrolAgain();

    await nurse.correctReason(patient, 'died');

    expect((await nurse.detailOf(other)).status).toBe('discharged');
  });

  it('waits for a high alert in another episode to be resolved', async () => {
    const { body: other } = await enrolAgain();
    await patient.answer('Pain check', pain(9));

    const reply = await nurse.discharge(other, 'died');

    expect(reply.body.code).toBe('high_alert_unresolved');
    expect((await nurse.detailOf(other)).status).toBe('invited');
  });

  it('is warned of a high alert in another episode beforehand', async () => {
    const { body: other } = await enrolAgain();

    await patient.answer('Pain check', pain(9));

    expect((await nurse.detailOf(other)).hasUnresolvedHigh).toBe(true);
  });

  it('refuses another enrolment, and names the person', async () => {
    await nurse.discharge(patient, 'died');

    const { body } = await enrolAgain();

    expect(body.code).toBe('patient_died');
    expect(body.reason).toContain('Margaret Okafor');
  });

  it('refuses the person’s row of a roster too', async () => {
    await nurse.discharge(patient, 'died');
    const file = `Name,DOB,Email,Start date\nMargaret Okafor,1952-04-17,${patient.email},2027-03-10`;

    const { rows } = await previewFile(clinic, file);

    expect(JSON.stringify(rows)).toContain('Margaret Okafor is recorded as having died');
  });
});

describe('an entry from before a death that syncs after it', () => {
  beforeEach(async () => {
    const unsent = await patient.responseRecord(await patient.assessment('Pain check'), pain(9));
    await nurse.discharge(patient, 'died');
    await patient.sync(unsent);
  });

  it('is kept with its alert', async () => {
    expect(await nurse.alertsOf(patient)).toMatchObject([{ state: 'open' }]);
  });

  it('is pushed to the nurse, since the death may be a mistake', async () => {
    await server.advance({ seconds: 1 });

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('gives the family no advice', async () => {
    expect(await patient.today()).toMatchObject({ isQuiet: true, advice: [] });
  });
});

describe('a death that is taken back', () => {
  it('leaves the other episodes too', async () => {
    const { body: other } = await enrolAgain();
    await nurse.discharge(patient, 'died');

    await nurse.correctReason(patient, 'withdrew');

    expect(await nurse.detailOf(other)).toMatchObject({ hasDied: false, dischargeReason: null });
  });

  it('is followed by the discharge notice that was held back', async () => {
    await nurse.discharge(patient, 'died');

    await nurse.correctReason(patient, 'withdrew');

    expect((await server.messagesTo(patient.email)).at(-1).body).toContain('nobody is monitoring');
  });
});
