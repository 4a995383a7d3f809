import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, pickDate, press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function openStaffList(clinic) {
  const admin = await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  await openAppAt(server, admin, ['Clinic', 'StaffList']);
  return admin;
}

it('invites a member of staff, and shows how the invite stands', async () => {
  await openStaffList(await openClinic(server));
  await press('Invite staff');

  await type('Full name', 'Priya Nair');
  await pickDate('Date of birth', '1990-02-11');
  await type('E-mail address', 'priya@example.test');
  await press('Send invite');

  expect(await screen.findByText(/^Invited, and not joined yet/)).toBeOnTheScreen();
});

it('asks before inviting a member of staff who would be a child', async () => {
  await openStaffList(await openClinic(server));
  await press('Invite staff');
  await type('Full name', 'Priya Nair');
  await pickDate('Date of birth', '2019-02-11');
  await type('E-mail address', 'priya@example.test');

  await press('Send invite');

  expect(await screen.findByText(/this person is 8 years old/)).toBeOnTheScreen();
});

it('hands a deactivated nurse’s patients to the chosen colleague', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.invite();
  await clinic.addStaff({ name: 'Priya Nair' });
  const admin = await openStaffList(clinic);
  await press('Nora Lindqvist');

  await press('Deactivate');
  await choose('Priya Nair');
  await press('Deactivate the account');

  await screen.findByText('Deactivated');
  expect((await admin.detailOf(patient)).assignedStaffName).toBe('Priya Nair');
});

it('takes the Clinic tab from an administrator who makes themselves staff', async () => {
  const clinic = await openClinic(server);
  await clinic.addStaff({ role: 'admin' });
  await openStaffList(clinic);
  await press('Samuel Adeyemi (you)');

  await press('Change role');
  await choose('Staff');
  await press('Save role');

  await screen.findByLabelText('Account');
  expect(screen.queryByLabelText('Clinic')).toBeNull();
});
