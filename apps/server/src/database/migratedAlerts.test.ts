import { describe, expect, it } from 'vitest';
import { firstReleaseForTests } from '#dev/testing/firstRelease';

const firstRelease = firstReleaseForTests();

describe('the record of an alert from before the upgrade', () => {
  const HANDLED = '2027-03-01T18:00:00.000Z';
  const handled = (state, note = 'null') => `
    update alerts set state = '${state}', note = ${note}, handled_at = '${HANDLED}', seen_through = created_at,
      handled_by = (select assigned_staff_id from enrolments);`;
  const resolved = handled('resolved', `'Phoned.'`);
  const laterBreach = `insert into alert_breaches (alert_id, value, occurred_at) select id, 10, '2027-03-02' from alerts;`;
  const reopened = `update alerts set seen_through = created_at; ${laterBreach}`;
  const upgradeWith = (statements) => firstRelease.upgradeAfter(`do $$ begin ${statements} end $$`);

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

  it('keeps an unacknowledged high alert at the top of the dashboard, with its wait', async () => {
    const database = await upgradeWith(laterBreach);

    expect(await database.rows('select high_waiting_since as since from enrolments')).toEqual(
      await database.rows('select created_at as since from alerts')
    );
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
    const database = await firstRelease.upgradeAfter(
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
    const database = await firstRelease.upgradeAfter(sql);

    const escalations = await database.rows('select due_at as due from alert_escalations');
    expect(escalations.map(({ due }) => due)).toEqual(dueTimes);
  });
});

it.each([
  ['waiting', 'null, null'],
  ['held by a killed server', `'killed', now()`],
])('removes a job for an alert’s push that was %s', async (_state, lock) => {
  const database = await firstRelease.upgradeAfter(
    `do $$ begin
       perform graphile_worker.add_job('push_alert');
       update graphile_worker._private_jobs set (locked_by, locked_at) = (${lock});
     end $$`
  );

  const pushJobs = `select from graphile_worker.jobs where task_identifier = 'push_alert'`;
  expect(await database.rows(pushJobs)).toEqual([]);
});
