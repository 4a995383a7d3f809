import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { checkAtPoints, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingStronger, pain } from '#dev/testing/testPathway';

const server = serverForTests();

/** They start on 1 March, and it is now 2 March, when the first window opens. */
async function atFirstPoint(alertRules) {
  const clinic = await openClinic(server, {
    pathway: { ...pathwayAsking(checkAtPoints, alertRules), taskTemplates: [] },
  });
  const patient = await clinic.patient();
  await clinic.daysLater(1);
  return { clinic, patient };
}

const pointsOn = ({ assessments }) => assessments.map(({ timePoint }) => timePoint.name);
const askedOf = async (patient) => pointsOn(await patient.today());
const storedDates = async () =>
  (await server.sql('select due_date as date from assessment_responses')).map(({ date }) => date);

describe('a time point', () => {
  it('is asked from its opening day to its closing day, and on no other', async () => {
    const clinic = await openClinic(server, { pathway: pathwayAsking(checkAtPoints) });
    const patient = await clinic.patient();

    const days = [await patient.today(), ...(await patient.plan()).days];

    expect(days.map((day) => pointsOn(day).join())).toEqual([
      '',
      'First days',
      'First days',
      '',
      '',
      '1 week',
      '1 week',
      '1 week',
    ]);
  });

  it('comes with its last day', async () => {
    const { patient } = await atFirstPoint();

    expect((await patient.assessment('Pain check')).timePoint.closesOn).toBe('2027-03-03');
  });

  it('is listed with its dates until it opens', async () => {
    const { patient } = await atFirstPoint();

    expect((await patient.plan()).timePoints).toMatchObject([
      { title: 'Pain check', name: '1 week', opensOn: '2027-03-06', closesOn: '2027-03-08' },
    ]);
  });

  it('is not asked again once answered, but the next one is', async () => {
    const { patient } = await atFirstPoint();

    await patient.answer('Pain check', pain(2));

    expect((await patient.plan()).days.flatMap(pointsOn)).toEqual(['1 week', '1 week', '1 week']);
  });
});

describe('an answer', () => {
  it('made in the last minute of a window, with no signal, is filed in that window', async () => {
    const { patient } = await atFirstPoint();
    await server.travelTo('2027-03-03T23:59:00-05:00');
    const record = await patient.answerRecord('Pain check', pain(2));
    await server.advance({ days: 3 });

    await patient.sync(record);

    expect(await storedDates()).toEqual(['2027-03-03']);
  });

  it('that arrives during the next window leaves that one to be answered', async () => {
    const { clinic, patient } = await atFirstPoint();
    const record = await patient.answerRecord('Pain check', pain(2));
    await clinic.daysLater(4);

    await patient.sync(record);

    expect(await askedOf(patient)).toEqual(['1 week']);
  });
});

describe('an answer finished a minute after its window closed', () => {
  async function answerLate() {
    const { clinic, patient } = await atFirstPoint();
    const opened = await patient.assessment('Pain check');
    await server.travelTo('2027-03-04T00:01:00-05:00');
    await patient.sync(await patient.responseRecord(opened, pain(9)));
    return { clinic, patient };
  }

  it('is filed outside every window', async () => {
    await answerLate();

    expect(await storedDates()).toEqual(['2027-03-04']);
  });

  it('raises its alert', async () => {
    const { clinic, patient } = await answerLate();
    await clinic.signNurseIn();

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('does not stand in for the next point', async () => {
    const { clinic, patient } = await answerLate();

    await clinic.daysLater(2);

    expect(await askedOf(patient)).toEqual(['1 week']);
  });
});

describe('a change of plan', () => {
  it('asks an answered point again when a new start date moves its window off the answer', async () => {
    const { clinic, patient } = await atFirstPoint();
    await patient.answer('Pain check', pain(2));

    await clinic.nurse.changeStartDate(patient, '2027-03-03');
    await clinic.daysLater(2);

    expect(await askedOf(patient)).toEqual(['First days']);
  });

  it('does not ask again when the moved window still holds the answer', async () => {
    const { clinic, patient } = await atFirstPoint();
    await patient.answer('Pain check', pain(2));

    await clinic.nurse.changeStartDate(patient, '2027-02-28');

    expect(await askedOf(patient)).toEqual([]);
  });

  it('shifts no window when the stage is moved', async () => {
    const { clinic, patient } = await atFirstPoint();

    await clinic.nurse.moveStage(patient, gettingStronger.id);

    expect((await patient.assessment('Pain check')).timePoint).toEqual({
      name: 'First days',
      closesOn: '2027-03-03',
    });
  });

  it('hides an open point during a pause', async () => {
    const { clinic, patient } = await atFirstPoint();

    await clinic.nurse.pause(patient);

    expect(await askedOf(patient)).toEqual([]);
  });

  it('does not extend a window by a pause', async () => {
    const { clinic, patient } = await atFirstPoint();
    await clinic.nurse.pause(patient);
    await clinic.daysLater(2);

    await clinic.nurse.resume(patient);

    expect(await askedOf(patient)).toEqual([]);
  });
});

describe('a rule about 3 days unanswered', () => {
  const threeDays = {
    id: randomUUID(),
    watch: { kind: 'unanswered', assessmentId: checkAtPoints.id },
    operator: 'gte',
    threshold: 3,
    severity: 'medium',
    advice: '',
  };

  it('does not count the days between two windows', async () => {
    const { clinic, patient } = await atFirstPoint([threeDays]);

    await clinic.daysLater(4);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('adds the first day of a window to the two days of a missed one', async () => {
    const { clinic, patient } = await atFirstPoint([threeDays]);

    await clinic.daysLater(5);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('counts only the second window when the first was answered', async () => {
    const { clinic, patient } = await atFirstPoint([threeDays]);
    await patient.answer('Pain check', pain(2));

    await clinic.daysLater(10);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });
});
