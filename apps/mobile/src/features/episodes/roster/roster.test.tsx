import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { tailoredPathway } from '@mendalong/server/dev/testing/tailoredPathway';
import { screen } from '@testing-library/react-native';
import { choose, pickDate, press, select, tick } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { chooseRoster, confirmRoster, ROSTER_HEADER } from '#dev/testing/roster.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const ADA = 'Ada Byron,1950-12-10,ada@example.test,2027-03-09';
const NO_BIRTH_DATE = 'Ben Ito,1948,ben@example.test,2027-03-09';
const CHILD = 'Cai Wu,2020-01-20,cai@example.test,2027-03-09';

async function openFile(lines, clinicOptions) {
  const clinic = await openClinic(server, clinicOptions);
  const phone = await openAppAt(server, clinic.nurse, ['Dashboard', 'ImportRoster']);
  await chooseRoster(phone, lines);
  return { clinic, phone };
}

async function previewRows(rows) {
  const opened = await openFile([ROSTER_HEADER, ...rows]);
  await press('Check the rows');
  await screen.findByText('Check before you enrol');
  return opened;
}

describe('Roster import', () => {
  it('leads from the patient list and back, to the new patients', async () => {
    const { nurse } = await openClinic(server);
    const phone = await openApp(server, nurse);
    await press('Enrol');
    await press(/Import a list/);
    await chooseRoster(phone, [ROSTER_HEADER, ADA]);
    await press('Check the rows');
    await confirmRoster();

    await press('Done');

    expect(await screen.findByRole('button', { name: /Ada Byron/ })).toBeOnTheScreen();
  });

  it('enrols nobody before the nurse confirms', async () => {
    const { clinic } = await previewRows([ADA]);

    await press('Enrol 1 patient');
    await screen.findByText('Send 1 invite?');

    expect(await clinic.nurse.dashboard()).toEqual([]);
  });

  it('lists the problems first', async () => {
    await previewRows([ADA, CHILD, NO_BIRTH_DATE]);

    const places = screen.getAllByText(/^Row \d/).map(({ props }) => props.children);

    expect(places).toEqual(['Row 4', 'Row 3', 'Row 2']);
  });

  it('enrols the good row, and keeps the bad one to read', async () => {
    await previewRows([NO_BIRTH_DATE, ADA]);
    await confirmRoster();
    await press('Done');

    await press('Enrol');
    await press(/Import a list/);

    await screen.findByText('1 patient enrolled');
    expect(screen.getByText(/1948/)).toBeOnTheScreen();
  });

  it('leaves a doubtful row out', async () => {
    await previewRows([ADA, CHILD]);

    await confirmRoster();

    await screen.findByText('1 patient enrolled');
    expect(screen.getByText('Left out: 1')).toBeOnTheScreen();
  });

  it('enrols a doubtful row that the nurse ticks', async () => {
    await previewRows([ADA, CHILD]);

    await tick('Row 3, Cai Wu');
    await confirmRoster();

    expect(await screen.findByText('2 patients enrolled')).toBeOnTheScreen();
  });

  it('offers nobody from the same file a second time', async () => {
    const { phone } = await previewRows([ADA]);
    await confirmRoster();
    await press('Import another list');

    await chooseRoster(phone, [ROSTER_HEADER, ADA]);
    await press('Check the rows');

    await screen.findByText('Already enrolled: 1');
    expect(screen.getByRole('button', { name: 'No row is ticked' })).toBeDisabled();
  });

  it('asks about a date that can be read two ways, and shows how it was read', async () => {
    await openFile([ROSTER_HEADER, 'Ada Byron,3/4/1950,ada@example.test,2027-03-09']);
    await press('Check the rows');

    await choose(/Apr 3, 1950/);
    await press('Continue');

    expect(await screen.findByText(/Born Apr 3, 1950/)).toBeOnTheScreen();
  });

  it('lets the nurse correct what a column holds', async () => {
    await openFile(['Name,DOB,Email,Date,Listed for', `${ADA},2027-03-20`]);

    await select('Date', 'Leave out');
    await select('Listed for', 'Start date');
    await press('Check the rows');

    expect(await screen.findByText(/Starts Mar 20, 2027/)).toBeOnTheScreen();
  });

  it('shows the time, the option and the target that a row gives', async () => {
    await openFile([`${ROSTER_HEADER},Time,Stoma,Dry weight`, `${ADA},08:00,yes,150 lb`], {
      pathway: tailoredPathway,
    });

    await press('Check the rows');

    expect(
      await screen.findByText(/8:00.*Has a stoma: Yes\sDry weight: 150 lb/s)
    ).toBeOnTheScreen();
  });

  it('gives the chosen start date and assignee to a row that has neither', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    const phone = await openAppAt(server, clinic.nurse, ['Dashboard', 'ImportRoster']);
    await chooseRoster(phone, ['Name,DOB,Email', 'Ada Byron,1950-12-10,ada@example.test']);
    await pickDate('Start date', '2027-03-12');
    await select('Assign to', 'Priya Shah');
    await press('Check the rows');

    await confirmRoster();
    await screen.findByText('1 patient enrolled');

    const [patient] = await colleague.dashboard({ scope: 'mine' });
    expect((await colleague.detailOf(patient)).startDate).toBe('2027-03-12');
  });

  it('says that a file is too large', async () => {
    await openFile(['x'.repeat(3_000_000)]);

    expect(await screen.findByText(/2 MB/)).toBeOnTheScreen();
  });
});
