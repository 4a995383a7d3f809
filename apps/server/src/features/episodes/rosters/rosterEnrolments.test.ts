import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { longRoster } from '#dev/people/rosters';
import { openClinic } from '#dev/testing/clinic';
import { hangChannel } from '#dev/testing/hangChannel';
import { enrolRows, previewFile } from '#dev/testing/rosters';
import { serverForTests } from '#dev/testing/serverForTests';
import { stoma, tailoredPathway } from '#dev/testing/tailoredPathway';

const server = serverForTests();

const FILE = `Name,DOB,Email,Start date
Edith Moss,1948-05-15,edith@example.test,2027-03-10
José Muñoz,1950-04-03,jose@example.test,2027-03-11`;

const episodes = () =>
  server.sql(
    `select enrolments.id, name, start_time, assigned_staff_id
     from enrolments join users on users.id = patient_id order by name`
  );
const outcomesOf = (rows) => rows.map(({ outcome }) => outcome);

describe('Roster import: enrolling', () => {
  it('stores and sends nothing before staff confirm', async () => {
    await previewFile(await openClinic(server), FILE);

    expect(await episodes()).toEqual([]);
    expect(await server.messages()).toEqual([]);
  });

  it('enrols and invites each row', async () => {
    const clinic = await openClinic(server);
    const { rows } = await previewFile(clinic, FILE);

    expect(await enrolRows(clinic.nurse, rows)).toEqual([
      { number: 2, outcome: 'enrolled', reasons: [] },
      { number: 3, outcome: 'enrolled', reasons: [] },
    ]);
    expect((await server.messages()).map(({ to }) => to).sort()).toEqual([
      'edith@example.test',
      'jose@example.test',
    ]);
  });

  it('stores the time, assignee, option and target of a row', async () => {
    const clinic = await openClinic(server, { pathway: tailoredPathway });
    const colleague = await clinic.addStaff({ name: 'Tomás Reyes' });
    const { rows } = await previewFile(
      clinic,
      'Name;DOB;Email;Time;Nurse;Stoma;Dry weight (kg)\nEdith Moss;1948-05-15;edith@example.test;0730;tomas reyes;sí;71,5'
    );

    await enrolRows(clinic.nurse, rows);

    expect(rows[0].request).toMatchObject({
      options: { [stoma.id]: true },
      targets: { weight: 71.5 },
    });
    const [{ id }] = await episodes();
    expect(await bodyOf(clinic.nurse.get(`/enrolments/${id}`))).toMatchObject({
      startTime: '07:30',
      assignedStaffId: colleague.id,
      gaps: [],
    });
  });

  it('enrols the good rows when another has gone bad since the preview', async () => {
    const clinic = await openClinic(server);
    const { rows } = await previewFile(clinic, FILE);
    await clinic.invite({ email: 'edith@example.test' });

    expect(await enrolRows(clinic.nurse, rows)).toEqual([
      {
        number: 2,
        outcome: 'refused',
        reasons: ['That e-mail address already belongs to someone else’s account.'],
      },
      { number: 3, outcome: 'enrolled', reasons: [] },
    ]);
  });

  it('queues its invites behind sign-in codes, which have priority 0', async () => {
    const clinic = await openClinic(server);
    hangChannel(server.running.inbox, 'email');

    await enrolRows(clinic.nurse, (await previewFile(clinic, FILE)).rows);

    const queued = `select priority from graphile_worker.jobs where task_identifier like 'send_invite%'`;
    expect(await server.sql(queued)).toEqual([{ priority: 1 }, { priority: 1 }]);
  });

  it('sends more invites than any rate limit allows one person', async () => {
    const clinic = await openClinic(server);
    const { rows } = await previewFile(clinic, longRoster(25));

    await enrolRows(clinic.nurse, rows);

    expect(await server.messages()).toHaveLength(25);
  });
});

describe('Roster import: the same file twice', () => {
  async function enrolOnce() {
    const clinic = await openClinic(server);
    const { rows } = await previewFile(clinic, FILE);
    await enrolRows(clinic.nurse, rows);
    const [{ id }] = await episodes();
    return { clinic, rows, edith: `/enrolments/${id}` };
  }

  async function expectNobodyNew({ clinic, rows }) {
    const again = await previewFile(clinic, FILE);
    expect(again.rows.map(({ verdict }) => verdict)).toEqual([
      'already_enrolled',
      'already_enrolled',
    ]);
    expect(outcomesOf(await enrolRows(clinic.nurse, rows))).toEqual([
      'already_enrolled',
      'already_enrolled',
    ]);
    expect(await episodes()).toHaveLength(2);
  }

  it('enrols and invites nobody again after a lost reply', async () => {
    await expectNobodyNew(await enrolOnce());

    expect(await server.messages()).toHaveLength(2);
  });

  it('enrols nobody again after an address was corrected', async () => {
    const first = await enrolOnce();
    const details = {
      name: 'Edith Moss',
      dateOfBirth: '1948-05-15',
      recordNumber: '',
      language: 'en',
      phone: '',
    };
    await bodyOf(
      first.clinic.nurse.put(`${first.edith}/details`, { ...details, email: 'moss@example.test' })
    );

    await expectNobodyNew(first);
  });

  it('enrols nobody again after a start date was corrected', async () => {
    const first = await enrolOnce();
    await bodyOf(first.clinic.nurse.post(`${first.edith}/start-date`, { startDate: '2027-03-20' }));

    await expectNobodyNew(first);
  });

  it('enrols nobody again after a discharge', async () => {
    const first = await enrolOnce();
    await bodyOf(first.clinic.nurse.post(`${first.edith}/discharge`, {}));

    await expectNobodyNew(first);
  });

  it.each([
    ['the same addresses', FILE],
    ['other addresses', FILE.replaceAll('@', '2@')],
  ])(
    'enrols each patient once when two nurses send it at once, with %s',
    async (_case, secondFile) => {
      const clinic = await openClinic(server);
      const colleague = await clinic.addStaff({});
      const [first, second] = [
        await previewFile(clinic, FILE),
        await previewFile(clinic, secondFile),
      ];

      const replies = await Promise.all([
        enrolRows(clinic.nurse, first.rows),
        enrolRows(colleague, second.rows),
      ]);

      expect(outcomesOf(replies.flat()).sort()).toEqual([
        'already_enrolled',
        'already_enrolled',
        'enrolled',
        'enrolled',
      ]);
      expect(await episodes()).toHaveLength(2);
    }
  );
});
