import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { firstReleaseForTests } from '#dev/testing/firstRelease';
import { releasedStarters } from '#dev/testing/releasedStarters';
import { listTables } from '#dev/testing/tables';
import { VersionsRepository } from '#features/pathways/versions.repository';

const FIRST_RELEASE_PUBLISH = join(import.meta.dirname, '../../dev/testing/publish-0.1.0.sql');
const MOVED_COLUMNS = {
  users: ['weight_unit', 'glucose_unit'],
  alerts: ['note', 'seen_through'],
  task_instances: ['note'],
  content_releases: ['status', 'status_changed_at'],
  enrolments: ['has_unacknowledged_high'],
  stages: ['name'],
  content_items: [
    'kind',
    'title',
    'body',
    'release_day_offset',
    'steps',
    'repetitions',
    'captions',
  ],
  task_templates: [
    'title',
    'instructions',
    'content_item_id',
    'frequency',
    'day_from',
    'day_to',
    'keeps_dates',
  ],
  assessments: ['title', 'questions', 'conversion', 'due_day_offset', 'repeat'],
};

const firstRelease = firstReleaseForTests();

function withoutMovedColumns({ name, columns }) {
  const kept = columns.split(', ').filter((column) => !MOVED_COLUMNS[name]?.includes(column));
  return { name, columns: kept.join(', ') };
}

async function rowsByTable(database, tables) {
  const rows = {};
  for (const { name, columns } of tables) {
    rows[name] = await database.rows(`select ${columns} from ${name} order by 1`);
  }
  return rows;
}

async function tablesInUse(database) {
  const tables = (await listTables(database)).map(withoutMovedColumns);
  const rows = await rowsByTable(database, tables);
  return tables.filter(({ name }) => rows[name].length > 0);
}

it('keeps every row of a database that the first release left', async () => {
  const { database, upgrade } = await firstRelease.open();
  const tables = await tablesInUse(database);
  const before = await rowsByTable(database, tables);

  await upgrade();

  expect(await rowsByTable(database, tables)).toEqual(before);
});

it.each(['kneeReplacement', 'heartFailure'])(
  'reads a released %s pathway as it was',
  async (starter) => {
    const { database, upgrade } = await firstRelease.open();
    const { id } = await database.one(await readFile(FIRST_RELEASE_PUBLISH, 'utf8'), [
      releasedStarters[starter],
    ]);
    const before = await database.one('select * from pathway_definitions where "versionId" = $1', [
      id,
    ]);

    await upgrade();

    expect(await new VersionsRepository().get(database, id)).toEqual({
      ...before,
      name: 'Knee',
      treatment: 'Surgery',
      pathwayId: expect.any(String),
      publishedAt: expect.any(String),
    });
  }
);

it('begins a stored episode’s history with its plan, and guesses no event', async () => {
  const { database, upgrade } = await firstRelease.open();

  await upgrade();

  const { date } = await database.one('select start_date as date from enrolments');
  expect(await database.rows('select date, event from episode_events')).toEqual([
    {
      date,
      event: {
        kind: 'recording_began',
        stages: [{ id: expect.any(String), name: 'At home', startDayOffset: 0 }],
        schedule: { startDate: date, hold: null, isPaused: false },
        joinedOn: date,
      },
    },
  ]);
});

it('keeps the units that each user chose', async () => {
  const database = await firstRelease.upgradeAfter(
    `update users set weight_unit = 'lb', glucose_unit = 'mmol/L'`
  );

  expect(await database.rows('select distinct units from users')).toEqual([
    { units: expect.objectContaining({ weightUnit: 'lb', glucoseUnit: 'mmol/L' }) },
  ]);
});

it.each([
  ['US', '°F'],
  ['GB', null],
])('gives the existing users in %s the temperature unit %s', async (country, unit) => {
  const database = await firstRelease.upgradeAfter(`update providers set country = '${country}'`);

  const units = await database.rows(
    `select distinct units ->> 'temperatureUnit' as unit from users`
  );

  expect(units).toEqual([{ unit }]);
});

