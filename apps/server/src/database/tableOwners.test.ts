import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';

const TABLES_BY_OWNER = {
  access: 'sessions',
  database: 'migrations',
  jobs: 'job_runners',
  rateLimits: 'rate_limits',
  uploads: 'media',
  accounts: 'address_changes familiar_networks one_time_codes sign_in_attempts',
  circle: 'care_circle_members',
  enrolments: 'enrolments episode_events own_changes readmissions',
  episodes: 'owed_plan_notices',
  library: 'content_questions content_reads content_standings',
  monitoring: `alerts alert_breaches dispatches duty_checks alert_escalations alert_events alert_messages
    alert_message_turns task_rechecks`,
  notifications: 'owed_notices pushes send_failures update_opt_outs',
  pathways: `pathways pathway_drafts pathway_versions alert_rules assessments content_items stages
    task_templates`,
  people: 'consents invites opening_hours providers terms users',
  planning:
    'content_releases owed_assessments owed_assessments_backlog task_instances task_tallies',
  privacy: 'deletion_requests',
  readings: 'devices measurements unrepeated_readings',
  results: 'meaningful_changes',
  spaces: 'audit_log',
  sync: 'sync_receipts sync_tallies',
  today: 'advice_dismissals change_confirmations assessment_responses task_notes task_uses',
  updates: 'loose_photo_files photos updates update_reads update_replies',
  worklist: 'contact_notes',
};
const owners = new Map(
  Object.entries(TABLES_BY_OWNER).flatMap(([owner, tables]) =>
    tables.split(/\s+/).map((table) => [table, owner])
  )
);

const server = serverForTests();

function writesIn(file) {
  const [domain] = file.replace(/^features\//, '').split('/');
  const statements = readFileSync(`src/${file}`, 'utf8').matchAll(
    /(?:insert\s+into|merge\s+into|delete\s+from|update(?=(?:\s+\S+){1,3}\s+set\s))\s+([\w${}]+)/g
  );
  return [...statements].map(([, table]) => ({ file, domain, table }));
}

it('gives every table an owner', async () => {
  const tables = await server.sql(`select tablename from pg_tables where schemaname = 'public'`);

  expect([...owners.keys()].sort()).toEqual(tables.map(({ tablename }) => tablename).sort());
});

it('lets only its owner write a table, except where the purge blanks a name in all free text', () => {
  const writes = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.repository.ts'))
    .flatMap(writesIn);

  expect(writes.filter(({ domain, table }) => owners.get(table) !== domain)).toEqual([
    {
      file: 'features/privacy/deletion/purge.repository.ts',
      domain: 'privacy',
      table: '${table}',
    },
    {
      file: 'features/privacy/deletion/purge.repository.ts',
      domain: 'privacy',
      table: 'own_changes',
    },
    {
      file: 'features/privacy/deletion/purge.repository.ts',
      domain: 'privacy',
      table: 'assessment_responses',
    },
  ]);
});
