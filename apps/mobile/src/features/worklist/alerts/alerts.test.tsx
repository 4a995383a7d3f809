import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain, painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { gone, press, pullToRefresh, type } from '#dev/testing/actions.ts';
import { newPhone, openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

function openDetail({ nurse }, patient) {
  return openAppAt(server, nurse, recordOf(patient));
}

async function openPainAlert() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const painCheck = await patient.assessment('Pain check');
  await patient.answer('Pain check', pain(9));
  const phone = await openDetail(clinic, patient);
  return { clinic, patient, painCheck, phone };
}

it('acknowledges an alert in the nurse’s name', async () => {
  await openPainAlert();

  await press('Acknowledge');

  // Once on the alert, and once in the timeline.
  await waitFor(() =>
    expect(screen.getAllByText('Acknowledged by Nora Lindqvist')).toHaveLength(2)
  );
});

it('says how many breaches an alert has, when it lists only some', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const fastPulses = Array(70).fill({ type: 'heart_rate', value: 150 });
  for (let batch = 0; batch < 3; batch += 1) await log(patient, ...fastPulses);

  await openDetail(clinic, patient);

  expect(await screen.findByText(/^210 in all/)).toBeOnTheScreen();
});

it('resolves an alert with a note', async () => {
  const { clinic, patient } = await openPainAlert();

  await press('Resolve');
  await type('What was done?', 'Phoned her.');
  await press('Mark as resolved');
  await screen.findByText(/^No open alerts/);

  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([
    { state: 'resolved', note: 'Phoned her.' },
  ]);
});

it('stops a resolve when a breach arrived while the nurse was typing', async () => {
  const { patient, painCheck } = await openPainAlert();
  await press('Resolve');
  await type('What was done?', 'Phoned her.');
  await patient.sync(await patient.responseRecord(painCheck, pain(10)));

  await press('Mark as resolved');

  expect(await screen.findByText(/A new report arrived/)).toBeOnTheScreen();
});

describe('a note that is being typed', () => {
  async function typeNote() {
    const { clinic, patient, phone } = await openPainAlert();
    const theAlert = async () => (await clinic.nurse.alertsOf(patient))[0];
    await press('Resolve');
    await type('What was done?', 'Phoned her.');
    return {
      phone,
      notes: async () => (await theAlert()).history.map(({ note }) => note),
      colleagueResolves: async () => {
        const colleague = await clinic.addStaff({ name: 'Sam Reyes' });
        await colleague.resolve(patient, await theAlert(), 'Spoke to her son.');
      },
    };
  }

  it('can still be added after a colleague has resolved the alert', async () => {
    const { notes, colleagueResolves } = await typeNote();
    await colleagueResolves();
    await screen.findByText('Spoke to her son.');

    await press('Add my note');
    await screen.findByText('Note added');

    expect(await notes()).toEqual(['Spoke to her son.', 'Phoned her.']);
  });

  it('is saved once, and shown as saved, on a second try after a lost reply', async () => {
    const { phone, notes } = await typeNote();
    phone.signal.set('oneWay');
    await press('Mark as resolved');
    await waitFor(async () => expect(await notes()).toHaveLength(1));
    await screen.findByRole('button', { name: 'Mark as resolved', busy: false });
    phone.signal.set('good');

    await press('Mark as resolved');
    await screen.findByText('Alert resolved');

    expect(await notes()).toEqual(['Phoned her.']);
  });
});

it('takes the threshold out of the heading once it has changed, and gives each value its own', async () => {
  const { clinic, patient, painCheck } = await openPainAlert();
  await clinic.nurse.put(`/enrolments/${patient.enrolmentId}/thresholds/${painRule.id}`, {
    threshold: 4,
  });

  await patient.sync(await patient.responseRecord(painCheck, pain(5)));

  expect(await screen.findByText('Threshold: above 4')).toBeOnTheScreen();
  expect(screen.queryByText(/is above 7/)).toBeNull();
});

it('shows both numbers of a blood pressure', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await log(patient, { type: 'blood_pressure', value: 190, value2: 110 });

  await openDetail(clinic, patient);

  expect(await screen.findByText('190/110 mmHg')).toBeOnTheScreen();
});

it('shows a new alert on pulling down, where the live connection cannot get through', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await newPhone(server, clinic.nurse);
  const socketThatNeverOpens = { close: () => undefined };
  phone.device.sockets.open = () => socketThatNeverOpens;
  phone.launch();
  await press('Margaret Okafor');
  await screen.findByText('No open alerts.');
  await patient.answer('Pain check', pain(9));

  pullToRefresh();

  expect(
    await screen.findByText('The answer to “How bad is your pain?” is above 7')
  ).toBeOnTheScreen();
});

it('stops saying that there are no alerts once it cannot check', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await openDetail(clinic, patient);
  const loseSignal = () => phone.setReception('none').then(pullToRefresh);

  expect(await gone('No open alerts.', { after: loseSignal })).toBeNull();
});
