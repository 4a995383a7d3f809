import { mp4Of } from '@mendalong/server/dev/people/pathwayAuthor';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { screen } from '@testing-library/react-native';
import { Blob } from 'node:buffer';
import { press, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function expireSignIn(phone, staff) {
  await staff.post('/auth/logout');
  phone.returnToApp();
  await screen.findByLabelText('Password');
}

describe('A pathway form that is open when the sign-in expires', () => {
  it('can be saved whole once its author has signed in again', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const colleague = await addAuthor(clinic);
    const phone = await openApp(server, admin);
    for (const name of ['Clinic', /Pathways/, /Knee/, /First week/, /a video/]) await press(name);
    await type('Title', 'Leg raises');
    await press('Add a step');
    await type('Step 1', 'Lie flat.');
    phone.device.documents.nextFile = new Blob([mp4Of(1000)]);
    await press('Upload a video');
    await screen.findByText('Video uploaded');
    await expireSignIn(phone, admin);
    await signIn(admin.email, PASSWORD);

    const { contentItems } = await saveToDraft(colleague);

    expect(contentItems.find(({ title }) => title === 'Leg raises')).toMatchObject({
      steps: ['Lie flat.'],
      mediaId: expect.any(String),
    });
  });
});

describe('An update that is half written when the sign-in expires', () => {
  let clinic;
  beforeEach(async () => {
    clinic = await openClinic(server);
    await clinic.patient({ name: 'Ada Byron' });
    const phone = await openApp(server, clinic.nurse);
    await press(/Ada Byron/);
    await press('Send an update');
    await type('Message', 'Your X-ray is');
    await expireSignIn(phone, clinic.nurse);
  });

  it('waits in its sheet for the same nurse', async () => {
    await signIn(clinic.nurse.email, PASSWORD);

    await press('Send an update');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Your X-ray is');
  });

  it('is not shown to the next person who signs in', async () => {
    const colleague = await clinic.addStaff({ role: 'admin' });
    await signIn(colleague.email, PASSWORD);

    await press(/Ada Byron/);
    await press('Send an update');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});
