import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { threeAlertsPathway } from '@mendalong/server/dev/testing/threeAlerts';
import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { goBack, press, tick, type } from '#dev/testing/actions.ts';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic;
let patient;
let painCheck;
let phone;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: threeAlertsPathway });
  patient = await clinic.patient();
  painCheck = await patient.assessment('Pain check');
  await patient.answer('Pain check', pain(9));
  phone = await newPhone(server, clinic.nurse);
});

const alerts = () => clinic.nurse.alertsOf(patient);
const states = async () => (await alerts()).map(({ state }) => state);
const raiseAnother = () => log(patient, { type: 'blood_pressure', value: 190, value2: 90 });

async function typeNote() {
  phone.launch();
  await press('Margaret Okafor');
  await press('Resolve all');
  await type('What was done?', 'Phoned her.');
}

describe('Several alerts at once', () => {
  it('acknowledges and resolves a check-in’s three alerts in 7 taps from the list and back', async () => {
    phone.launch();
    const taps = [
      () => press('Margaret Okafor'),
      () => press('Acknowledge all'),
      () => press('Acknowledge 3 alerts').then(() => screen.findByText('3 alerts acknowledged')),
      () => press('Resolve all'),
      () => type('What was done?', 'Phoned her.'),
      () => press('Mark 3 as resolved').then(() => screen.findByText(/^No open alerts/)),
      goBack,
    ];

    for (const tap of taps) await tap();

    expect(await screen.findByRole('button', { name: 'Enrol' })).toBeOnTheScreen();
    const handled = {
      history: [{ kind: 'acknowledged' }, { kind: 'resolved', note: 'Phoned her.' }],
    };
    expect(await alerts()).toMatchObject([handled, handled, handled]);
  });

  it('opens a lesser alert in place, with buttons of its own', async () => {
    phone.launch();
    await press('Margaret Okafor');

    await press(/is above 3/);

    expect(await screen.findAllByRole('button', { name: 'Acknowledge' })).toHaveLength(2);
  });

  it('leaves open the one that the nurse unticks', async () => {
    await typeNote();
    await tick(/is above 7/);

    await press('Mark 2 as resolved');
    await screen.findByText('2 alerts resolved');

    expect(await alerts()).toMatchObject([
      { state: 'open', rule: { severity: 'high' } },
      { state: 'resolved' },
      { state: 'resolved' },
    ]);
  });

  it('tells of an alert that arrives while she types', async () => {
    await typeNote();

    await raiseAnother();

    expect(await screen.findByText(/It is not one of these/)).toBeOnTheScreen();
  });

  it('stops her at an alert that arrived meanwhile, even with no live connection', async () => {
    phone.device.sockets.open = () => ({ close: () => undefined });
    await typeNote();
    await raiseAnother();

    await press('Mark 3 as resolved');

    expect(await screen.findByRole('button', { name: 'See the alert' })).toBeOnTheScreen();
    expect(await states()).toEqual(['open', 'resolved', 'resolved', 'resolved']);
  });

  it('resolves on a second try, once she has been shown a new breach', async () => {
    await typeNote();
    await patient.sync(await patient.responseRecord(painCheck, pain(4)));
    await press('Mark 3 as resolved');
    await screen.findByText(/A new report arrived/);
    // The page behind the sheet shows the answer too, and may have it first.
    await within(screen.UNSAFE_getByType(Modal)).findByText('4');

    await press('Mark 3 as resolved');

    expect(await screen.findByText('3 alerts resolved')).toBeOnTheScreen();
  });

  it('puts her note on all three when a colleague has resolved one', async () => {
    await typeNote();
    const colleague = await clinic.addStaff({ name: 'Sam Reyes' });
    await colleague.resolve(patient, (await alerts())[0], 'Spoke to her son.');
    await screen.findByText('Spoke to her son.');

    await press('Mark 2 as resolved');
    await screen.findByText('2 alerts resolved');

    const lastNotes = (await alerts()).map(({ history }) => history.at(-1).note);
    expect(lastNotes).toEqual(['Phoned her.', 'Phoned her.', 'Phoned her.']);
  });
});
