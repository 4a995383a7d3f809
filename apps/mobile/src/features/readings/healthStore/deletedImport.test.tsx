import { historyOf, revise } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { expectHistory } from '#dev/testing/logEntry.ts';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('shows no total for a day whose imported steps were deleted', async () => {
  const patient = await (await openClinic(server)).patient();
  const phone = await newPhone(server, patient);
  const { healthStore, system } = phone.device;
  healthStore.walk(system.now() - 60_000, 4200);
  phone.launch();
  await press(/^Account/);
  await press(/^Devices/);
  await press('Connect to Apple Health');
  await expectHistory(patient, [{ value: 4200 }]);
  const [steps] = await historyOf(patient, patient);
  await revise(patient, steps, { isDeleted: true });

  healthStore.walk(system.now() - 1000, 1800);
  phone.returnToApp();

  expect(await screen.findByText('Deleted · Mar 1')).toBeOnTheScreen();
});
