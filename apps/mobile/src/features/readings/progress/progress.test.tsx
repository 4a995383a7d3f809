import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, press, tick } from '#dev/testing/actions.ts';
import { openLogEntry } from '#dev/testing/logEntry.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const yesterdaysWeight = { type: 'weight', value: 70, start: '2027-02-28T12:00:00Z' };
let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  await server.sql(`update users set units = '{"weightUnit": "kg"}'`);
});

/** What a screen reader says of a chart. */
async function summaryOf(title) {
  const chart = await screen.findByRole('img', { name: new RegExp(`^Chart of ${title}`) });
  return chart.props['aria-label'];
}

describe('Progress', () => {
  it('says "No entries yet." to a new patient', async () => {
    await openAppAt(server, patient, ['Progress']);

    expect(await screen.findByText('No entries yet.')).toBeOnTheScreen();
  });

  it('starts each chart of all days at its own first value', async () => {
    const lastYear = { type: 'weight', value: 70, start: '2026-01-10T12:00:00Z' };
    await log(patient, lastYear, { type: 'heart_rate', value: 70, start: '2027-02-10T12:00:00Z' });
    await openAppAt(server, patient, ['Progress']);

    await choose('All days');

    expect(await summaryOf('Heart rate')).toContain('Feb 10, 2027 to Mar 1, 2027');
  });

  it('drops a reading that was deleted with no signal, after a cold start too', async () => {
    await log(patient, yesterdaysWeight, { type: 'weight', value: 17 });
    const phone = await openLogEntry(server, patient, 'Weight');
    await phone.setReception('none');
    await press(/^17 kg/);
    await press('Delete entry');
    await press('Delete');
    await screen.findByText('Deleted: 17 kg');

    phone.relaunch();
    await press(/^Progress/);

    expect(await summaryOf('Weight')).toContain('lowest 70 kg');
  });

  it('gives pressures that were measured as the lowest and the highest', async () => {
    const yesterdays = {
      type: 'blood_pressure',
      value: 150,
      value2: 70,
      start: '2027-02-28T12:00:00Z',
    };
    await log(patient, yesterdays, { type: 'blood_pressure', value: 118, value2: 95 });

    await openAppAt(server, patient, ['Progress']);

    expect(await summaryOf('Blood pressure')).toContain('lowest 118/95 mmHg, highest 150/70 mmHg');
  });

  it('gives no average of a watch’s extremes', async () => {
    await log(
      patient,
      ...[60, 113].map((value) => ({ type: 'heart_rate', source: 'health_store', value }))
    );

    await openAppAt(server, patient, ['Progress']);
    await press(/^Heart rate/);

    expect(await screen.findByText(/^There is no average/)).toBeOnTheScreen();
    expect(screen.queryByText('Average')).toBeNull();
  });

  it('counts a tick that is still waiting to be sent', async () => {
    const phone = await openApp(server, patient);
    await phone.untilStored('/progress');
    await screen.findByText('Ankle pumps');
    await phone.setReception('none');

    await tick('Ankle pumps');
    await press(/^Progress/);

    expect(await summaryOf('Tasks completed')).toContain('Today so far 50%');
  });

  it('offers no Log Entry to a carer without task permission', async () => {
    await log(patient, yesterdaysWeight);

    await openAppAt(server, await clinic.carer(patient), ['Progress']);
    await summaryOf('Weight');

    expect(screen.queryByText('Log an entry')).toBeNull();
  });
});
