import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic;
let admin;
let author;
beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
  author = new PathwayAuthor(admin, clinic.pathwayId);
});

const offeredNames = async () => (await clinic.nurse.get('/pathways')).body.map(({ name }) => name);
const strangerAdmin = async () => (await openClinic(server)).addStaff({ role: 'admin' });

describe('a new pathway', () => {
  it('is not offered for enrolment until it is published', async () => {
    await PathwayAuthor.create(admin);

    expect(await offeredNames()).toEqual(['Knee replacement']);
  });

  it.each(['kneeReplacement', 'heartFailure', 'colonoscopy'])(
    'opens from the %s starter as a sample with no problems',
    async (starter) => {
      const sample = await PathwayAuthor.create(admin, { starter });

      expect(await sample.draft()).toMatchObject({
        isSample: true,
        isPublished: false,
        problems: [],
      });
    }
  );

  it('from a starter is not published without a clinical review', async () => {
    const sample = await PathwayAuthor.create(admin, { starter: 'heartFailure' });
    await sample.edit({}, { name: 'Heart care' });

    expect((await sample.publish()).body.code).toBe('review_needed');
  });

  it('from a starter takes patients once it is reviewed and published', async () => {
    const sample = await PathwayAuthor.create(admin, { starter: 'heartFailure' });
    await sample.publish({ isReviewed: true });

    const patient = await clinic.patient({ pathwayId: sample.pathwayId });

    expect((await patient.task('Take your prescribed medicines')).kind).toBe('medicine');
  });

  it('can be a copy, whose items are its own and still refer to each other', async () => {
    const { body } = await admin.post(`${author.path}/duplicate`, {
      name: 'Second knee',
      treatment: '',
    });

    const { definition, problems } = await new PathwayAuthor(admin, body.pathwayId).draft();

    expect(problems).toEqual([]);
    expect(definition.stages[1]).toEqual({
      ...firstWeek,
      id: expect.not.stringContaining(firstWeek.id),
    });
  });
});

describe('a second try at a new pathway', () => {
  const clientId = randomUUID();
  const draftNames = async () => (await admin.get('/pathways/drafts')).body.map(({ name }) => name);

  it('makes one copy, even while the first try is still running', async () => {
    const duplicate = () =>
      admin.post(`${author.path}/duplicate`, { clientId, name: 'Second knee', treatment: '' });

    const [first, second] = await Promise.all([duplicate(), duplicate()]);

    expect(second.body).toEqual(first.body);
    expect(await draftNames()).toEqual(['Knee replacement', 'Second knee']);
  });

  it('gives the one draft the name and starter that were chosen last', async () => {
    const first = await PathwayAuthor.create(admin, { clientId });

    await PathwayAuthor.create(admin, { clientId, name: 'Heart', starter: 'heartFailure' });

    expect(await first.draft()).toMatchObject({ name: 'Heart', isSample: true });
  });

  it('undoes no edit that was made in between', async () => {
    const first = await PathwayAuthor.create(admin, { clientId });
    await first.edit({ stages: [firstWeek] });

    await PathwayAuthor.create(admin, { clientId });

    expect((await first.draft()).definition.stages).toEqual([firstWeek]);
  });

  it('is never taken for another provider’s', async () => {
    await PathwayAuthor.create(await strangerAdmin(), { clientId });

    await PathwayAuthor.create(admin, { clientId });

    expect(await draftNames()).toEqual(['Hip replacement', 'Knee replacement']);
  });
});