it('keeps the notes on tasks from before the upgrade, and has none of them wait for staff', async () => {
  const { database, upgrade } = await firstRelease.open();

  await upgrade();

  expect(await database.rows('select state, words, needs_answer from task_notes')).toEqual([
    { state: 'skipped', words: 'Too sore', needs_answer: false },
  ]);
});

describe('an article that was rewritten before the upgrade', () => {
  const BEFORE = '2027-03-02T18:00:00.000Z';
  const AFTER = '2027-03-03T18:00:00.000Z';
  const publish = (date, body) => `
    with version as (
      insert into pathway_versions select gen_random_uuid(), id, '${date}T12:00Z' from pathways returning id
    ),
    stage as (
      insert into stages select distinct version.id, stages.id, name, start_day_offset from version, stages
    ),
    followed as (update pathways set version_id = version.id from version)
    insert into content_items
    select distinct version.id, item.id, stage_id, 0, kind, title, '${body}', 0, media_id, steps, '', ''
    from version, content_items item;`;
  const history = publish('2027-03-02', 'Keep it dry.') + publish('2027-03-03', 'Wash it daily.');
  const upgradeWith = (marks) =>
    firstRelease.upgradeAfter(`do $$ begin ${history} ${marks} end $$`);
  const understoodAt = (time) => `
    update content_releases set status = 'understood', status_changed_at = '${time}';
    insert into content_reads select enrolment_id, content_item_id, patient_id from content_releases, enrolments;`;
  const standings = (database) =>
    database.rows(
      `select standing.edition, document ->> 'body' as body, status, changed_at as time
       from content_standings standing join content_items using (version_id) order by 1`
    );

  it.each([
    [BEFORE, 1, 'Keep it dry.'],
    [AFTER, 2, 'Wash it daily.'],
  ])('keeps an "understood" of %s with the wording of that time', async (time, edition, body) => {
    const database = await upgradeWith(understoodAt(time));

    expect(await standings(database)).toEqual([{ edition, body, status: 'understood', time }]);
    expect(await database.rows('select edition from content_reads')).toEqual([{ edition }]);
  });

  it('keeps a question with the wording that it was about', async () => {
    const database = await upgradeWith(
      `${understoodAt(AFTER)}
       insert into content_questions
       select enrolment_id, gen_random_uuid(), content_item_id, 'Why?', '${BEFORE}' from content_releases;`
    );

    expect(await database.rows('select edition from content_questions')).toEqual([{ edition: 1 }]);
    expect(await standings(database)).toMatchObject([
      { status: 'opened' },
      { status: 'understood' },
    ]);
  });

  it('does not take a carer’s undated opening for one of the new wording', async () => {
    const database = await upgradeWith(
      `${understoodAt(AFTER)}
       with carer as (
         insert into users (provider_id, role, status, name, email, password_hash, created_at)
         select id, 'carer', 'active', 'Ada Ito', 'ada@example.test', 'hash', '${BEFORE}' from providers
         returning id
       )
       update content_reads set user_id = carer.id from carer;`
    );

    expect(await database.rows('select edition from content_reads')).toEqual([{ edition: 1 }]);
  });
});

it('counts one account of each day’s steps, and of each sleep, from before the upgrade', async () => {
  const database = await firstRelease.upgradeAfter(
    `insert into measurements (enrolment_id, id, changed_at, type, source, value, started_at, ended_at, date)
     select id, gen_random_uuid(), now(), entry.* from enrolments, (values
       ('steps', 'manual', 5000, timestamptz '2027-03-02', null::timestamptz, date '2027-03-02'),
       ('steps', 'health_store', 4200, '2027-03-02', null, '2027-03-02'),
       ('steps', 'health_store', 3000, '2027-03-01', null, '2027-03-01'),
       ('sleep', 'manual', 9, '2027-03-01 22:00', '2027-03-02 07:00', '2027-03-02'),
       ('sleep', 'health_store', 2, '2027-03-01 21:30', '2027-03-01 23:30', '2027-03-01'),
       ('sleep', 'health_store', 1, '2027-03-02 14:00', '2027-03-02 15:00', '2027-03-02')
     ) entry`
  );

  const counted = await database.rows(
    `select value from counted_measurements where type <> 'weight' order by value`
  );
  expect(counted.map(({ value }) => value)).toEqual([1, 9, 3000, 5000]);
});
