import { expect, it } from 'vitest';
import { redeem } from '../people/invitee';
import { openClinic } from './clinic';
import { serverForTests } from './serverForTests';
import { listTables } from './tables';

const server = serverForTests();

/** For each table, the columns that are filled in each row. Ids and times differ from run to run. */
async function filledColumns() {
  const filled = {};
  for (const { name } of await listTables(server.running.database)) {
    // A heartbeat fills this one at any moment.
    if (name === 'job_runners') continue;
    filled[name] = await server.sql(
      `select array(select jsonb_object_keys(jsonb_strip_nulls(to_jsonb(stored)))) as columns
       from ${name} stored order by 1`
    );
  }
  return filled;
}

async function joinOverHttp(invitation) {
  return (await redeem(server.url, invitation)).consent();
}

it('stores for a patient and a carer what their invites would have stored', async () => {
  const byInvite = await openClinic(server);
  const patient = await joinOverHttp(await byInvite.invite());
  await joinOverHttp(await byInvite.carerInvite(patient));
  const storedByInvites = await filledColumns();
  await server.reset();
  const clinic = await openClinic(server);

  await clinic.carer(await clinic.patient());

  expect(await filledColumns()).toEqual(storedByInvites);
});
