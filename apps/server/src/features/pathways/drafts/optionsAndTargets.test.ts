import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway, pumps } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const stoma = { id: randomUUID(), label: 'Has a stoma' };
const dryWeight = { id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: 70 };
const lists = {
  options: [stoma],
  targets: [dryWeight],
  taskTemplates: [{ ...pumps, onlyFor: { match: 'any', optionIds: [stoma.id] } }],
};

const changesIn = ({ changes }) => changes.map(({ kind, title, change }) => [kind, title, change]);

let author;
beforeEach(async () => {
  author = await addAuthor(await openClinic(server, { pathway: oneTaskPathway }));
});

describe('A pathway’s options and targets', () => {
  it('are listed as changes when they are added', async () => {
    expect(changesIn(await author.edit({ options: [stoma], targets: [dryWeight] }))).toEqual([
      ['option', 'Has a stoma', 'added'],
      ['target', 'Dry weight', 'added'],
    ]);
  });

  it('leave no change behind once they are published', async () => {
    await author.editAndPublish(lists);

    expect(await author.edit({})).toMatchObject({ hasChanges: false, definition: lists });
  });

  it('can be the only change that is published', async () => {
    await author.editAndPublish(lists);
    await author.edit({ targets: [{ ...dryWeight, defaultValue: 72 }] });

    expect((await author.publish()).status).toBeLessThan(300);
  });

  it('leave no draft when they are added and then removed', async () => {
    await author.edit({ options: [stoma], targets: [dryWeight] });
    await author.edit({ options: [], targets: [] });

    const { body } = await author.admin.get('/pathways/drafts');

    expect(body).toMatchObject([{ hasChanges: false }]);
  });

  it('come back when the draft that removed them is discarded', async () => {
    await author.editAndPublish(lists);
    const { revision } = await author.edit({ options: [], targets: [] });

    await author.admin.post(`${author.path}/discard`, { revision });

    expect((await author.draft()).definition).toMatchObject(lists);
  });

  it('still belong to their items in a duplicate', async () => {
    await author.editAndPublish(lists);

    const { body } = await author.admin.post(`${author.path}/duplicate`, {
      name: 'Copy',
      treatment: '',
    });

    expect(await new PathwayAuthor(author.admin, body.pathwayId).draft()).toMatchObject({
      problems: [],
      definition: { options: [stoma], targets: [dryWeight] },
    });
  });
});
