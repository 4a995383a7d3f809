import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { sendMark } from '#dev/people/reading';
import { resultsFile, resultsOf, setMeaningfulChange } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { pumps } from '#dev/testing/publishing';
import { checkAtPoints, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const [firstDays, woundCare] = testPathway.contentItems;

/**
 * Four patients, who all started on 28 February. It is now their day 6.
 *
 *        Joined  Tasks done  Understood  Pain    High alert        Ending
 * Ada    yes     2 of 5      2 of 2      9 to 3  seen in 10 min    readmitted, and still in care
 * Ben    yes     1 of 4      0 of 2      8 to 7  seen in 40 min
 * Cleo   yes     1 of 1      1 of 1      2                         withdrew on day 2
 * Dan    no
 */
async function smallCohort() {
  const pathway = { ...pathwayAsking(checkAtPoints), taskTemplates: [pumps] };
  const clinic = await openClinic(server, { pathway });
  const ada = await clinic.patient({ name: 'Ada', stageDay: 2 });
  const ben = await clinic.patient({ name: 'Ben', stageDay: 2 });
  const cleo = await clinic.patient({ name: 'Cleo', stageDay: 2 });
  await clinic.invite({ name: 'Dan', stageDay: 2 });

  for (const patient of [ada, ben, cleo]) await patient.complete('Ankle pumps');
  for (const patient of [ada, cleo]) await sendMark(patient, firstDays, 'understood');
  await cleo.answer('Pain check', pain(2));
  await clinic.nurse.discharge(cleo, 'withdrew');
  await ada.answer('Pain check', pain(9));
  await ben.answer('Pain check', pain(8));
  await server.advance({ minutes: 10 });
  await clinic.nurse.acknowledge(ada, (await clinic.nurse.alertsOf(ada))[0]);
  await server.advance({ minutes: 30 });
  await clinic.nurse.resolve(ben, (await clinic.nurse.alertsOf(ben))[0]);

  await clinic.daysLater(4);
  await ada.complete('Ankle pumps');
  await sendMark(ada, woundCare, 'understood');
  await ada.answer('Pain check', pain(3));
  await ben.answer('Pain check', pain(7));
  await clinic.nurse.recordReadmission(ada, '2027-03-03');

  const admin = await clinic.addStaff({ role: 'admin' });
  const meaningful = { assessmentId: checkAtPoints.id, scaleId: null, change: -2 };
  await setMeaningfulChange(admin, clinic.pathwayId, meaningful);
  return { clinic, admin };
}

const figuresAt = (clinic, span) => resultsOf(clinic.nurse, clinic.pathwayId, span);
const linesOf = (file) => file.slice(1).replaceAll('"', '').split('\r\n');
const near = (minutes) => expect.closeTo(minutes, 0);

describe('Programme results for a small cohort', () => {
  it('give each figure with its denominator', async () => {
    const { clinic } = await smallCohort();

    expect(await figuresAt(clinic)).toMatchObject({
      joined: { count: 3, of: 4 },
      adherencePct: { value: (40 + 25 + 100) / 3, of: 3 },
      understood: { count: 3, of: 5 },
      readmitted: { count: 1, of: 4 },
      discharged: { count: 1, of: 4 },
      dischargeReasons: { completed: 0, readmitted: 0, transferred: 0, withdrew: 1, died: 0 },
      questionnaires: [
        {
          timePoints: [{ answered: { count: 3, of: 3 } }, { answered: { count: 2, of: 2 } }],
          scores: [
            {
              changes: [
                {
                  meanBefore: 8.5,
                  meanAfter: 5,
                  meanChange: { value: -3.5, of: 2 },
                  reached: { count: 1, of: 2 },
                },
              ],
            },
          ],
        },
      ],
      alerts: {
        high: {
          patients: { count: 2, of: 3 },
          acknowledged: { count: 2, of: 2 },
          medianMinutes: { value: near(25), of: 2 },
          longestMinutes: near(40),
        },
        medium: { patients: { count: 0, of: 3 }, medianMinutes: { value: null, of: 0 } },
        low: { patients: { count: 2, of: 3 }, acknowledged: { count: 0, of: 2 } },
      },
    });
  });

  it('give the same figures as CSV', async () => {
    const { clinic, admin } = await smallCohort();

    expect(linesOf(await resultsFile(admin, clinic.pathwayId, 'figures'))).toEqual(
      expect.arrayContaining([
        'Topic,Figure,Value,Out of,Per cent',
        'Patients,Joined,3,4,75',
        'Patients,Mean adherence (%),55,3,',
        'Reason for discharge,Withdrew,1,1,100',
        'Pain check · 1 week,Answered,2,2,100',
        'Pain check · First days to 1 week,Mean change,-3.5,2,',
        'Pain check · First days to 1 week,Reached a change of -2,1,2,50',
        'High alerts,Patients with one or more,2,3,66.7',
      ])
    );
  });

  it('give one row a patient, which add up to the figures', async () => {
    const { clinic, admin } = await smallCohort();

    const file = await resultsFile(admin, clinic.pathwayId, 'patients');

    const [headings, ...rows] = linesOf(file).map((line) => line.split(','));
    const column = (heading) =>
      rows
        .toSorted()
        .map((row) => row[headings.indexOf(heading)])
        .join();
    expect(Object.fromEntries(headings.map((each) => [each, column(each)]))).toMatchObject({
      Name: 'Ada,Ben,Cleo,Dan',
      Joined: 'Yes,Yes,Yes,No',
      'Adherence (%)': '40,25,100,',
      'Articles and videos released': '2,2,1,0',
      'Articles and videos understood': '2,0,1,0',
      Readmitted: 'Yes,No,No,No',
      'Discharged on': ',,2027-03-01,',
      'Reason for discharge': ',,Withdrew,',
      'Pain check · First days': '9,8,2,',
      'Pain check · 1 week · Asked': 'Yes,Yes,No,No',
      'Pain check · 1 week · Answered on': '2027-03-05,2027-03-05,,',
      'Pain check · 1 week · Change': '-6,-1,,',
      'Pain check · 1 week · Reached a change of -2': 'Yes,No,,',
      'High alerts': '1,1,0,0',
      'Low alerts · Acknowledged': '0,0,0,0',
    });
  });
});

describe('Programme results', () => {
  it('include both ends of the span of start dates, and nobody outside it', async () => {
    const clinic = await openClinic(server);
    for (const day of [2, 3, 4, 5]) await clinic.invite({ startDate: `2027-03-0${day}` });

    expect((await figuresAt(clinic, { from: '2027-03-03', to: '2027-03-04' })).joined.of).toBe(2);
  });

  it('refuse a span that ends before it begins', async () => {
    const { nurse, pathwayId } = await openClinic(server);

    const reply = await nurse.get(`/pathways/${pathwayId}/results`, {
      from: '2027-03-04',
      to: '2027-03-03',
    });

    expect(reply.body.reason).toBe('The last start date comes before the first.');
  });

  it('leave out the patients of another pathway', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ pathwayId: await clinic.addPathway('Hip replacement', testPathway) });

    expect(await figuresAt(clinic)).toMatchObject({
      joined: { count: 0, of: 0 },
      adherencePct: { value: null, of: 0 },
      understood: { count: 0, of: 0 },
    });
  });

  it.each([
    ['keep', 'died', 1],
    ['drop', 'transferred', 0],
  ])('%s a readmission whose discharge reason is changed to %s', async (_verb, reason, count) => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await clinic.nurse.discharge(patient, 'readmitted');

    await clinic.nurse.correctReason(patient, reason);

    expect((await figuresAt(clinic)).readmitted).toEqual({ count, of: 1 });
  });

  it('count a patient once, who was readmitted twice and discharged for it', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ stageDay: 5 });
    await clinic.nurse.recordReadmission(patient, '2027-02-27');
    await clinic.nurse.recordReadmission(patient, '2027-03-01');
    await clinic.nurse.discharge(patient, 'readmitted');

    expect((await figuresAt(clinic)).readmitted).toEqual({ count: 1, of: 1 });
  });

  it('no longer count a patient who has been purged', async () => {
    const clinic = await openClinic(server);
    await bodyOf((await clinic.patient()).requestDeletion());

    await clinic.daysLater(28);

    expect((await figuresAt(clinic)).joined).toEqual({ count: 0, of: 0 });
  });
});

describe('Programme results for alerts', () => {
  it('time none that closed itself', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.skip('Ankle pumps');
    await patient.skip('Take your medicine');

    await patient.complete('Ankle pumps');
    await patient.complete('Take your medicine');

    expect((await figuresAt(clinic)).alerts.low).toMatchObject({
      acknowledged: { count: 0, of: 1 },
      medianMinutes: { value: null, of: 0 },
    });
  });

  it('count as acknowledged, but do not time, one whose first step was not recorded', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(9));
    await clinic.nurse.acknowledge(patient, (await clinic.nurse.alertsOf(patient))[0]);

    await server.sql('update alerts set has_whole_history = false');

    expect((await figuresAt(clinic)).alerts.high).toMatchObject({
      acknowledged: { count: 1, of: 1 },
      medianMinutes: { value: null, of: 0 },
    });
  });
});
