import {
  answerReply,
  feedOf,
  markRead,
  sendReply,
  sendUpdate,
} from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, gone, press, select, tick, type } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, nurse, patient;

beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

describe('a patient', () => {
  it('clears the tab’s badge by reading, and staff see it read', async () => {
    await sendUpdate(nurse, patient, { body: 'Your X-ray looks good.' });
    await openApp(server, patient);

    await press('Updates, 1 unread');
    await press(/Your X-ray looks good/);

    await waitFor(async () => expect((await feedOf(nurse, patient))[0].readBy).toHaveLength(1));
    expect(screen.queryByLabelText(/unread/, { includeHiddenElements: true })).toBeNull();
  });

  it('finds an unread update on Today, though a newer one has been read', async () => {
    await sendUpdate(nurse, patient, { body: 'Do not eat after midnight.' });
    await markRead(patient, await sendUpdate(nurse, patient, { body: 'The car park is closed.' }));

    await openApp(server, patient);

    expect(await screen.findByText('Do not eat after midnight.')).toBeOnTheScreen();
  });

  it('replies from a cold start with no signal, and it arrives on reconnecting', async () => {
    await sendUpdate(nurse, patient, { body: 'How is the knee?' });
    const phone = await openApp(server, patient);
    await phone.untilStored('/updates');
    await phone.setReception('none');
    phone.relaunch();

    await press(/How is the knee/);
    await type('Your reply', 'Much better.');
    await press('Send');
    await screen.findByText('Not sent yet');
    await phone.setReception('good');

    await screen.findByText('Sent');
    expect(await feedOf(nurse, patient)).toMatchObject([{ replies: [{ body: 'Much better.' }] }]);
  });

  it('finds staff’s answer on Today', async () => {
    const reply = await sendReply(patient, await sendUpdate(nurse, patient));
    await answerReply(nurse, reply, { body: 'Yes, from tomorrow.' });

    await openApp(server, patient);

    expect(await screen.findByRole('button', { name: 'New answer' })).toHaveTextContent(
      /Yes, from tomorrow/
    );
  });
});

describe('a nurse', () => {
  it('sends an update once, though its first reply is lost', async () => {
    const phone = await openAppAt(server, nurse, recordOf(patient));
    await press('Send an update');
    await choose('Patient and care circle');
    await type('Message', 'Visiting is from 4 pm.');

    phone.signal.lostRequest = `POST /enrolments/${patient.enrolmentId}/updates`;
    await press('Send update');
    await screen.findByText(/^We cannot reach the server/);
    await waitFor(async () => expect(await feedOf(patient, patient)).toHaveLength(1));
    phone.signal.lostRequest = undefined;
    await press('Send update');

    await screen.findByText('Update sent');
    expect(await feedOf(patient, patient)).toMatchObject([{ audience: 'circle' }]);
  });

  it('answers a reply from Patient Detail', async () => {
    await sendReply(patient, await sendUpdate(nurse, patient), 'May I shower?');
    await openAppAt(server, nurse, recordOf(patient));

    await press(/Needs an answer/);
    await press('Answer');
    await type('Your answer', 'Yes, from tomorrow.');
    await gone('No answer needed', { after: () => press('Send answer') });

    const [{ replies }] = await feedOf(patient, patient);
    expect(replies.at(-1).body).toBe('Yes, from tomorrow.');
  });

  it('is told that a patient who has not joined cannot read an update yet', async () => {
    await clinic.invite({ name: 'Walter Amberley' });
    await openApp(server, nurse);
    await press(/Walter Amberley/);
    await press('Updates');
    await press('Send an update');
    await screen.findByText('This patient has not joined, and cannot read it until they do.');
    await type('Message', 'Bring your crutches.');

    await press('Send update');

    expect(
      await screen.findByText('Update saved. The patient can read it after joining.')
    ).toBeOnTheScreen();
  });

  it('is told how many of a list can read an update now', async () => {
    await clinic.invite({ name: 'Walter Amberley' });
    await clinic.invite({ name: 'Edith Varga' });
    await openApp(server, nurse);
    await press('Write to this list');
    await screen.findByText('2 of them have not joined, and cannot read it until they do.');
    await type('Message', 'The car park is closed.');

    await press('Send to 3 patients');

    expect(
      await screen.findByText('Update sent to 1 patient. 2 more can read it after joining.')
    ).toBeOnTheScreen();
  });

  it('is not told "sent" when nobody in the list has joined', async () => {
    await clinic.invite({ name: 'Walter Amberley' });
    await clinic.invite({ name: 'Edith Varga' });
    await openApp(server, nurse);
    await tick(/Not joined/);
    await press('Write to this list');
    await type('Message', 'The car park is closed.');

    await press('Send to 2 patients');

    expect(
      await screen.findByText('Update saved. The 2 patients can read it after joining.')
    ).toBeOnTheScreen();
  });

  it('reads in words which list they are writing to', async () => {
    await openApp(server, nurse);
    await press('Filters');
    await select('Stage', 'First week');
    await tick(/Silent/);

    await press('Write to this list');

    expect(
      await screen.findByText(
        'Your patients, and any you cover for · Pathway: Knee replacement · Stage: First week · Silent 3+ days'
      )
    ).toBeOnTheScreen();
  });

  it('is asked again when the list grows while they write to it', async () => {
    await openApp(server, nurse);
    await press('Write to this list');
    await type('Message', 'The car park is closed.');
    await screen.findByText('Send to 1 patient');
    await clinic.patient();

    await press('Send to 1 patient');
    await press('Send to 2 patients');

    expect(await screen.findByText('Update sent to 2 patients')).toBeOnTheScreen();
  });
});
