import { APP_VERSION_HEADER, OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import { NAME_KEY } from '@mendalong/shared/rules/pathwayTexts';
import { inLanguage, textsOf } from '@mendalong/shared/rules/translations';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { libraryOf } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway, pumps } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

const wound = contentItem('Your wound', { steps: ['Wash', 'Dry'] });
const title = { key: `${pumps.id}/title`, original: pumps.title, text: 'Mueva los tobillos' };
const body = { key: `${wound.id}/body`, original: wound.body, text: 'Manténgalo seco.' };
const advice = { key: `${painRule.id}/advice`, original: painRule.advice, text: 'Llámenos hoy.' };

const changesIn = ({ changes }) => changes.map(({ kind, change }) => [kind, change]);
const inSpanish = ({ definition }) => inLanguage(definition, 'es');

let clinic, author, firstAppAuthor;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...oneTaskPathway, contentItems: [wound] } });
  firstAppAuthor = await addAuthor(clinic);
  const admin = firstAppAuthor.admin.withHeaders({ [APP_VERSION_HEADER]: OLDEST_APP_VERSION });
  author = new PathwayAuthor(admin, clinic.pathwayId);
});

describe('saving translations', () => {
  it('drops those of a removed text', async () => {
    const { definition } = await author.edit({ taskTemplates: [], translations: [title, body] });

    expect(definition.translations).toEqual([body]);
  });

  it('makes one line of a title', async () => {
    const draft = await author.edit({
      translations: [{ ...title, text: 'Mueva\n los  tobillos' }],
    });

    expect(draft.definition.translations).toEqual([title]);
  });

  it('leaves no draft once the only one is cleared', async () => {
    await author.edit({ translations: [title] });
    await author.edit({ language: 'en', translations: [{ ...title, text: ' ' }] });

    expect((await author.admin.get('/pathways/drafts')).body).toMatchObject([
      { hasChanges: false },
    ]);
  });

  it('keeps them when a program that knows nothing of them saves', async () => {
    await author.edit({ language: 'es', translations: [title] });

    const { definition } = await author.edit({ language: undefined, translations: undefined });

    expect(definition).toMatchObject({ language: 'es', translations: [title] });
  });

  it('keeps a step’s translation when the step before it is removed', async () => {
    const translations = [
      { key: `${wound.id}/step2`, original: 'Dry', text: 'Seque' },
      { key: `${wound.id}/step1`, original: 'Wash', text: 'Lave' },
    ];

    const draft = await author.edit({ contentItems: [{ ...wound, steps: ['Dry'] }], translations });

    expect(inSpanish(draft).contentItems[0].steps).toEqual(['Seque']);
  });

  it('keeps the name’s translation through a renaming, to be checked', async () => {
    const name = { key: NAME_KEY, original: (await author.draft()).name, text: 'Rodilla' };

    const { definition } = await author.edit({ translations: [name] }, { name: 'Hip' });

    expect(definition.translations).toEqual([name]);
  });

  it('takes the most articles of the greatest length, all translated', async () => {
    const original = 'a'.repeat(20_000);
    const contentItems = Array.from({ length: 200 }, () => contentItem('Long', { body: original }));
    const text = 'más texto.'.repeat(2000);
    const translations = contentItems.map(({ id }) => ({ key: `${id}/body`, original, text }));

    const { definition } = await author.edit({ contentItems, translations });

    expect(definition.translations).toHaveLength(200);
  });
});

describe('publishing translations', () => {
  it('lists any number of them as one change', async () => {
    const draft = await author.edit({ translations: [title, body, advice] });

    expect(changesIn(draft)).toEqual([['languages', 'added']]);
  });

  it('leaves that change out for the first app, which could not read it', async () => {
    const draft = await firstAppAuthor.edit({ translations: [title] });

    expect(draft).toMatchObject({ hasChanges: true, changes: [] });
  });

  it('takes the language as the only change', async () => {
    await author.editAndPublish({ language: 'es' });

    expect(await author.draft()).toMatchObject({
      hasChanges: false,
      definition: { language: 'es' },
    });
  });

  it('is refused while one is too long for its field', async () => {
    const draft = await author.edit({ translations: [{ ...title, text: 'a'.repeat(201) }] });

    expect(draft.problems).toMatchObject([{ problem: 'lineTooLong', textKey: title.key }]);
    expect((await author.publish()).body.code).toBe('draft_has_problems');
  });

  it('keeps the advice translated when its rule is given a new id', async () => {
    await author.editAndPublish({ translations: [advice] });
    await author.editAndPublish({ alertRules: [{ ...painRule, operator: 'lt' }] });

    const [rule] = inSpanish(await author.draft()).alertRules;

    expect(rule.id).not.toBe(painRule.id);
    expect(rule.advice).toBe('Llámenos hoy.');
  });
});

describe('an article’s edition', () => {
  const reworded = { translations: [{ ...body, text: 'No lo moje.' }] };
  const edition = async () => (await libraryOf(await clinic.patient()))[0].edition;

  beforeEach(() => author.editAndPublish({ translations: [body] }));

  it('stays after its first translation', async () => {
    expect(await edition()).toBe(1);
  });

  it('is new once that translation changes', async () => {
    await author.editAndPublish(reworded);

    expect(await edition()).toBe(2);
  });

  describe('whose original has changed since', () => {
    const changed = { ...wound, body: 'You may shower.' };

    beforeEach(() => author.editAndPublish({ contentItems: [changed] }));

    it('is new again once the translation says the same', async () => {
      const translations = [{ ...body, original: changed.body, text: 'Puede ducharse.' }];

      await author.editAndPublish({ translations });

      expect(await edition()).toBe(3);
    });

    it('stays where the translation is still right', async () => {
      await author.editAndPublish({ translations: [{ ...body, original: changed.body }] });

      expect(await edition()).toBe(2);
    });
  });

  it('is offered as a small correction', async () => {
    const { changes } = await author.edit(reworded);

    expect(changes).toMatchObject([{ kind: 'languages' }, { id: wound.id, isRewritten: true }]);
  });

  it('stays after a small correction', async () => {
    await author.editAndPublish(reworded, { smallCorrectionIds: [wound.id] });

    expect(await edition()).toBe(1);
  });
});

describe('a duplicate', () => {
  it('keeps every translation but that of the name', async () => {
    const targets = [{ id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: 70 }];
    const translations = textsOf(await author.edit({ targets })).map(({ key, original }) => ({
      key,
      original,
      text: 'Traducido',
    }));
    await author.edit({ translations });

    const reply = await author.admin.post(`${author.path}/duplicate`, {
      name: 'Copy',
      treatment: '',
    });

    const copy = await new PathwayAuthor(author.admin, reply.body.pathwayId).draft();
    const untranslated = textsOf(copy).filter((text) => !text.translation);
    expect(untranslated.map(({ key }) => key)).toEqual([NAME_KEY]);
  });
});
