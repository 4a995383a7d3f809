import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice, oneTaskPathway, storedTasks } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { titlesOf } from '#dev/testing/titles';
import { VersionsRepository } from '../versions.repository';

const server = serverForTests();

let clinic;
let author;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: oneTaskPathway });
  author = await addAuthor(clinic);
});

/** As when the server stops between a publication and the job that follows it. */
function publishWithoutItsJob(lists) {
  const { app, database, clock } = server.running;
  return database.transaction((tx) =>
    app
      .get(VersionsRepository)
      .publish(tx, clinic.pathwayId, { ...oneTaskPathway, ...lists }, clock.now())
  );
}

describe('Publishing a pathway', () => {
  it('loses no tick that is synced at the same moment', async () => {
    const patient = await clinic.patient();
    const tick = await patient.taskRecord(await patient.task('Ankle pumps'));
    await author.edit({ taskTemplates: [ice] });

    await Promise.all([author.publish(), patient.sync(tick)]);
    // The job skips a patient whom the sync has locked, and runs again within a minute.
    await server.advance({ minutes: 1 });

    expect(await storedTasks(server)).toMatchObject([
      { title: 'Ankle pumps', state: 'done' },
      { title: 'Ice your knee', state: 'due' },
    ]);
  });

  it('makes no new task missed on days that the midnight job had yet to plan', async () => {
    await clinic.patient();
    await server.setClock('2027-03-03T15:00:00Z');

    await (await addAuthor(clinic)).editAndPublish({ taskTemplates: [ice] });

    expect(await storedTasks(server)).toEqual([
      { date: '2027-03-01', title: 'Ankle pumps', state: 'missed' },
      { date: '2027-03-02', title: 'Ankle pumps', state: 'missed' },
      { date: '2027-03-03', title: 'Ice your knee', state: 'due' },
    ]);
  });

  it('comes to the same day whether it or the midnight job is first', async () => {
    await clinic.patient();
    await server.setClock('2027-03-02T00:00:05-05:00');
    const lateAuthor = await addAuthor(clinic);
    await lateAuthor.edit({ taskTemplates: [ice] });

    await Promise.all([lateAuthor.publish(), server.advance({ seconds: 1 })]);
    await server.advance({ minutes: 1 });

    expect(await storedTasks(server)).toEqual([
      { date: '2027-03-01', title: 'Ankle pumps', state: 'missed' },
      { date: '2027-03-02', title: 'Ice your knee', state: 'due' },
    ]);
  });

  it('reaches a patient who asks before its job does', async () => {
    const patient = await clinic.patient();

    await publishWithoutItsJob({ taskTemplates: [ice] });

    expect(titlesOf((await patient.today()).tasks)).toEqual(['Ice your knee']);
  });

  it('is finished within a minute if its job is lost', async () => {
    await clinic.patient();
    await publishWithoutItsJob({ taskTemplates: [ice] });

    await server.advance({ minutes: 1 });

    expect(titlesOf(await storedTasks(server))).toEqual(['Ice your knee']);
  });
});
