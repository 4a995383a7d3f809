import { draftSchema } from '@mendalong/shared/contracts/drafts';
import { shapeOf } from '@mendalong/shared/contracts/stored';
import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice, oneTaskPathway, pumps } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek, gettingStronger, painCheck, painQuestion } from '#dev/testing/testPathway';

const server = serverForTests();

const TOO_LONG = 'a'.repeat(2001);

describe('a pathway that was published before a limit was tightened', () => {
  const wordyPumps = { ...pumps, instructions: TOO_LONG };
  const wordyIce = { ...ice, instructions: TOO_LONG };

  let clinic, author;
  beforeEach(async () => {
    const pathway = { ...oneTaskPathway, taskTemplates: [wordyPumps, wordyIce] };
    clinic = await openClinic(server, { pathway });
    author = await addAuthor(clinic);
  });

  it('still gives its patients their tasks', async () => {
    const patient = await clinic.patient();

    expect((await patient.today()).tasks[0].instructions).toBe(TOO_LONG);
  });

  it('can be put right one item at a time', async () => {
    const draft = await author.edit({ taskTemplates: [pumps, wordyIce] });

    expect(draft.problems).toMatchObject([{ kind: 'task', id: ice.id, problem: 'noteTooLong' }]);
  });

  it('is not published again while an item breaks the limit', async () => {
    await author.edit({ taskTemplates: [pumps, wordyIce] });

    expect((await author.publish()).body.code).toBe('draft_has_problems');
  });

  it('is published once every item keeps the limit', async () => {
    await author.edit({ taskTemplates: [pumps, ice] });

    expect((await author.publish()).status).toBe(204);
  });
});

describe('the review of a draft', () => {
  it.each([
    [
      'stage',
      { stages: [firstWeek, { ...gettingStronger, startDayOffset: 4000 }] },
      { id: gettingStronger.id, problem: 'dayOutOfRange' },
    ],
    [
      'question',
      { assessments: [{ ...painCheck, questions: [{ ...painQuestion, text: TOO_LONG }] }] },
      { id: painCheck.id, questionId: painQuestion.id, problem: 'noteTooLong' },
    ],
  ])('names the %s that breaks a limit', async (_part, lists, problem) => {
    const pathway = { ...oneTaskPathway, ...lists };
    const author = await addAuthor(await openClinic(server, { pathway }));

    expect((await author.draft()).problems).toMatchObject([problem]);
  });
});

describe('a save that brings a new value past a limit', () => {
  let author, draft;
  beforeEach(async () => {
    author = await addAuthor(await openClinic(server, { pathway: oneTaskPathway }));
    draft = await author.draft();
  });

  const saveWith = (lists) =>
    author.save({ ...draft, definition: { ...draft.definition, ...lists } });

  it('is refused, with the field that is at fault', async () => {
    const reply = await saveWith({ taskTemplates: [{ ...pumps, instructions: TOO_LONG }] });

    expect(reply.body.fields).toMatchObject([{ path: 'definition.taskTemplates.0.instructions' }]);
  });

  it('is refused for a stage that begins after day 3,650', async () => {
    expect((await saveWith({ stages: [{ ...firstWeek, startDayOffset: 4000 }] })).status).toBe(400);
  });

  it('cannot leave a pathway with no name in the list', async () => {
    expect((await author.save({ ...draft, name: ' ' })).status).toBe(400);
  });

  it('cannot leave a draft whose sums are too large for the app to read', async () => {
    const questions = [{ ...painQuestion, weight: 1e308 }];
    await saveWith({
      assessments: [{ ...painCheck, questions, conversion: [{ raw: 0, score: 0 }] }],
    });

    expect(shapeOf(draftSchema).safeParse(await author.draft()).error).toBeUndefined();
  });
});
