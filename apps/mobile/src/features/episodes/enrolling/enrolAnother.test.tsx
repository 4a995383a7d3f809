import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { tailoredPathway } from '@mendalong/server/dev/testing/tailoredPathway';
import { screen } from '@testing-library/react-native';
import { choose, pickDate, pickTime, press, select, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

describe('"Enrol another"', () => {
  let nurse;
  beforeEach(async () => {
    const clinic = await openClinic(server, { pathway: tailoredPathway });
    nurse = clinic.nurse;
    await clinic.addStaff({ name: 'Priya Shah' });
    await openAppAt(server, nurse, ['Dashboard', 'EnrolPatient']);
    await type('Full name', 'Ada Byron');
    await pickDate('Date of birth', '1950-12-10');
    await type('Record number (optional)', 'A-1');
    await pickDate('Start date', '2027-03-09');
    await pickTime('Procedure time', '18:00');
    await choose('Yes');
    await type(/^Dry weight/, '71');
    await select('Assign to', 'Priya Shah');
    await type('E-mail address', 'ada@example.test');
    await type('Phone number', '202 555 0177');
    await choose('Text message');
    await press('Send invite and enrol another');
    await screen.findByText('Ada Byron is enrolled');
  });

  async function enrolBen() {
    await type('Full name', 'Ben Ito');
    await pickDate('Date of birth', '1948-05-15');
    await type('E-mail address', 'ben@example.test');
    await type('Phone number', '202 555 0178');
    await press('Enrol and send invite');
    await screen.findByText('Born May 15, 1948');
    const patients = await nurse.dashboard({ scope: 'all' });
    return nurse.detailOf(patients.find(({ name }) => name === 'Ben Ito'));
  }

  it('keeps the start date and the assignee', async () => {
    expect(await enrolBen()).toMatchObject({
      startDate: '2027-03-09',
      assignedStaffName: 'Priya Shah',
    });
  });

  it('keeps the way that invites are sent', async () => {
    await enrolBen();

    expect(await server.messagesTo('+12025550178')).toMatchObject([{ channel: 'sms' }]);
  });

  it('clears everything about the person', () => {
    for (const label of [
      'Full name',
      /^Record number/,
      /^Dry weight/,
      'E-mail address',
      'Phone number',
    ]) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    }
    expect(screen.getByLabelText('Date of birth, Choose')).toBeOnTheScreen();
    expect(screen.getByLabelText('Procedure time, Choose')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
  });
});
