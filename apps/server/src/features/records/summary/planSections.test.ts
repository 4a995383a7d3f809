import { beforeEach, describe, expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { addAuthor } from '#dev/testing/publishing';
import { releasedStarters } from '#dev/testing/releasedStarters';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek, gettingReady, gettingStronger } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic;
let patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

async function summaryText(reader = clinic.nurse) {
  return pagesOf(await summaryOf(reader, patient)).join(' ');
}

async function completeToday(titles = /./) {
  const tasks = (await patient.today()).tasks.filter(({ title }) => titles.test(title));
  await patient.sync(...(await Promise.all(tasks.map((task) => patient.taskRecord(task)))));
}

describe('the Stages table', () => {
  it('counts a task under the stage that the patient was in on its day', async () => {
    clinic = await openClinic(server, { pathway: releasedStarters.heartFailure });
    patient = await clinic.patient();
    for (let day = 1; day <= 16; day += 1) {
      if (day > 1) await server.advance({ days: 1 });
      await completeToday(day <= 7 ? /./ : /walk|salt|Sit to stand/);
    }

    const text = await summaryText(patient);

    expect(text).toMatch(/First week at home Mar 1, 2027 – Mar 7, 2027 27 0 0 100% 27 of 27/);
    expect(text).toMatch(/Since Mar 8, 2027 15 0 24 .*38% 15 of 39/);
  });

  it('goes by the day of a move that has since been undone', async () => {
    await clinic.daysLater(1);
    await clinic.nurse.moveStage(patient, gettingStronger.id);
    await completeToday();
    await clinic.daysLater(1);
    await clinic.nurse.moveStage(patient, null);

    expect(await summaryText()).toMatch(
      /Getting stronger 2 0 0 100% 2 of 2 Mar 2, 2027 Planned from Mar 8, 2027/
    );
  });

  it('says which stage passed before the patient joined', async () => {
    expect(await summaryText()).toContain('Getting ready Passed before joining');
  });

  it('plans no stage after a discharge', async () => {
    await clinic.nurse.discharge(patient);

    expect(await summaryText()).toContain('Getting stronger Not reached');
  });

  it('keeps the name and the days of a stage that has changed since it ended', async () => {
    await clinic.daysLater(7);
    const author = await addAuthor(clinic);
    await author.editAndPublish({
      stages: [
        gettingReady,
        { ...firstWeek, name: 'Week one' },
        { ...gettingStronger, startDayOffset: 5 },
      ],
    });

    expect(await summaryText()).toContain('First week Mar 1, 2027 – Mar 7, 2027 0 0 14');
  });
});

describe('an episode that is older than its history', () => {
  beforeEach(async () => {
    await clinic.daysLater(9);
    const event = {
      kind: 'recording_began',
      stages: [gettingReady, firstWeek, gettingStronger],
      schedule: { startDate: '2027-03-01', hold: null, isPaused: false },
      joinedOn: '2027-03-01',
    };
    await server.sql('delete from episode_events');
    await server.sql(
      `insert into episode_events (enrolment_id, date, event) values ($1, '2027-03-10', $2)`,
      [patient.enrolmentId, event]
    );
  });

  it('has its tasks counted by the dates that were planned, even after a new start date', async () => {
    await clinic.nurse.changeStartDate(patient, '2027-02-25');

    expect(await summaryText()).toContain('First week Mar 1, 2027 – Mar 7, 2027 0 0 14');
  });

  it('says from when changes were recorded', async () => {
    expect(await summaryText()).toContain('Changes are recorded from Mar 10, 2027.');
  });
});

it('lists each change with its date and who made it', async () => {
  await clinic.nurse.pause(patient);
  await clinic.daysLater(1);
  await clinic.nurse.reassign(patient, await clinic.addStaff({ name: 'Priya Shah' }));

  expect(await summaryText()).toContain(
    'Mar 1, 2027 Plan paused Nora Lindqvist Mar 2, 2027 Handed over to Priya Shah Nora Lindqvist'
  );
});

it('still names a discharged patient’s nurse after she has left', async () => {
  const admin = await clinic.addStaff({ role: 'admin', name: 'Ada Reyes' });
  await clinic.nurse.discharge(patient);

  await admin.post(`/staff/${clinic.nurse.id}/deactivation`, {});

  expect(await summaryText(patient)).toContain('Care team Nora Lindqvist');
});

it('names no successor once the nurse of a discharged patient has been purged', async () => {
  await clinic.addStaff({ role: 'admin', name: 'Ada Reyes' });
  const leaver = await clinic.addStaff({ name: 'Priya Shah' });
  await clinic.nurse.reassign(patient, leaver);
  await leaver.discharge(patient);
  await leaver.requestDeletion();

  await clinic.daysLater(29);

  expect(await summaryText()).toContain('Care team Alder Clinic');
});
