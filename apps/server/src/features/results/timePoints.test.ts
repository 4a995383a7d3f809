import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { resultsOf } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { checkAtPoints, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const [firstDays, oneWeek] = checkAtPoints.timePoints;

/** The first window is open on days 2 and 3, and the second from day 6 to day 8. */
function clinicAsking(assessment = checkAtPoints, fields = {}) {
  const pathway = { ...pathwayAsking(assessment, []), taskTemplates: [], ...fields };
  return openClinic(server, { pathway });
}

/** "1 of 2, 1 open" for each time point. */
async function completion(clinic) {
  const { questionnaires } = await resultsOf(clinic.nurse, clinic.pathwayId);
  return questionnaires[0].timePoints.map(
    ({ answered, stillOpen }) => `${answered.count} of ${answered.of}, ${stillOpen} open`
  );
}

describe('Programme results at a time point', () => {
  it('count those whose window has opened, by their own start date', async () => {
    const clinic = await clinicAsking();
    await clinic.patient({ stageDay: 1 });
    await clinic.patient({ stageDay: 3 });
    await (await clinic.patient({ stageDay: 2 })).answer('Pain check', pain(4));

    expect(await completion(clinic)).toEqual(['1 of 2, 1 open', '0 of 0, 0 open']);
  });

  it('keep someone who let the window close, as no longer open', async () => {
    const clinic = await clinicAsking();
    await clinic.patient({ stageDay: 3 });

    await clinic.daysLater(1);

    expect(await completion(clinic)).toEqual(['0 of 1, 0 open', '0 of 0, 0 open']);
  });

  it('leave out someone who has not joined, or who joined after it closed', async () => {
    const clinic = await clinicAsking();
    await clinic.invite({ stageDay: 1 });
    await clinic.daysLater(3);

    await clinic.patient({ stageDay: 4 });

    expect((await completion(clinic))[0]).toBe('0 of 0, 0 open');
  });

  it('keep someone discharged in its window, and not in a later one', async () => {
    const clinic = await clinicAsking();
    await clinic.nurse.discharge(await clinic.patient({ stageDay: 2 }));
    const onTheDay = await completion(clinic);

    await clinic.daysLater(4);

    expect(onTheDay[0]).toBe('0 of 1, 0 open');
    expect(await completion(clinic)).toEqual(['0 of 1, 0 open', '0 of 0, 0 open']);
  });

  it('leave out someone whose death another episode records', async () => {
    const clinic = await clinicAsking();
    const { email } = await clinic.patient();
    const pathwayId = await clinic.addPathway('Heart failure', testPathway);
    const request = await clinic.enrolRequest({ email, pathwayId });
    await clinic.nurse.discharge(await bodyOf(clinic.nurse.post('/enrolments', request)), 'died');

    await clinic.daysLater(1);

    expect((await completion(clinic))[0]).toBe('0 of 0, 0 open');
  });

  it('count no response that was sent unfinished', async () => {
    const clinic = await clinicAsking();
    await (await clinic.patient({ stageDay: 2 })).answer('Pain check', pain(4));

    await server.sql('update assessment_responses set is_unfinished = true');

    expect((await completion(clinic))[0]).toBe('0 of 1, 1 open');
  });

  it('leave out someone whose plan was paused for all of the window', async () => {
    const clinic = await clinicAsking();
    const patient = await clinic.patient();
    await clinic.nurse.pause(patient);

    await clinic.daysLater(5);
    await clinic.nurse.resume(patient);

    expect(await completion(clinic)).toEqual(['0 of 0, 0 open', '0 of 1, 1 open']);
  });

  it('leave out someone whose window had closed before the point was published', async () => {
    const clinic = await clinicAsking({ ...checkAtPoints, timePoints: [oneWeek] });
    await clinic.patient({ stageDay: 3 });
    await clinic.daysLater(1);

    await (await addAuthor(clinic)).editAndPublish({ assessments: [checkAtPoints] });

    expect((await completion(clinic))[0]).toBe('0 of 0, 0 open');
  });

  it('keep an answer whose window a publish has since moved', async () => {
    const clinic = await clinicAsking();
    await (await clinic.patient({ stageDay: 2 })).answer('Pain check', pain(4));
    const timePoints = [{ ...firstDays, opensDay: 4, closesDay: 5 }, oneWeek];

    await (
      await addAuthor(clinic)
    ).editAndPublish({ assessments: [{ ...checkAtPoints, timePoints }] });

    expect((await completion(clinic))[0]).toBe('1 of 1, 0 open');
  });

  it('count a patient once who answers again in the moved window', async () => {
    const clinic = await clinicAsking();
    const patient = await clinic.patient({ stageDay: 2 });
    await patient.answer('Pain check', pain(4));
    const timePoints = [{ ...firstDays, opensDay: 3, closesDay: 5 }, oneWeek];
    await (
      await addAuthor(clinic)
    ).editAndPublish({ assessments: [{ ...checkAtPoints, timePoints }] });
    await clinic.daysLater(1);

    await patient.answer('Pain check', pain(2));

    expect((await completion(clinic))[0]).toBe('1 of 1, 0 open');
  });

  it('drop an answer that a new start date puts outside the window', async () => {
    const clinic = await clinicAsking();
    const patient = await clinic.patient({ stageDay: 2 });
    await patient.answer('Pain check', pain(4));

    await clinic.nurse.changeStartDate(patient, '2027-03-10');

    expect((await completion(clinic))[0]).toBe('0 of 0, 0 open');
  });
});
