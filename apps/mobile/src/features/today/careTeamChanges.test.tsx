import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { gone, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const CHANGE = /^Add “Water tablet” from Mar 3/;
const ALL_SET = /all set/;

/** Nothing is due today, so only the change stands in the way of "You're all set". */
async function openWithChange() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: -5 });
  await clinic.nurse.decide(patient, {
    action: 'add_task',
    title: 'Water tablet',
    instructions: '',
    frequency: 'daily',
    from: '2027-03-03',
    until: null,
  });
  const phone = await openApp(server, patient);
  await screen.findByText(CHANGE);
  return { clinic, patient, phone };
}

it('does not say that all is set while a change is unconfirmed', async () => {
  await openWithChange();

  expect(screen.queryByText(ALL_SET)).toBeNull();
});

it('takes a confirmation with no signal, and sends it later', async () => {
  const { clinic, patient, phone } = await openWithChange();
  await phone.setReception('none');

  await gone(CHANGE, { after: () => press('I have read this') });
  await phone.setReception('good');

  await waitFor(async () =>
    expect((await clinic.nurse.detailOf(patient)).unconfirmedChangeAt).toBeNull()
  );
});
