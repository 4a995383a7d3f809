import { APP_VERSION_HEADER, OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  await clinic.nurse.noteContact(patient, { followUp: 'in_two_hours' });
});

const comeDue = () => server.advance({ minutes: 121 });
const dueFor = (staff) => staff.dashboard({ scope: 'mine', tile: 'followUps' });

describe('Contact note: a follow-up', () => {
  it('is not under the tile before its time', async () => {
    await server.advance({ minutes: 118 });

    expect(await dueFor(clinic.nurse)).toEqual([]);
  });

  it('puts the patient under the tile, and marks their row, once it is due', async () => {
    await clinic.patient();

    await comeDue();

    expect(await dueFor(clinic.nurse)).toMatchObject([
      { enrolmentId: patient.enrolmentId, hasFollowUpDue: true },
    ]);
  });

  it('counts a patient once, however many are due', async () => {
    await clinic.nurse.noteContact(patient, { followUp: 'in_two_hours' });
    await comeDue();

    const { body } = await clinic.nurse
      .withHeaders({ [APP_VERSION_HEADER]: OLDEST_APP_VERSION })
      .get('/dashboard/tiles');

    expect(body.followUps).toBe(1);
  });

  it('has no count for the first app, which would refuse the reply', async () => {
    const { body } = await clinic.nurse.get('/dashboard/tiles');

    expect(body).not.toHaveProperty('followUps');
  });

  it('leaves the tile once it is done', async () => {
    await comeDue();
    const [note] = await clinic.nurse.contactNotesOf(patient);

    await clinic.nurse.markFollowedUp(patient, note);

    expect(await dueFor(clinic.nurse)).toEqual([]);
  });

  it('stays under the tile after discharge', async () => {
    await clinic.nurse.discharge(patient);

    await comeDue();

    expect(await dueFor(clinic.nurse)).toMatchObject([{ status: 'discharged' }]);
  });

  it('goes to the colleague who is on duty, and to no other', async () => {
    const cover = await clinic.addStaff({});
    const other = await clinic.addStaff({});
    await clinic.nurse.put('/availability', { isAway: true, coverId: cover.id });

    await comeDue();

    expect([(await dueFor(cover)).length, (await dueFor(other)).length]).toEqual([1, 0]);
  });

  it('is announced when it comes due, and a later one is not', async () => {
    await clinic.nurse.noteContact(patient, { followUp: 'tomorrow_morning' });

    await comeDue();

    expect(
      await server.sql('select is_follow_up_announced as told from contact_notes order by sequence')
    ).toEqual([{ told: true }, { told: false }]);
  });
});
