import { markRecord } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { contentItem, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { goBack, press } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const stageName = 'First week';

/** "Topic 1" is released on day 1, and so on. */
async function openLibrary({ topics, opened = [] }) {
  const contentItems = Array.from({ length: topics }, (_item, position) =>
    contentItem(`Topic ${position + 1}`, { releaseDayOffset: position + 1 })
  );
  const clinic = await openClinic(server, { pathway: { ...testPathway, contentItems } });
  const patient = await clinic.patient({ stageDay: topics });
  for (const topic of opened) {
    await patient.sync(await markRecord(patient, contentItems[topic - 1], 'opened'));
  }
  await openAppAt(server, patient, ['Library']);
  await screen.findByText('Topic 1');
}

/** The headings and titles from top to bottom. The leading card's own mention of its stage is left out. */
const outline = () =>
  screen
    .getAllByText(new RegExp(`^(Topic \\d|Up next|Also new|Just opened|${stageName})$`))
    .filter(({ props }) => props.role === 'heading' || props.children !== stageName)
    .map(({ props }) => props.children);

async function readTheLeadingItem() {
  await press('Read now');
  await press('I understand');
  await screen.findByText('You said that you understand this.');
  goBack();
  await screen.findByText('Just opened');
}

it('leads with the newest unread item, and keeps what was opened in its stage', async () => {
  await openLibrary({ topics: 3, opened: [3] });

  expect(outline()).toEqual(['Up next', 'Topic 2', 'Also new', 'Topic 1', stageName, 'Topic 3']);
});

it('leaves all but four unread items in their stage', async () => {
  await openLibrary({ topics: 5 });

  expect(outline().slice(-2)).toEqual([stageName, 'Topic 1']);
});

it('keeps an item in its place when its reader comes back, and leads with the next', async () => {
  await openLibrary({ topics: 2 });

  await readTheLeadingItem();

  expect(outline()).toEqual(['Just opened', 'Topic 2', 'Up next', 'Topic 1']);
});

it('moves an opened item to its stage once the reader has been to another tab', async () => {
  await openLibrary({ topics: 2 });
  await readTheLeadingItem();

  await press('Account');
  await press('Library');

  await screen.findByText('Up next');
  expect(outline()).toEqual(['Up next', 'Topic 1', stageName, 'Topic 2']);
});

it('says so when everything has been opened', async () => {
  await openLibrary({ topics: 1, opened: [1] });

  expect(screen.getByText('You have opened everything so far.')).toBeOnTheScreen();
});
