import { describe, expect, it } from 'vitest';
import { markRead, sendReply, sendUpdate } from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const namesFor = async (staff, filter) => (await staff.dashboard(filter)).map((row) => row.name);

const goAway = (staff, cover) =>
  server.sql('update users set is_away = true, cover_id = $2 where id = $1', [staff.id, cover?.id]);

async function patientInPain(clinic, name) {
  const patient = await clinic.patient({ name });
  await patient.answer('Pain check', pain(9));
  return patient;
}

describe('the order', () => {
  it('puts an unacknowledged high alert above a patient with more alerts', async () => {
    const clinic = await openClinic(server);
    const ada = await patientInPain(clinic, 'Ada Byron');
    await clinic.nurse.acknowledge(ada, (await clinic.nurse.alertsOf(ada))[0]);
    await ada.skip('Ankle pumps');

    await patientInPain(clinic, 'Ben Ito');

    expect(await namesFor(clinic.nurse)).toEqual(['Ben Ito', 'Ada Byron']);
  });

  it('goes from high alerts through low ones to none', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ name: 'Ada Byron' });
    await (await clinic.patient({ name: 'Ben Ito' })).skip('Ankle pumps');
    await patientInPain(clinic, 'Cora Diaz');

    expect(await namesFor(clinic.nurse)).toEqual(['Cora Diaz', 'Ben Ito', 'Ada Byron']);
  });

  it('gives each patient one place across the pages', async () => {
    const clinic = await openClinic(server);
    const request = await clinic.enrolRequest();
    await Promise.all(
      Array.from({ length: 52 }, (_unused, index) =>
        clinic.nurse.post('/enrolments', { ...request, email: `patient${index}@example.test` })
      )
    );

    const rows = [
      ...(await clinic.nurse.dashboard()),
      ...(await clinic.nurse.dashboard({ offset: 50 })),
    ];

    expect(new Set(rows.map((row) => row.enrolmentId)).size).toBe(52);
  });
});

describe('search', () => {
  it.each([
    ['JIMENEZ', 'Rosa Jiménez'],
    ['lukasz', 'Łukasz Kowalczyk'],
    [' Nguyễn, tho ', 'Thomas Nguyen'],
    ['obrien', 'Sean O’Brien'],
    ['mei ling', 'Mei-Ling Chao'],
    ['100%_\\', 'Patient 100'],
  ])('for "%s" finds %s alone', async (search, name) => {
    const clinic = await openClinic(server);
    await clinic.invite({ name: 'Thomas Byron' });
    await clinic.invite({ name });

    expect(await namesFor(clinic.nurse, { search })).toEqual([name]);
  });

  it('never finds another provider’s patient', async () => {
    const clinic = await openClinic(server);
    await (await openClinic(server)).invite({ name: 'Ada Byron' });

    expect(await namesFor(clinic.nurse, { search: 'ada' })).toEqual([]);
  });
});

describe('my patients', () => {
  async function colleagueOfAdasNurse(role = 'staff') {
    const clinic = await openClinic(server);
    await clinic.invite({ name: 'Ada Byron' });
    return { nurse: clinic.nurse, colleague: await clinic.addStaff({ role }) };
  }

  it('leaves out a colleague’s', async () => {
    const { colleague } = await colleagueOfAdasNurse();

    expect(await namesFor(colleague, { scope: 'mine' })).toEqual([]);
  });

  it('includes those of a colleague whom I cover for', async () => {
    const { nurse, colleague } = await colleagueOfAdasNurse();

    await goAway(nurse, colleague);

    expect(await namesFor(colleague, { scope: 'mine' })).toEqual(['Ada Byron']);
  });

  it('leaves out those that I covered once I am away myself', async () => {
    const { nurse, colleague } = await colleagueOfAdasNurse();
    await goAway(nurse, colleague);

    await goAway(colleague);

    expect(await namesFor(colleague, { scope: 'mine' })).toEqual([]);
  });

  it('includes, for an admin, those of someone away with no cover', async () => {
    const { nurse, colleague } = await colleagueOfAdasNurse('admin');

    await goAway(nurse);

    expect(await namesFor(colleague, { scope: 'mine' })).toEqual(['Ada Byron']);
  });
});

