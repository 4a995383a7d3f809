import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '#dev/databases';
import { restoreRelease } from '#dev/testing/releasedDatabase';
import { listTables } from '#dev/testing/tables';
import { createTestDatabase } from '#dev/testing/testSettings';
import { starters } from '#features/pathways/starters/starters';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { Logger } from '#services/logger';
import { Database } from './database';
import { migrate } from './migrate';

const MIGRATIONS = join(import.meta.dirname, '../../migrations');
const MIGRATIONS_IN_FIRST_RELEASE = 16;
const FIRST_RELEASE_PUBLISH = join(import.meta.dirname, '../../dev/testing/publish-0.1.0.sql');
const MOVED_COLUMNS = {
  users: ['weight_unit', 'glucose_unit'],
  alerts: ['note', 'seen_through'],
  task_instances: ['note'],
  content_releases: ['status', 'status_changed_at'],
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
const logger = new Logger('silent');

async function firstReleaseDatabase() {
  const databaseUrl = await createTestDatabase();
  const database = Database.connect(databaseUrl, logger);
  onTestFinished(async () => {
    await database.close();
    await dropDatabase(databaseUrl);
  });
  await restoreRelease(databaseUrl, MIGRATIONS_IN_FIRST_RELEASE, 'database-0.1.0.sql');
  return { databaseUrl, database };
}

async function upgradeAfter(sql, values) {
  const { databaseUrl, database } = await firstReleaseDatabase();
  await database.run(sql, values);
  await migrate(databaseUrl, MIGRATIONS, logger);
  return database;
}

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
  const { databaseUrl, database } = await firstReleaseDatabase();
  const tables = await tablesInUse(database);
  const before = await rowsByTable(database, tables);

  await migrate(databaseUrl, MIGRATIONS, logger);

  expect(await rowsByTable(database, tables)).toEqual(before);
});

it.each(['kneeReplacement', 'heartFailure'])(
  'reads a released %s pathway as it was',
  async (starter) => {
    const { databaseUrl, database } = await firstReleaseDatabase();
    const { id } = await database.one(await readFile(FIRST_RELEASE_PUBLISH, 'utf8'), [
      starters[starter],
    ]);
    const before = await database.one('select * from pathway_definitions where "versionId" = $1', [
      id,
    ]);

    await migrate(databaseUrl, MIGRATIONS, logger);

    expect(await new VersionsRepository().get(database, id)).toEqual({
      ...before,
      pathwayId: expect.any(String),
      publishedAt: expect.any(String),
    });
  }
);

it('begins a stored episode’s history with its plan, and guesses no event', async () => {
  const { databaseUrl, database } = await firstReleaseDatabase();

  await migrate(databaseUrl, MIGRATIONS, logger);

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
  const database = await upgradeAfter(
    `update users set weight_unit = 'lb', glucose_unit = 'mmol/L'`
  );

  expect(await database.rows('select distinct units from users')).toEqual([
    { units: { weightUnit: 'lb', glucoseUnit: 'mmol/L' } },
  ]);
});

