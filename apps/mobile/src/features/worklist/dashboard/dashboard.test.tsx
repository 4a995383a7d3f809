import { sendReply, sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { checkAtPoints, pathwayAsking } from '@mendalong/server/dev/testing/questionnaires';
import { pain, testPathway } from '@mendalong/server/dev/testing/testPathway';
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

  expect(await screen.findByText('1 of 2 understood')).toBeOnTheScreen();
});
