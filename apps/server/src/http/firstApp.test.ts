import { APP_VERSION_HEADER, OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import { expect, it } from 'vitest';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const NEWER_KINDS = /temperature|oxygen/;
const version = { [APP_VERSION_HEADER]: OLDEST_APP_VERSION };

it.each([
  ['leaves out', 'no version', {}, false],
  ['lists', 'its version', version, true],
])(
  '%s the newer limits of a patient for an app that sends %s',
  async (_does, _sent, headers, isListed) => {
    const clinic = await openClinic(server);
    const { enrolmentId } = await clinic.patient();

    const { body } = await clinic.nurse
      .withHeaders(headers)
      .get(`/enrolments/${enrolmentId}/thresholds`);

    expect(body.some(({ rule }) => rule.watch.field === 'oxygen')).toBe(isListed);
  }
);

it('names no newer kind of reading in a new draft, for an app that sends no version', async () => {
  const clinic = await openClinic(server);
  const author = await PathwayAuthor.create(await clinic.addStaff({ role: 'admin' }));

  expect(JSON.stringify(await author.draft())).not.toMatch(NEWER_KINDS);
});