it('keeps the notes on tasks from before the upgrade, and has none of them wait for staff', async () => {
  const { databaseUrl, database } = await firstReleaseDatabase();

  await migrate(databaseUrl, MIGRATIONS, logger);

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
  const upgradeWith = (marks) => upgradeAfter(`do $$ begin ${history} ${marks} end $$`);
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
  const database = await upgradeAfter(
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

describe('the record of an alert from before the upgrade', () => {
  const HANDLED = '2027-03-01T18:00:00.000Z';
  const handled = (state, note = 'null') => `
    update alerts set state = '${state}', note = ${note}, handled_at = '${HANDLED}', seen_through = created_at,
      handled_by = (select assigned_staff_id from enrolments);`;
  const resolved = handled('resolved', `'Phoned.'`);
  const laterBreach = `insert into alert_breaches (alert_id, value, occurred_at) select id, 10, '2027-03-02' from alerts;`;
  const reopened = `update alerts set seen_through = created_at; ${laterBreach}`;
  const upgradeWith = (statements) => upgradeAfter(`do $$ begin ${statements} end $$`);

  it('has its last step, with the note', async () => {
    const database = await upgradeWith(resolved);

    expect(
      await database.rows(
        'select kind, occurred_at as at, note from alert_events where user_id is not null'
      )
    ).toEqual([{ kind: 'resolved', at: HANDLED, note: 'Phoned.' }]);
  });

  it.each([
    ['is whole if nobody had handled it', laterBreach, true],
    ['is whole if it can have been acknowledged only once', handled('acknowledged'), true],
    ['may lack a step if it was reopened', reopened, false],
    ['may lack a step if it was resolved', resolved, false],
  ])('%s', async (_idea, sql, isWhole) => {
    const database = await upgradeWith(sql);

    expect(await database.one('select has_whole_history as "isWhole" from alerts')).toEqual({
      isWhole,
    });
  });

  it('counts as seen only the breaches that it had when it was acknowledged', async () => {
    const database = await upgradeWith(handled('acknowledged') + laterBreach);

    expect(await database.rows('select seen_at from alert_breaches order by occurred_at')).toEqual([
      { seen_at: HANDLED },
      { seen_at: null },
    ]);
  });

  it.each([
    ['gains both numbers of a blood pressure', 'null', { systolic: 190, diastolic: 125 }],
    ['gains neither number from a reading that was edited', `'edited'`, null],
  ])('%s', async (_idea, entryChange, pressure) => {
    const database = await upgradeWith(
      `update measurements set type = 'blood_pressure', value = 190, value2 = 125;
       update alert_breaches set value = 190, entry_id = entry.id, entry_change = ${entryChange}
       from measurements entry;`
    );

    expect(await database.one('select pressure from alert_breaches')).toEqual({ pressure });
  });
});

describe('a high alert from before the upgrade', () => {
  const TRIED = '2027-03-01T17:01:00.000Z';
  const DUE = '2027-03-01T17:02:00.000Z';
  const message = (channel, times) => ({ channel, due: null, sent: null, failed: null, ...times });
  const both = (times) => [message('email', times), message('sms', times)];

  it.each([
    ['is waiting', [DUE, null, null], both({ due: DUE }), []],
    ['was called off', [null, null, null], [], []],
    ['was texted', [null, 'sms', TRIED], [message('sms', { sent: TRIED })], ['sms']],
    ['was e-mailed', [null, 'email', TRIED], [message('email', { sent: TRIED })], ['email']],
    [
      'is failing',
      [DUE, 'fallback_failed', TRIED],
      both({ due: DUE, failed: TRIED }),
      ['fallback_failed'],
    ],
    [
      'was given up',
      [null, 'fallback_failed', TRIED],
      both({ failed: TRIED }),
      ['fallback_failed'],
    ],
  ])('keeps a fallback that %s', async (_state, fallback, messages, outcomes) => {
    const database = await upgradeAfter(
      `insert into alert_calls (
         alert_id, reason, began_at, push_outcome, push_at,
         fallback_due_at, fallback_outcome, fallback_at
       )
       select id, 'assigned', created_at, 'push_sent', created_at, $1, $2, $3 from alerts`,
      fallback
    );

    const { report } = await database.one('select report from dispatch_reports');
    expect(report.steps.map(({ outcome }) => outcome)).toEqual(['push_sent', ...outcomes]);
    expect(
      await database.rows(
        `select channel, due_at as due, sent_at as sent, failed_at as failed
         from alert_messages order by channel`
      )
    ).toEqual(messages);
  });

  it.each([
    [
      'escalates again if it has had its one escalation',
      'delete from alert_escalations',
      ['2027-03-01T17:15:00.000Z'],
    ],
    [
      'keeps an escalation that was set',
      `insert into alert_escalations select id, '${DUE}' from alerts`,
      [DUE],
    ],
    [
      'does not escalate once acknowledged',
      `update alerts set state = 'acknowledged', handled_at = created_at`,
      [],
    ],
  ])('%s', async (_idea, sql, dueTimes) => {
    const database = await upgradeAfter(sql);

    const escalations = await database.rows('select due_at as due from alert_escalations');
    expect(escalations.map(({ due }) => due)).toEqual(dueTimes);
  });
});

it.each([
  ['waiting', 'null, null'],
  ['held by a killed server', `'killed', now()`],
])('removes a job for an alert’s push that was %s', async (_state, lock) => {
  const database = await upgradeAfter(
    `do $$ begin
       perform graphile_worker.add_job('push_alert');
       update graphile_worker._private_jobs set (locked_by, locked_at) = (${lock});
     end $$`
  );

  const pushJobs = `select from graphile_worker.jobs where task_identifier = 'push_alert'`;
  expect(await database.rows(pushJobs)).toEqual([]);
});
