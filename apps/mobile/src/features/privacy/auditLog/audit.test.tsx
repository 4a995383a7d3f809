import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { updateRequest } from '@mendalong/server/dev/people/correspondence';
import { resultsFile } from '@mendalong/server/dev/people/results';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, gone, press, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('finds out who viewed a patient’s record', async () => {
  const clinic = await openClinic(server);
  await clinic.nurse.tasksOf(await clinic.invite());
  await clinic.invite({ name: 'Walter Brandt' });
  await openApp(server, await clinic.addStaff({ role: 'admin' }));
  await press('Clinic');
  await press('Audit log');

  await gone('Walter Brandt', { after: () => type('Search by name', 'okafor') });
  await press('Margaret Okafor');

  expect(await screen.findByText('Viewed: Tasks')).toBeOnTheScreen();
});

it('names the operator, and not a deleted account, for what the operator did', async () => {
  const patient = await (await openClinic(server)).patient();
  await server.sql(
    `insert into audit_log (provider_id, enrolment_id, action, subject, is_by_operator, occurred_at)
     select provider_id, id, 'change', 'circle', true, $1 from enrolments`,
    [await patient.serverTime()]
  );
  await openApp(server, patient);
  await press('Account');

  await press('Who has viewed my record');

  expect(await screen.findByText('The operator of this service')).toBeOnTheScreen();
});

it('shows a patient whose space has been archived who viewed their record', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await clinic.nurse.discharge(patient);
  await server.advance({ days: 91 });
  await openApp(server);
  await signIn(patient.email, PASSWORD);

  await press('Who has viewed my record');

  expect(await screen.findByText('Nora Lindqvist')).toBeOnTheScreen();
});

it('tells a patient that an update was sent, and not that it was viewed', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/updates`, updateRequest());
  await openApp(server, patient);
  await press('Account');

  await press('Who has viewed my record');

  expect(await screen.findByText('Sent an update')).toBeOnTheScreen();
  expect(screen.queryByText(/^Viewed/)).toBeNull();
});

it('shows both exports of results in the administrator’s log', async () => {
  const clinic = await openClinic(server);
  await clinic.invite();
  const admin = await clinic.addStaff({ role: 'admin', name: 'Alma Reyes' });
  await resultsFile(admin, clinic.pathwayId, 'figures');
  await resultsFile(admin, clinic.pathwayId, 'patients');
  await openApp(server, admin);
  await press('Clinic');
  await press('Audit log');

  await choose('Member of staff');
  await press('Alma Reyes');

  expect(await screen.findByText(/^Exported a pathway’s figures/)).toBeOnTheScreen();
  expect(screen.getByText(/^Exported a list of results/)).toBeOnTheScreen();
  expect(screen.queryByText('A deleted account')).toBeNull();
});

const readsOf = ({ enrolmentId }) =>
  server.sql(
    `select subject, is_automatic as "isAutomatic" from audit_log
     where action = 'read' and enrolment_id = $1 order by subject`,
    [enrolmentId]
  );
const viewsOf = async (patient) =>
  (await readsOf(patient)).filter((read) => !read.isAutomatic).map((read) => read.subject);

describe('a carer of two, whose app opens in her father’s space', () => {
  let mother, father, phone;

  beforeEach(async () => {
    const clinic = await openClinic(server);
    mother = await clinic.patient();
    father = await clinic.patient({ name: 'Walter Okafor' });
    const daughter = await clinic.carer(mother);
    await acceptAsCarer(daughter, await clinic.carerInvite(father, { email: daughter.email }));
    phone = await openApp(server, daughter);
    await phone.untilStored(`/plan?enrolmentId=${mother.enrolmentId}`);
    await phone.untilStored(`/plan?enrolmentId=${father.enrolmentId}`);
  });

  it('has only a copy of her mother’s record', async () => {
    const parts = ['devices', 'education', 'plan', 'progress', 'updates'];

    await waitFor(async () =>
      expect(await readsOf(mother)).toEqual(
        parts.map((subject) => ({ subject, isAutomatic: true }))
      )
    );
  });

  it('has viewed only his plan', async () => {
    expect(new Set(await viewsOf(father))).toEqual(new Set(['plan']));
  });

  it('has viewed an article that she opens from the copy', async () => {
    await press(/Your first days/);

    await waitFor(async () => expect(await viewsOf(father)).toContain('education'));
  });

  it('has viewed his plan again when she returns to the app', async () => {
    const before = await viewsOf(father);

    phone.returnToApp();

    await waitFor(async () =>
      expect((await viewsOf(father)).length).toBeGreaterThan(before.length)
    );
  });
});

it('logs the update that Today shows a carer as viewed', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const carer = await clinic.carer(patient);
  await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/updates`, updateRequest());

  await openApp(server, carer);

  await waitFor(async () => expect(await viewsOf(patient)).toContain('updates'));
});

it('logs nothing more while a nurse’s phone lies open on a patient', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openApp(server, clinic.nurse);
  await press(/Margaret Okafor/);
  const opened = [
    'alerts',
    'answers',
    'contacts',
    'details',
    'education',
    'progress',
    'tasks',
    'timeline',
    'updates',
    'worklist',
  ];
  await waitFor(async () => expect(await viewsOf(patient)).toEqual(opened));

  await patient.answer('Pain check', pain(9));

  await screen.findByText('Acknowledge');
  expect(await readsOf(patient)).toHaveLength(opened.length);
});
