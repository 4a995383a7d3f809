import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, gone, pickDate, press, type } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function openClinicTab(clinic) {
  const admin = await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  await openApp(server, admin);
  await press('Clinic');
  return admin;
}

it('invites a member of staff, and shows how the invite stands', async () => {
  await openClinicTab(await openClinic(server));
  await press('Staff');
  await press('Invite staff');

  await type('Full name', 'Priya Nair');
  await pickDate('Date of birth', '1990-02-11');
  await type('E-mail address', 'priya@example.test');
  await press('Send invite');

  expect(await screen.findByText(/^Invited, and not joined yet/)).toBeOnTheScreen();
});

it('hands a deactivated nurse’s patients to the chosen colleague', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.invite();
  await clinic.addStaff({ name: 'Priya Nair' });
  const admin = await openClinicTab(clinic);
  await press('Staff');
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
  await openClinicTab(clinic);
  await press('Staff');
  await press('Samuel Adeyemi (you)');

  await press('Change role');
  await choose('Staff');
  await press('Save role');

  await screen.findByLabelText('Account');
  expect(screen.queryByLabelText('Clinic')).toBeNull();
});

it('cancels a deletion request', async () => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).post('/account/deletion');
  await openClinicTab(clinic);
  await press('Deletion requests');

  await press('Cancel request');
  await press('Restore the account');

  expect(await screen.findByText('No requests are waiting')).toBeOnTheScreen();
});

it('finds out who viewed a patient’s record', async () => {
  const clinic = await openClinic(server);
  await clinic.nurse.tasksOf(await clinic.invite());
  await clinic.invite({ name: 'Walter Brandt' });
  await openClinicTab(clinic);
  await press('Audit log');
  await screen.findByText('Walter Brandt');

  await type('Search by name', 'okafor');
  await gone('Walter Brandt');
  await press('Margaret Okafor');

  expect(await screen.findByText(/Viewed · Tasks$/)).toBeOnTheScreen();
});

it('tells a nurse on Patient Detail that the patient has asked for deletion', async () => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).post('/account/deletion');
  await openApp(server, clinic.nurse);

  await press('Margaret Okafor');

  expect(await screen.findByText(/will be erased on Mar 29, 2027/)).toBeOnTheScreen();
  expect(screen.queryByText('Move stage')).toBeNull();
});
