import { describe, expect, it } from 'vitest';
import { adviceOf } from '#dev/people/advice';
import { bodyOf } from '#dev/people/client';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { liveWholeDay, originalsIn } from '#dev/testing/languages';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

describe('a Spanish reader', () => {
  // The test clock stands on 1 March 2027, so these are days 9, 9 and 1.
  it.each([
    ['kneeReplacement', 'Knee replacement', '2027-02-21'],
    ['heartFailure', 'Heart failure at home', '2027-02-21'],
    ['colonoscopy', 'Colonoscopy preparation', '2027-03-01'],
  ])('gets no English in a whole day on %s, advice included', async (starter, name, startDate) => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    // Retiring the clinic's own pathway frees its name.
    await admin.put(`/pathways/${clinic.pathwayId}/retirement`, { isRetired: true });
    const author = await PathwayAuthor.create(admin, { starter, name });
    await bodyOf(author.publish({ isReviewed: true }));
    const { definition } = await author.draft();
    const patient = await clinic.patient({
      pathwayId: author.pathwayId,
      language: 'es',
      startDate,
      options: Object.fromEntries(definition.options.map(({ id }) => [id, true])),
    });

    const replies = await liveWholeDay(patient);

    expect(await adviceOf(patient)).not.toHaveLength(0);
    expect(originalsIn(replies, name, definition)).toEqual([]);
  });
});