describe('the tiles', () => {
  it('count the patients that each would list', async () => {
    const clinic = await openClinic(server);
    await patientInPain(clinic, 'Ada Byron');
    await clinic.invite();
    await clinic.invite();

    const { body } = await clinic.nurse.get('/dashboard/tiles', { tile: 'alerts' });

    expect(body).toEqual({ alerts: 1, unanswered: 0, invited: 2, silent: 0 });
  });

  it('list a patient who has sent nothing for three days', async () => {
    const clinic = await openClinic(server);
    await clinic.patient();

    await clinic.daysLater(3);

    expect(await clinic.nurse.dashboard({ tile: 'silent' })).toMatchObject([{ silentDays: 3 }]);
  });

  it('count the silence from the latest entry', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await server.advance({ days: 1 });
    await patient.complete('Ankle pumps');

    await clinic.daysLater(2);

    expect(await clinic.nurse.dashboard({ tile: 'silent' })).toEqual([]);
  });
});

describe('silence', () => {
  const silentDaysAt = async (clinic) => (await clinic.nurse.dashboard())[0].silentDays;

  it('does not begin while the start is far off', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ stageDay: -30 });

    await clinic.daysLater(5);

    expect(await silentDaysAt(clinic)).toBeNull();
  });

  it('is counted from the first day that asks for something', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ stageDay: -9 });
    await server.advance({ days: 5 });

    await clinic.daysLater(3);

    expect(await silentDaysAt(clinic)).toBe(3);
  });

  it('ends with a postponement that leaves nothing to do', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await clinic.daysLater(2);
    await clinic.nurse.changeStartDate(patient, '2027-05-01');

    await clinic.daysLater(1);

    expect(await silentDaysAt(clinic)).toBeNull();
  });

  it('goes on through free days once a task has gone by', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ stageDay: -4 });
    await server.advance({ days: 1 });

    await clinic.daysLater(2);

    expect(await silentDaysAt(clinic)).toBe(3);
  });

  it('goes on through free days that follow the publishing of a new version', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ stageDay: -4 });
    await server.advance({ days: 1 });
    await (await addAuthor(clinic)).editAndPublish({ contentItems: [] });

    await clinic.daysLater(2);

    expect(await silentDaysAt(clinic)).toBe(3);
  });

  it('goes on after the last turn of an assessment has lapsed', async () => {
    const clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates: [] } });
    await clinic.patient({ stageDay: 6 });

    await clinic.daysLater(3);

    expect(await silentDaysAt(clinic)).toBe(3);
  });

  it('is counted where only an assessment is asked for', async () => {
    const clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates: [] } });
    await clinic.patient();

    await clinic.daysLater(3);

    expect(await silentDaysAt(clinic)).toBe(3);
  });
});

describe('a silent patient, whose care circle the nurse writes to,', () => {
  async function writtenTo() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const carer = await clinic.carer(patient);
    await clinic.daysLater(3);
    const update = await sendUpdate(clinic.nurse, patient);
    return { patient, carer, update, silent: () => clinic.nurse.dashboard({ tile: 'silent' }) };
  }

  it('is still silent when a carer only reads the update', async () => {
    const { carer, update, silent } = await writtenTo();

    await markRead(carer, update);

    expect(await silent()).toMatchObject([{ silentDays: 3 }]);
  });

  it('is heard from when a carer replies', async () => {
    const { carer, update, silent } = await writtenTo();

    await sendReply(carer, update);

    expect(await silent()).toEqual([]);
  });

  it('is heard from when they read it themselves', async () => {
    const { patient, update, silent } = await writtenTo();

    await markRead(patient, update);

    expect(await silent()).toEqual([]);
  });
});

describe('the audit log', () => {
  const listings = () =>
    server.sql(`select actor_id, enrolment_id from audit_log where subject = 'worklist'`);

  it('names each listed patient once, however often the list refreshes', async () => {
    const clinic = await openClinic(server);
    const { enrolmentId } = await clinic.invite();

    await clinic.nurse.dashboard();
    await clinic.nurse.dashboard();

    expect(await listings()).toEqual([{ actor_id: clinic.nurse.id, enrolment_id: enrolmentId }]);
  });

  it('names them again on the next day', async () => {
    const clinic = await openClinic(server);
    await clinic.invite();
    await clinic.nurse.dashboard();
    await clinic.daysLater(1);

    await clinic.nurse.dashboard();

    expect(await listings()).toHaveLength(2);
  });
});
