import { expect, it } from 'vitest';
import { resultsOf } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

it('Programme results that are slow hold three connections at most, and no alert waits', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock readmissions');
  const requests = Array.from({ length: 12 }, () => resultsOf(clinic.nurse, clinic.pathwayId));
  await roadblock.reached();

  await patient.answer('Pain check', pain(9));

  expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  const waiting = await server.sql(
    `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
  );
  expect(waiting.length).toBeLessThanOrEqual(3);
  await roadblock.lift();
  await Promise.all(requests);
});
