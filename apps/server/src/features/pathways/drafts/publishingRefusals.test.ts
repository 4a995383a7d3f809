import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice, oneTaskPathway, pumps } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek, gettingReady, gettingStronger } from '#dev/testing/testPathway';

const server = serverForTests();

const withoutLastStage = { stages: [gettingReady, firstWeek] };

let clinic;
let author;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: oneTaskPathway });
  author = await addAuthor(clinic);
});

describe('Publishing a pathway', () => {
  it('is refused while the draft has a problem', async () => {
    await author.edit({ taskTemplates: [{ ...pumps, dayTo: 0 }] });

    expect(await author.publish()).toMatchObject({
      status: 409,
      body: { code: 'draft_has_problems' },
    });
  });

  it('is refused if a patient has been moved into a stage that the draft removes', async () => {
    await author.edit(withoutLastStage);
    await clinic.nurse.moveStage(await clinic.patient(), gettingStronger.id);

    expect((await author.publish()).body.code).toBe('draft_has_problems');
  });

  it('and a move into a stage that it removes never both succeed', async () => {
    const patient = await clinic.patient();
    const { revision } = await author.edit(withoutLastStage);

    const replies = await Promise.all([
      author.admin.post(`${author.path}/publish`, { revision }),
      clinic.nurse.moveStage(patient, gettingStronger.id),
    ]);

    expect(replies.filter((reply) => reply.status < 400)).toHaveLength(1);
  });

  it('is refused if the draft has changed since it was reviewed', async () => {
    const { revision } = await author.edit({ taskTemplates: [ice] });
    await author.edit({ alertRules: [] });

    expect((await author.publish({ revision })).body.code).toBe('draft_changed');
  });

  it('is refused when nothing has changed', async () => {
    expect((await author.publish()).body.code).toBe('nothing_to_publish');
  });
});
