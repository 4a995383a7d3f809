import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

describe('a nurse in New York sees the date on which a pulse was taken in Tokyo', () => {
  beforeEach(async () => {
    const clinic = await openClinic(server);
    const when = { start: '2027-02-28T22:00:00Z', date: '2027-03-01' };
    await log(await clinic.patient(), { type: 'heart_rate', value: 140, ...when });
    await openApp(server, clinic.nurse);
    await press('Margaret Okafor');
  });

  it('on its alert', async () => {
    expect(await screen.findByText(/^Mar 1 where measured \(5:00\sPM here\)/)).toBeOnTheScreen();
  });

  it('in the list of readings', async () => {
    await press(/^Readings/);

    expect(await screen.findByText(/^Heart rate · Mar 1 where measured/)).toBeOnTheScreen();
  });
});
