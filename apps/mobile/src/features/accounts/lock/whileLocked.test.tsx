import { answerReply, feedOf, sendMessage } from '@mendalong/server/dev/people/correspondence';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { appLinkPath } from '@mendalong/shared/rules/appLinks';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { newPhone, openAppAt } from '#dev/testing/phone.tsx';
import { chooseRoster, confirmRoster, patientRows, ROSTER_HEADER } from '#dev/testing/roster.ts';
import { navigationStateOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { downloadCopies } from '#store/useOfflineCopies.ts';

const server = serverForTests();
const LOCKED = 'Mendalong is locked';
const ALSO_HIDDEN = { includeHiddenElements: true };

let clinic, patient, phone;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

describe('A patient’s locked app', () => {
  let stores;
  beforeEach(async () => {
    phone = await newPhone(server, patient);
    stores = await phone.openStores();
    await downloadCopies(stores, patient.enrolmentId);
    await stores.appLock.getState().choose(patient.id, true);
  });

  async function launch(stack = ['Today']) {
    phone.launch(navigationStateOf('patient', stack));
    await screen.findByText(LOCKED);
  }

  it('marks an urgent answer as read only once it is unlocked', async () => {
    const answersSeen = async () => (await feedOf(patient, patient))[0].seenAnswers;
    const message = await sendMessage(patient, { body: 'My gums are bleeding.' });
    await answerReply(clinic.nurse, message, { body: 'Please stop the aspirin.', isUrgent: true });
    await downloadCopies(stores, patient.enrolmentId);
    await launch(['Updates', { name: 'UpdateThread', params: { updateId: message.clientId } }]);
    await screen.findAllByText('Please stop the aspirin.', ALSO_HIDDEN);
    // This run would send a read mark, if the thread had made one.
    await act(() => phone.runInBackground());
    expect(await answersSeen()).toBeNull();

    await press('Unlock');

    await waitFor(async () => expect(await answersSeen()).toBe(1));
  });

  it('follows a link only once it is unlocked', async () => {
    await launch();

    phone.openLink(`https://care.mendalong.test${appLinkPath('updates', patient.enrolmentId)}`);
    expect(screen.queryByText('No updates yet', ALSO_HIDDEN)).toBeNull();
    await press('Unlock');

    expect(await screen.findByText('No updates yet')).toBeVisible();
  });

  it('keeps an invite’s link behind the lock', async () => {
    const { code } = await clinic.carerInvite(await clinic.patient({ name: 'Henry Walsh' }));
    await launch();

    phone.openLink(`https://care.mendalong.test/join/${code}`);
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    await press('Unlock');

    expect(await screen.findByText(/^Henry has invited you/)).toBeVisible();
  });

  describe('with an urgent answer that has not been sent', () => {
    beforeEach(async () => {
      await phone.setReception('none');
      const assessment = await patient.assessment('Pain check');
      const { enrolmentId } = patient;
      await stores.outbox.getState().add({
        title: 'Pain check',
        draft: { ...assessment, kind: 'response', answers: pain(9), enrolmentId },
        answered: { ...assessment, rules: (await patient.today()).rules },
      });
      await launch();
    });

    it('says so, and not what it is about', async () => {
      expect(await screen.findByText('Urgent entry not sent')).toBeVisible();
      expect(screen.queryByText(/pain/i)).toBeNull();
    });

    it('keeps it through a sign-out, which anyone could have pressed', async () => {
      await press('Sign out');
      await press('Sign out now');
      await screen.findByText('Forgot your password?');
      await phone.setReception('good');

      await signIn(patient.email, PASSWORD);

      await waitFor(async () => expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1));
    });
  });
});

describe('A nurse’s locked app', () => {
  async function lock() {
    phone.device.screenLock.outcome = 'refused';
    phone.returnAfter(5);
    await screen.findByText(/^It is still locked/);
  }

  it('confirms a high alert’s push', async () => {
    phone = await openAppAt(server, clinic.nurse, ['Dashboard']);
    await screen.findByText(patient.name);
    await lock();

    await patient.answer('Pain check', pain(9));

    await waitFor(async () =>
      expect(await clinic.nurse.alertsOf(patient)).toMatchObject([
        { calls: [{ steps: [{ outcome: 'push_shown' }] }] },
      ])
    );
  });

  it('finishes a roster import, and shows none of it', async () => {
    phone = await openAppAt(server, clinic.nurse, ['Dashboard', 'ImportRoster']);
    await chooseRoster(phone, [ROSTER_HEADER, ...patientRows(27)]);
    await press('Check the rows');
    await confirmRoster();

    await lock();

    expect(await screen.findByText('27 patients enrolled', ALSO_HIDDEN)).not.toBeVisible();
  });
});
