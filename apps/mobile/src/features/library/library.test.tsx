import { educationOf, libraryOf, markRecord } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { contentItem, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gone, press, type } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const [firstDays] = testPathway.contentItems;

async function openArticle(body) {
  const contentItems = [contentItem('Your wound', { body })];
  const clinic = await openClinic(server, { pathway: { ...testPathway, contentItems } });
  const patient = await clinic.patient();
  const phone = await openApp(server, patient);
  await press(/Your wound/);
  return { phone, asStaffSeeIt: async () => (await educationOf(clinic.nurse, patient))[0] };
}

it('narrows the Library to what is searched for', async () => {
  const clinic = await openClinic(server);
  await openAppAt(server, await clinic.patient({ stageDay: 5 }), ['Library']);

  await gone('Your first days', { after: () => type('Search the library', 'WÓUND') });

  expect(await screen.findByText('Caring for your wound')).toBeOnTheScreen();
  expect(screen.queryByText('Your first days')).toBeNull();
});

it('shows headings, lists and emphasis without their Markdown', async () => {
  await openArticle('## Each day\n\n1. Wash **both** hands\n2. Look & <feel>');

  expect(await screen.findByRole('heading', { name: 'Each day' })).toBeOnTheScreen();
  expect(screen.getByText('Wash both hands')).toBeOnTheScreen();
  expect(screen.getByText('Look & <feel>')).toBeOnTheScreen();
});

it('opens only safe links', async () => {
  const { phone } = await openArticle(
    '[Leaflet](https://example.test) [Trick](mendalong://join/A)'
  );

  await press('Leaflet');
  fireEvent.press(screen.getByText(/Trick/));

  expect(phone.device.system.openedUrls).toEqual(['https://example.test']);
});

it('tells staff that an item was opened', async () => {
  const { asStaffSeeIt } = await openArticle('Keep it dry.');

  await waitFor(async () => expect((await asStaffSeeIt()).status).toBe('opened'));
});

it('tells staff that the patient understands', async () => {
  const { asStaffSeeIt } = await openArticle('Keep it dry.');

  await press('I understand');

  await waitFor(async () => expect((await asStaffSeeIt()).status).toBe('understood'));
});

it('takes a question after a cold start with no signal, and sends it later', async () => {
  const { phone, asStaffSeeIt } = await openArticle('Keep it dry.');
  await phone.setReception('none');
  phone.relaunch();
  await press('Library');
  await press(/Your wound/);

  await press('I have a question');
  await type(/^Your question/, 'May I shower?');
  await press('Send to my care team');
  await screen.findByText(/^Not sent yet\. It will go/);
  await phone.setReception('good');

  await screen.findByText('Your care team has your question.');
  expect((await asStaffSeeIt()).questions).toMatchObject([{ words: 'May I shower?' }]);
});

it('lets staff answer a question from Patient Detail', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.sync(await markRecord(patient, firstDays, 'question', 'May I shower?'));
  await openApp(server, clinic.nurse);

  await press(/Margaret Okafor/);
  await press(/1 question is waiting/);
  await screen.findByText('May I shower?');
  await press('Answer');
  await type(/^Answer for the patient/, 'From day 3.');
  await gone('Has a question', { after: () => press('Send answer') });

  const [{ questions }] = await libraryOf(patient);
  expect(questions[0].answer.words).toBe('From day 3.');
});

describe('a rewritten article', () => {
  let clinic, patient;
  beforeEach(async () => {
    clinic = await openClinic(server);
    patient = await clinic.patient();
  });

  async function rewrite() {
    const contentItems = [{ ...firstDays, body: 'Wash it daily.' }];
    await (await addAuthor(clinic)).editAndPublish({ contentItems });
  }

  async function rewriteUnder(phone) {
    await phone.setReception('none');
    await rewrite();
    await phone.setReception('good');
    await screen.findByText('The care team has just updated this.', {
      includeHiddenElements: true,
    });
  }

  it('comes back to Today, and says that it was updated', async () => {
    await patient.sync(await markRecord(patient, firstDays, 'opened'));
    await rewrite();
    await openApp(server, patient);

    await press(/Updated$/);

    expect(await screen.findByText(/updated this since you last opened it/)).toBeOnTheScreen();
  });

  it('neither changes under its reader nor takes their "I understand"', async () => {
    const phone = await openApp(server, patient);
    await press(/Your first days/);

    await rewriteUnder(phone);

    expect(screen.getByText('Keep the dressing dry.')).toBeOnTheScreen();
    expect(screen.queryByText('I understand')).toBeNull();
  });

  it('can be understood once its reader has asked for the new version', async () => {
    const phone = await openApp(server, patient);
    await press(/Your first days/);
    await rewriteUnder(phone);
    await press('Show the new version');
    await screen.findByText('Wash it daily.');

    await press('I understand');

    await waitFor(async () =>
      expect(await libraryOf(patient)).toMatchObject([{ isRead: true, isUnderstood: true }])
    );
  });

  it('keeps a question that was being typed, as one about the old text', async () => {
    const phone = await openApp(server, patient);
    await press(/Your first days/);
    await press('I have a question');
    await type(/^Your question/, 'May I shower?');
    await rewriteUnder(phone);

    await press('Send to my care team');

    await screen.findByText('Your care team has your question.');
    const [{ questions }] = await libraryOf(patient);
    expect(questions).toMatchObject([{ words: 'May I shower?', edition: 1 }]);
  });

  it('lets staff read the wording that the patient understood', async () => {
    await patient.sync(await markRecord(patient, firstDays, 'understood'));
    await rewrite();
    await openApp(server, clinic.nurse);
    await press(/Margaret Okafor/);
    await press(/Information/);

    await press(/Understood an earlier wording/);

    expect(await screen.findByText('Keep the dressing dry.')).toBeOnTheScreen();
  });
});
