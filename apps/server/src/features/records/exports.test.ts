import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { LIMITS } from '#rateLimits/limits';

const server = serverForTests();

const loggedExporters = () =>
  server.sql(`select actor_id as id from audit_log where subject = 'export' order by audit_log.id`);

describe.each([
  ['Episode summary', 'summary', 'episode-summary.pdf'],
  ['FHIR export', 'fhir', 'episode.fhir.json'],
])('%s', (_name, route, ending) => {
  async function arrange(options = {}) {
    const clinic = await openClinic(server);
    const patient = await clinic.patient(options);
    return { clinic, patient, path: `/enrolments/${patient.enrolmentId}/${route}` };
  }

  it('is audited, for staff and for the patient alike', async () => {
    const { clinic, patient, path } = await arrange();

    await clinic.nurse.get(path);
    await patient.get(path);

    expect(await loggedExporters()).toEqual([{ id: clinic.nurse.id }, { id: patient.id }]);
  });

  it('is refused to a carer, even one who may complete tasks', async () => {
    const { clinic, patient, path } = await arrange();
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    const reply = await carer.get(path);

    expect(reply.status).toBe(403);
  });

  it('is refused to a carer who has a patient’s account of their own', async () => {
    const { clinic, patient, path } = await arrange();
    const carer = await clinic.carer(patient);
    await server.sql(
      `update users set role = 'patient', date_of_birth = '1950-01-01' where id = $1`,
      [carer.id]
    );

    const reply = await carer.get(path);

    expect(reply.status).toBe(403);
    expect(await loggedExporters()).toEqual([]);
  });

  it('does not exist for another patient or another provider', async () => {
    const { clinic, path } = await arrange();
    const strangers = [await clinic.patient(), (await openClinic(server)).nurse];

    const replies = await Promise.all(strangers.map((stranger) => stranger.get(path)));

    expect(replies.map(({ status }) => status)).toEqual([404, 404]);
  });

  it('is named for its patient', async () => {
    const { patient, path } = await arrange();

    const { headers } = await patient.get(path);

    expect(headers['content-disposition']).toBe(`attachment; filename=Margaret-Okafor-${ending}`);
  });

  it('carries a name in any script in its header', async () => {
    const { patient, path } = await arrange({ name: '王 "Ann"' });

    const { headers } = await patient.get(path);

    expect(headers['content-disposition']).toContain(`filename*=UTF-8''%E7%8E%8B-Ann-${ending}`);
  });

  it('is kept out of the phone’s HTTP cache', async () => {
    const { patient, path } = await arrange();

    const { headers } = await patient.get(path);

    expect(headers['cache-control']).toBe('no-store');
  });

  it('is refused past the hourly limit', async () => {
    const { patient, path } = await arrange();
    await patient.get(path);
    await server.sql('update rate_limits set uses = $1', [LIMITS.exportsByUser.uses]);

    const reply = await patient.get(path);

    expect(reply.status).toBe(429);
  });
});
