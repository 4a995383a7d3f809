/** @jest-environment ./dev/testing/tokyoEnvironment.ts */
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { contentItem, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { press, tick } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let patient, phone;

describe('a phone in Tokyo at 12:30 on 5 March, while it is still 4 March at the clinic,', () => {
  beforeEach(async () => {
    await server.setClock('2026-03-05T03:30:00Z');
    const contentItems = [
      contentItem('Third day', { releaseDayOffset: 3 }),
      contentItem('Fourth day', { releaseDayOffset: 4 }),
    ];
    const clinic = await openClinic(server, { pathway: { ...testPathway, contentItems } });
    patient = await clinic.patient({ startDate: '2026-03-02' });
    phone = await openApp(server, patient);
    await screen.findByText(/^Good afternoon/);
  });

  it('keeps the clinic’s day with no signal, though it holds the plan for 5 March', async () => {
    await phone.untilStored('/plan');
    await phone.setReception('none');

    phone.relaunch();

    expect(await screen.findByText('Day 3')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday, March 4')).toBeOnTheScreen();
  });

  it('credits a tick to 4 March', async () => {
    await tick('Ankle pumps');

    await waitFor(async () =>
      expect(await patient.task('Ankle pumps')).toMatchObject({
        dueDate: '2026-03-04',
        state: 'done',
      })
    );
  });

  it('keeps the content of day 4 hidden', async () => {
    await press(/^Library/);

    expect(await screen.findByText('Third day')).toBeOnTheScreen();
    expect(screen.queryByText('Fourth day')).toBeNull();
  });
});
