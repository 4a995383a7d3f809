import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { mondayToFriday, NIGHT_PHONE, setOpeningHours } from '#dev/testing/openingHours';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
let clinic, admin;

beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
});

const monday = (opensAt, closesAt) => ({ weekday: 1, opensAt, closesAt });
const save = (hours) =>
  admin.put('/provider/opening-hours', {
    spans: [],
    onCallId: null,
    outOfHoursPhone: '',
    ...hours,
  });
const providerOf = async (person) => (await person.get('/profile')).body.provider;

describe('Out of hours settings', () => {
  it('are read back as they were saved, with midnight as the end of a day', async () => {
    const spans = [monday('00:00', '06:00'), monday('06:00', '12:00'), monday('20:00', '00:00')];

    await save({ spans, onCallId: clinic.nurse.id, outOfHoursPhone: '(202) 555-0177' });

    expect((await admin.get('/provider/opening-hours')).body).toEqual({
      spans,
      onCallId: clinic.nurse.id,
      outOfHoursPhone: NIGHT_PHONE,
    });
  });

  it.each([
    [
      'hours that run backwards',
      { spans: [monday('17:00', '08:00')] },
      'spans.0.closesAt',
      /after the opening/,
    ],
    [
      'hours of no length',
      { spans: [monday('08:00', '08:00')] },
      'spans.0.closesAt',
      /after the opening/,
    ],
    [
      'hours that overlap',
      { spans: [monday('08:00', '00:00'), monday('12:00', '13:00')] },
      'spans.1.closesAt',
      /overlap/,
    ],
    ['half a number', { outOfHoursPhone: '555' }, 'outOfHoursPhone', /number/],
    ['an extension', { outOfHoursPhone: '202 555 0177 ext. 4' }, 'outOfHoursPhone', /extension/],
  ])('refuse %s', async (_what, hours, path, reason) => {
    const { body } = await save(hours);

    expect(body.fields).toMatchObject([{ path, reason: expect.stringMatching(reason) }]);
  });

  it('refuse to put a patient on call', async () => {
    const { body } = await save({ onCallId: (await clinic.patient()).id });

    expect(body.fields).toMatchObject([{ path: 'onCallId' }]);
  });

  it('tell the colleague once that they are on call', async () => {
    await setOpeningHours(admin, { onCallId: clinic.nurse.id });

    await setOpeningHours(admin, { onCallId: clinic.nurse.id, outOfHoursPhone: '' });

    expect(await server.messagesTo(clinic.nurse.email)).toMatchObject([
      { title: 'You are the colleague on call' },
    ]);
  });

  it('give a patient’s phone four weeks of hours, across a change of the clocks', async () => {
    await setOpeningHours(admin, { spans: [monday('08:00', '17:00')] });

    const { outOfHours } = await providerOf(await clinic.patient());

    expect(outOfHours.open.map(({ opensAt }) => new Date(opensAt).toISOString())).toEqual([
      '2027-03-01T13:00:00.000Z',
      '2027-03-08T13:00:00.000Z',
      '2027-03-15T12:00:00.000Z',
      '2027-03-22T12:00:00.000Z',
    ]);
  });

  it.each([
    ['hours but no other number', { spans: mondayToFriday('08:00', '17:00') }],
    ['another number but no hours', { outOfHoursPhone: NIGHT_PHONE }],
  ])('leave a patient with one number when there are %s', async (_what, hours) => {
    await save(hours);

    expect(await providerOf(await clinic.patient())).not.toHaveProperty('outOfHours');
  });
});
