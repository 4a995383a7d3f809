import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

/** The nurse's first summary is held up, five wait behind it, and the seventh is answered first. */
async function sevenSummariesAtOnce() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock contact_notes');
  const path = `/enrolments/${patient.enrolmentId}/summary`;
  const requests = Array.from({ length: 7 }, () => clinic.nurse.get(path));
  const firstReply = await Promise.race(requests);
  await roadblock.reached();
  const finish = async () => {
    await roadblock.lift();
    return Promise.all(requests);
  };
  return { patient, firstReply, finish };
}

it('tells someone with too many summaries waiting to try again', async () => {
  const { firstReply, finish } = await sevenSummariesAtOnce();
  await finish();

  expect(firstReply).toMatchObject({ status: 429, body: { code: 'busy' } });
});

it('makes every summary that was let wait', async () => {
  const { finish } = await sevenSummariesAtOnce();

  const replies = await finish();

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(6);
});

it('opens an alert while summaries wait', async () => {
  const { patient, finish } = await sevenSummariesAtOnce();

  await patient.answer('Pain check', pain(9));

  expect(await server.sql('select id from alerts')).toHaveLength(1);
  await finish();
});

it('holds no database connection for a summary that waits', async () => {
  const { finish } = await sevenSummariesAtOnce();

  const heldUp = await server.sql(
    `select pid from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock' and query like '%contact_notes%'`
  );

  await finish();
  expect(heldUp).toHaveLength(1);
});
