import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { tailoredPathway } from '@mendalong/server/dev/testing/tailoredPathway';
import { screen } from '@testing-library/react-native';
import { choose, pickDate, pickTime, press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function beginEnrolling() {
  const { nurse } = await openClinic(server, { pathway: tailoredPathway });
  await openAppAt(server, nurse, ['Dashboard', 'EnrolPatient']);
  await type('Full name', 'Ada Byron');
  await pickDate('Date of birth', '1950-12-10');
  await type('E-mail address', 'ada@example.test');
  return nurse;
}

it('enrols with the time, the option and the target that the pathway asks for', async () => {
  const nurse = await beginEnrolling();

  await pickTime('Procedure time', '18:00');
  await choose('Yes');
  await type(/^Dry weight/, '71,4');
  await press('Enrol and send invite');
  await screen.findByText('Born Dec 10, 1950');

  const [patient] = await nurse.dashboard();
  expect(await nurse.detailOf(patient)).toMatchObject({ startTime: '18:00', gaps: [] });
});

it('enrols nobody while a target is not a number', async () => {
  const nurse = await beginEnrolling();

  await type(/^Dry weight/, 'heavy');
  await press('Enrol and send invite');

  await screen.findByText(/Enter a number/);
  expect(await nurse.dashboard()).toEqual([]);
});
