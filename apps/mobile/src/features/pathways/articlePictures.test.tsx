import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { samplePicture } from '@mendalong/server/dev/testing/picturePathway';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { screen } from '@testing-library/react-native';
import { Blob } from 'node:buffer';
import { press, type } from '#dev/testing/actions.ts';
import { openFirstWeek, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let author, phone;
beforeEach(async () => {
  author = await addAuthor(await openClinic(server));
  phone = await openFirstWeek(server, author, 'Add an article');
  await type('Title', 'Your wound');
});

async function addPicture(content) {
  phone.device.documents.nextFile = new Blob([content]);
  await press('Add a picture');
}

it('saves pictures with their descriptions, in the chosen order', async () => {
  await addPicture(await samplePicture());
  await type('What picture 1 shows', 'Infected');
  await addPicture(await samplePicture());
  await type('What picture 2 shows', 'Healing');
  await press('Move up: Picture 2');

  const { contentItems } = await saveToDraft(author);

  expect(contentItems.at(-1).pictures).toMatchObject([
    { description: 'Healing' },
    { description: 'Infected' },
  ]);
});

it('saves no picture without a description', async () => {
  await addPicture(await samplePicture());
  await screen.findByLabelText('What picture 1 shows');

  await press('Save to draft');

  expect(await screen.findByText('Please fill this in.')).toBeVisible();
});

it('keeps what was typed when a file is refused', async () => {
  await addPicture('<svg/>');

  expect(await screen.findByText('That file is not a PNG or JPEG picture.')).toBeVisible();
  expect(screen.getByDisplayValue('Your wound')).toBeVisible();
});
