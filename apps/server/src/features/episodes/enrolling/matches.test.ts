import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const matchesFor = async (clinic, options) =>
  bodyOf(clinic.nurse.post('/enrolments/matches', await clinic.enrolRequest(options)));

describe('someone at a new address', () => {
  it.each([
    ['Margaret Okafor', 'MARGARET  OKAFOR'],
    ['Margaret Okafor', 'Okafor, Margaret'],
    ['Margaret Okafor', 'Mrs Margaret A. Okafor'],
    ['Margaret Okafor', 'Margret Okafo'],
    ['José de la Cruz', 'Jose Delacruz'],
    ['Mary-Jane O’Neil', 'Mary Jane O Neil'],
    ['王芳', '王芳'],
  ])('matches %s, born on the same day, when typed as %s', async (stored, typed) => {
    const clinic = await openClinic(server);
    const { enrolmentId } = await clinic.invite({ name: stored });

    expect(await matchesFor(clinic, { name: typed })).toMatchObject({
      isReturning: false,
      episodes: [{ enrolmentId, name: stored, pathwayName: 'Knee replacement' }],
    });
  });

  it.each([{ name: 'Ben Ito' }, { dateOfBirth: '1979-04-17' }])(
    'matches nobody with %o',
    async (difference) => {
      const clinic = await openClinic(server);
      await clinic.invite();

      expect((await matchesFor(clinic, difference)).episodes).toEqual([]);
    }
  );

  it('matches a discharged patient', async () => {
    const clinic = await openClinic(server);
    await clinic.nurse.discharge(await clinic.patient());

    expect((await matchesFor(clinic, {})).episodes).toHaveLength(1);
  });

  it('never matches another provider’s patient', async () => {
    const elsewhere = await openClinic(server);
    await elsewhere.invite();

    expect((await matchesFor(await openClinic(server), {})).episodes).toEqual([]);
  });
});

describe('a returning patient', () => {
  it('matches their current episode on the same pathway', async () => {
    const clinic = await openClinic(server);
    const { email, enrolmentId } = await clinic.patient();

    expect(await matchesFor(clinic, { email, stageDay: -5 })).toMatchObject({
      isReturning: true,
      episodes: [{ enrolmentId }],
    });
  });

  it('matches no episode that is over', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await clinic.nurse.discharge(patient);

    expect(await matchesFor(clinic, { email: patient.email })).toEqual({
      isReturning: true,
      episodes: [],
    });
  });
});

it('logs that a matching patient was shown', async () => {
  const clinic = await openClinic(server);
  const { enrolmentId } = await clinic.invite();

  await matchesFor(clinic, {});

  expect(
    await server.sql(`select actor_id, enrolment_id from audit_log where subject = 'worklist'`)
  ).toEqual([{ actor_id: clinic.nurse.id, enrolment_id: enrolmentId }]);
});
