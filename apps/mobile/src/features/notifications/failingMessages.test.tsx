import { newAddress, openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const EMAILS_FAILING = /^E-mails have been failing since Mar 1/;
let clinic, admin;

beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
});

async function enrol(fields) {
  await clinic.nurse.post('/enrolments', await clinic.enrolRequest(fields));
  await server.messages();
}

async function failTwoEmails() {
  await server.setChannelsDown(['email', 'sms']);
  await enrol({ name: 'Margaret Okafor', email: newAddress() });
  await enrol({ name: 'Tomas Berg', email: newAddress() });
}

describe('While messages are failing', () => {
  it.each(['Patients', 'Clinic'])('an administrator is told what to do in %s', async (tab) => {
    await failTwoEmails();

    await openAppAt(server, admin, [tab]);

    expect(await screen.findByText(EMAILS_FAILING)).toBeOnTheScreen();
    expect(screen.getByText(/Tell your IT team now/)).toBeOnTheScreen();
  });

  it('one notice names both channels', async () => {
    await failTwoEmails();
    await enrol({ name: 'Ana Ruiz', channel: 'sms', phone: '+12025550142' });
    await enrol({ name: 'Li Wei', channel: 'sms', phone: '+12025550143' });

    await openAppAt(server, admin, ['Patients']);

    expect(await screen.findByText(/^Text messages and e-mails have been/)).toBeOnTheScreen();
  });

  it('the notice goes by itself once a message has been sent', async () => {
    await failTwoEmails();
    await openAppAt(server, admin, ['Clinic']);
    await screen.findByText(EMAILS_FAILING);
    const gone = waitForElementToBeRemoved(() => screen.getByText(EMAILS_FAILING));

    await server.setChannelsDown([]);
    await server.advance({ minutes: 1 });

    await gone;
    expect(screen.queryByText(EMAILS_FAILING)).toBeNull();
  });
});
