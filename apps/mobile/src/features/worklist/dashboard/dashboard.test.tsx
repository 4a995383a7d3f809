import { sendReply, sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { checkAtPoints, pathwayAsking } from '@mendalong/server/dev/testing/questionnaires';
import { pain, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { screen } from '@testing-library/react-native';
import { gone, press, select, tick, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function openDashboardWithAda(clinic) {
  await clinic.patient({ name: 'Ada Byron' });
  await openApp(server, clinic.nurse);
  await screen.findByText('Ada Byron');
}

it('shows the administrator of a clinic with no published pathway where to begin', async () => {
  const clinic = await openClinic(server);
  await server.sql('update pathways set version_id = null where id = $1', [clinic.pathwayId]);
  await openApp(server, await clinic.addStaff({ role: 'admin' }));

  await press('Set up the clinic');

  expect(await screen.findByText('Pathways')).toBeOnTheScreen();
});

it('says whom the nurse covers for', async () => {
  const clinic = await openClinic(server);
  const colleague = await clinic.addStaff({ name: 'Omar Haddad' });
  await colleague.put('/availability', { isAway: true, coverId: clinic.nurse.id });

  await openApp(server, clinic.nurse);

  expect(await screen.findByText(/colleagues who are away: Omar Haddad/)).toBeOnTheScreen();
});

async function openDashboardWithBenInPain() {
  const clinic = await openClinic(server);
  const ben = await clinic.patient({ name: 'Ben Ito' });
  await ben.answer('Pain check', pain(9));
  await server.advance({ minutes: 12 });
  const phone = await openApp(server, clinic.nurse);
  return { clinic, ben, phone };
}

it('gives the cause of an alert, and how long it has waited', async () => {
  await openDashboardWithBenInPain();

  expect(await screen.findByText('9 · 12 min')).toBeOnTheScreen();
  expect(screen.getByText('How bad is your pain?')).toBeOnTheScreen();
});

it('counts the wait on, even with no signal', async () => {
  const { phone } = await openDashboardWithBenInPain();
  await screen.findByText('9 · 12 min');
  await phone.setReception('none');

  phone.device.system.clockOffsetMs += 2 * HOUR_MS;
  phone.returnToApp();

  expect(await screen.findByText('9 · 2 h')).toBeOnTheScreen();
});

it('shows no zero that it could not refresh', async () => {
  const { phone } = await openDashboardWithBenInPain();
  await screen.findByLabelText('Unanswered: 0');

  await phone.setReception('none');
  phone.returnToApp();

  expect(await screen.findByLabelText('Unanswered: —')).toBeOnTheScreen();
});

it('tells a screen reader the wait in full, and what an icon stands for', async () => {
  const { clinic, ben } = await openDashboardWithBenInPain();

  await sendReply(ben, await sendUpdate(clinic.nurse, ben));

  expect(await screen.findByHintText('Open for 12 minutes. Needs an answer')).toBeOnTheScreen();
});

it('says when a colleague has acknowledged the alert', async () => {
  const { clinic, ben } = await openDashboardWithBenInPain();
  await screen.findByText('Not acknowledged');

  await clinic.nurse.acknowledge(ben, (await clinic.nurse.alertsOf(ben))[0]);

  expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
  expect(screen.queryByText('Not acknowledged')).toBeNull();
});

it('still names a filter once the dropdowns are hidden', async () => {
  await openDashboardWithAda(await openClinic(server));
  await press('Filters');
  await select('Alerts', 'High');

  await press('Hide the filters');

  expect(await screen.findByText('Alerts: High')).toBeOnTheScreen();
});

it('clears every filter with one press', async () => {
  await openDashboardWithAda(await openClinic(server));
  await press('Filters');
  await select('Alerts', 'High');
  await tick(/^Silent/);
  await screen.findByText('No patients match');

  await press('Clear');

  expect(await screen.findByText('Ada Byron')).toBeOnTheScreen();
});

it('filters by pathway', async () => {
  const clinic = await openClinic(server);
  await clinic.patient({ name: 'Ben Ito', pathwayId: await clinic.addPathway('Hip', testPathway) });
  await openDashboardWithAda(clinic);

  await press('Filters');
  await gone('Ada Byron', { after: () => select('Pathway', 'Hip') });

  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Byron')).toBeNull();
});

it('filters by stage', async () => {
  const clinic = await openClinic(server);
  await clinic.patient({ name: 'Ben Ito', stageDay: 9 });
  await openDashboardWithAda(clinic);

  await press('Filters');
  await gone('Ada Byron', { after: () => select('Stage', 'Getting stronger') });

  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Byron')).toBeNull();
});

it('filters by alert', async () => {
  const clinic = await openClinic(server);
  const ben = await clinic.patient({ name: 'Ben Ito' });
  await ben.answer('Pain check', pain(9));
  await openDashboardWithAda(clinic);

  await press('Filters');
  await gone('Ada Byron', { after: () => select('Alerts', 'High') });

  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Byron')).toBeNull();
});

it('narrows to those who owe one time point, and says when it closes', async () => {
  const clinic = await openClinic(server, { pathway: pathwayAsking(checkAtPoints) });
  await clinic.patient({ name: 'Ben Ito', stageDay: 6 });
  await clinic.patient({ name: 'Ada Byron', stageDay: 3 });
  await openApp(server, clinic.nurse);

  await press('Filters');
  await select('Questionnaire', 'Open');
  await screen.findByText('Pain check, First days · closes today');
  await select('Which one', 'Pain check');
  await select('Time point', '1 week');

  expect(await screen.findByText('Pain check, 1 week · closes in 2 days')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Byron')).toBeNull();
});

it('says how long ago an overdue time point closed', async () => {
  const clinic = await openClinic(server, { pathway: pathwayAsking(checkAtPoints) });
  await clinic.patient({ stageDay: 3 });
  await clinic.daysLater(2);
  await openApp(server, clinic.nurse);

  await press('Filters');
  await select('Questionnaire', 'Overdue');

  expect(await screen.findByText('Pain check, First days · closed 2 days ago')).toBeOnTheScreen();
});

it('filters to the patients who wait for an answer, from their tile', async () => {
  const clinic = await openClinic(server);
  const ben = await clinic.patient({ name: 'Ben Ito' });
  await sendReply(ben, await sendUpdate(clinic.nurse, ben));
  await openDashboardWithAda(clinic);

  await gone('Ada Byron', { after: () => tick('Unanswered: 1') });

  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Byron')).toBeNull();
});

it('Contact note: a follow-up that comes due reaches the open dashboard', async () => {
  const clinic = await openClinic(server);
  const ben = await clinic.patient({ name: 'Ben Ito' });
  await clinic.nurse.noteContact(ben, { followUp: 'in_two_hours' });
  await openDashboardWithAda(clinic);
  await screen.findByLabelText('Follow-ups: 0');

  await server.advance({ minutes: 121 });

  expect(await screen.findByText('Follow-up due')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Follow-ups: 1')).toBeOnTheScreen();
});

it('leads from a search of my patients to a colleague’s patient', async () => {
  const clinic = await openClinic(server);
  await clinic.invite({ name: 'Rosa Jiménez' });
  await openApp(server, await clinic.addStaff({ name: 'Priya Shah' }));
  await press('Search');
  await type('Name or number', 'jimenez');
  await screen.findByText('None of your patients match');

  await press('Look in all patients');

  expect(await screen.findByText('Rosa Jiménez')).toBeOnTheScreen();
});

it('shows how much of the released education a patient has understood', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: 5 });
  const mark = { kind: 'content_mark', contentItemId: testPathway.contentItems[0].id };
  await patient.sync({ ...(await patient.newChange()), ...mark, mark: 'understood' });

  await openApp(server, clinic.nurse);

  expect(await screen.findByText(/1\/2 understood/)).toBeOnTheScreen();
});
