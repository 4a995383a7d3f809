import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

describe('a nurse in New York sees the date on which a pulse was taken in Tokyo', () => {
  beforeEach(async () => {
    const clinic = await openClinic(server);
    const when = { start: '2027-02-28T22:00:00Z', date: '2027-03-01' };
    const patient = await clinic.patient();
    await log(patient, { type: 'heart_rate', value: 140, ...when });
    await openAppAt(server, clinic.nurse, recordOf(patient));
  });

  it('on its alert', async () => {
    expect(await screen.findByText(/^Mar 1 where measured \(5:00\sPM here\)/)).toBeOnTheScreen();
  });

  it('in the list of readings', async () => {
    await press(/^Readings/);

    expect(await screen.findByText(/^Heart rate · Mar 1 where measured/)).toBeOnTheScreen();
  });
});
