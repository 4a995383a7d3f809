import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, gone, pickDate, pickTime, press, tick, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

// It is 10:00 on 1 March.
let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient({ phone: '+12025550142' });
});

const openRecord = (...names) => openAppAt(server, nurse, recordOf(patient, ...names));

async function beginNote(outcome) {
  await press('Add a contact note');
  await choose(outcome);
}

async function save() {
  await press('Save the note');
  await screen.findByText('Note saved');
  return nurse.contactNotesOf(patient);
}

async function callAndReturn(phone, button) {
  await press(button);
  await waitFor(() => expect(phone.device.system.openedUrls).toHaveLength(1));
  phone.leaveApp();
  phone.returnToApp();
}

describe('Contact note after a call', () => {
  it('is offered on coming back, and becomes the last contact', async () => {
    await callAndReturn(await openRecord(), 'Call');
    await choose('Left a message');

    await save();

    expect(await screen.findByText(/^Last contact: Left a message/)).toBeOnTheScreen();
  });

  it('is offered only once', async () => {
    const phone = await openRecord();
    await callAndReturn(phone, 'Call');
    await choose('No answer');
    await save();

    phone.returnToApp();

    expect(screen.queryByText('How did it go?')).toBeNull();
  });

  it('names the carer who was called', async () => {
    await clinic.carer(patient, { name: 'Grace Okafor', channel: 'sms', phone: '+12025550177' });

    await callAndReturn(await openRecord(), 'Call Grace Okafor');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(/^Called Grace Okafor\./);
  });
});

it('offers a carer’s number in the care circle too', async () => {
  await clinic.carer(patient, { name: 'Grace Okafor', channel: 'sms', phone: '+12025550177' });
  const phone = await openRecord();
  await press('Care Circle');

  await press('Call Grace Okafor');

  await waitFor(() => expect(phone.device.system.openedUrls).toEqual(['tel:+12025550177']));
});

describe('Contact note sheet', () => {
  let phone;
  beforeEach(async () => {
    phone = await openRecord();
  });

  it('sets a follow-up with one choice', async () => {
    await beginNote('No answer');
    await choose('Tomorrow morning');

    await save();

    expect(await screen.findByText('Follow up on Mar 2, 9:00 AM')).toBeOnTheScreen();
  });

  it('says that a picked time has passed', async () => {
    await beginNote('No answer');
    await choose('Pick a time');
    await pickDate('Date', '2027-03-01');
    await pickTime('Time', '09:00');

    await press('Save the note');

    expect(await screen.findByText(/^That time has passed/)).toBeOnTheScreen();
  });

  it('stops asking for a date once a quick choice is made', async () => {
    await beginNote('No answer');
    await choose('Pick a time');
    await press('Save the note');

    expect(
      await gone(/^Please check the fields/, { after: () => choose('In 2 hours') })
    ).toBeNull();
  });

  it('stores one note when the first reply is lost', async () => {
    await beginNote('Spoke');
    await phone.setReception('oneWay');
    await press('Save the note');
    await waitFor(async () => expect(await nurse.contactNotesOf(patient)).toHaveLength(1));
    await phone.setReception('none');
    await phone.setReception('good');

    expect(await save()).toHaveLength(1);
  });

  it('keeps the typing when the sign-in expires', async () => {
    await beginNote('Spoke');
    await type('Note', 'The wound is');
    await nurse.post('/auth/logout');
    phone.returnToApp();
    await screen.findByLabelText('Password');
    await signIn(nurse.email, PASSWORD);

    await press('Add a contact note');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('The wound is');
  });
});

describe('Contact note, with a follow-up that is not due yet', () => {
  beforeEach(async () => {
    await nurse.noteContact(patient, { followUp: { date: '2027-03-22', time: '09:00' } });
    await openRecord();
    await screen.findByText('Follow up on Mar 22, 9:00 AM');
    await beginNote('Spoke');
  });

  it('leaves it open, although they spoke', async () => {
    const [, earlier] = await save();

    expect(earlier.followUp.doneAt).toBeNull();
  });

  it('completes it when the nurse says so', async () => {
    await tick(/^Mark the follow-up/);

    const [, earlier] = await save();

    expect(earlier.followUp.doneByName).toBe(nurse.name);
  });
});

describe('Contact note, with a follow-up that is due', () => {
  const DUE = 'Follow-up due since Mar 1, 12:00 PM';

  beforeEach(async () => {
    await nurse.noteContact(patient, { words: 'Ask about the wound.', followUp: 'in_two_hours' });
    await server.advance({ minutes: 121 });
    await openRecord();
    await screen.findByText(DUE);
  });

  it('completes it when they spoke', async () => {
    await beginNote('Spoke');

    const [, earlier] = await save();

    expect(earlier.followUp.doneByName).toBe(nurse.name);
  });

  it('leaves it open when the call failed', async () => {
    await beginNote('Spoke');
    await choose('No answer');

    const [, earlier] = await save();

    expect(earlier.followUp.doneAt).toBeNull();
  });

  it('warns before a failed call leaves no follow-up', async () => {
    await beginNote('No answer');

    await tick(/^Mark the follow-up/);

    expect(await screen.findByText(/no follow-up will be left/)).toBeOnTheScreen();
  });

  it('is not needed for marking it as done', async () => {
    await gone(DUE, { after: () => press(/^Done: follow-up/) });

    await press(/^Contact notes/);

    expect(await screen.findByText(/done on .* · Nora Lindqvist$/)).toBeOnTheScreen();
  });
});
