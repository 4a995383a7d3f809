import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor, oneTaskPathway, pumps } from '@mendalong/server/dev/testing/publishing';
import { painCheck, painQuestion, painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { Blob, Buffer } from 'node:buffer';
import { choose, gone, press, type } from '#dev/testing/actions.ts';
import { openFirstWeek, openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const advice = { key: `${painRule.id}/advice`, original: painRule.advice, text: 'Llámenos hoy.' };
const title = { key: `${pumps.id}/title`, original: pumps.title, text: 'Mueva los tobillos' };

let author;
beforeEach(async () => {
  author = await addAuthor(await openClinic(server, { pathway: oneTaskPathway }));
});

async function openLanguages(...translations) {
  await author.edit({ translations });
  return openPathway(server, author, /^Languages/);
}

async function readBack(phone, translate) {
  await press('Share a file to translate');
  const file = Buffer.from(phone.device.share.files[0].bytes).toString();
  phone.device.documents.nextFile = new Blob([translate(file)]);
  await press('Read a translated file');
}

const withAdvice = (file) => file.replace('team today.",""', 'team today.","Llámenos hoy."');

describe('Languages', () => {
  it('saves a text that is translated in place', async () => {
    await openLanguages();
    await press(/^Contact your care team/);
    await type('In Spanish', advice.text);

    expect((await saveToDraft(author)).translations).toEqual([advice]);
  });

  it('brings an outdated translation up to date with Still right', async () => {
    await openLanguages({ ...advice, original: 'Call us today.' });
    await press(/^Contact your care team/);
    await screen.findByText('Call us today.');

    await gone('Still right', { after: () => press('Still right') });

    expect((await author.draft()).definition.translations).toEqual([advice]);
  });

  it('asks before another language removes the translations', async () => {
    await openLanguages(advice);
    await choose('Español');

    await gone('Change and remove', { after: () => press('Change and remove') });

    const { language, translations } = (await author.draft()).definition;
    expect([language, translations]).toEqual(['es', undefined]);
  });

  it('changes nothing while a file is being reviewed', async () => {
    await readBack(await openLanguages(), withAdvice);

    expect(await screen.findByText('1 translation to save')).toBeVisible();
    expect((await author.draft()).hasChanges).toBe(false);
  });

  it('saves a file’s translations once they are confirmed', async () => {
    await readBack(await openLanguages(), withAdvice);
    await screen.findByText('1 translation to save');

    expect((await saveToDraft(author)).translations).toEqual([advice]);
  });
});

describe('A translated draft', () => {
  it('previews a day in Spanish', async () => {
    await author.edit({ translations: [title] });
    await openPathway(server, author, /^Preview a day/);

    await choose('Español');

    expect(await screen.findByText(title.text)).toBeVisible();
  });

  it('tries an assessment out in Spanish', async () => {
    const key = `${painCheck.id}/${painQuestion.id}/text`;
    await author.edit({ translations: [{ key, original: painQuestion.text, text: '¿Le duele?' }] });

    await openFirstWeek(server, author, /^Pain check/, 'Try it out in Spanish');

    expect(await screen.findByText('¿Le duele?')).toBeVisible();
  });

  it('lists untranslated advice in the publish review, and can still be published', async () => {
    await author.edit({ translations: [title] });

    await openPathway(server, author, 'Review and publish');

    expect(await screen.findByText(painRule.advice)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });
});
