import { measurementRecords } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain, painCheck, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { randomUUID } from 'node:crypto';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { Vault } from '#services/storage/vault.ts';

const server = serverForTests();
let patient;

const NEW_IN_TODAY = { advice: undefined, hasEmergencyAdvice: undefined };
const tomorrowsCheck = { ...painCheck, dueDayOffset: 2 };

async function enrol(pathway = testPathway) {
  patient = await (await openClinic(server, { pathway })).patient();
}

const pulses = (...entries) =>
  measurementRecords(
    patient,
    entries.map((entry) => ({ type: 'heart_rate', ...entry }))
  );

/** Leaves on a phone what release 0.1.0 would have, and opens it with no signal. */
async function upgradeWithUnsent(records) {
  const copy = ({ url }, reply) => [`cache/${url}`, { url, reply, askedAt: 0 }];
  const phone = await newPhone(server, patient);
  const vault = new Vault(phone.device);
  await vault.unlock();
  await vault.write([
    copy(todayQuery(patient.enrolmentId), { ...(await patient.today()), ...NEW_IN_TODAY }),
    copy(planQuery(patient.enrolmentId), { days: (await patient.plan()).days }),
    ...records.map((record, sequence) => [
      `outbox/${patient.id}/${record.clientId}`,
      { sequence, record, title: 'Entry', answer: null },
    ]),
  ]);
  await phone.setReception('none');
  return (await phone.openStores()).outbox.getState();
}

const advisedValues = (entries) =>
  entries.flatMap(({ warning }) => warning?.advice ?? []).map(({ value }) => value);

describe('an entry that release 0.1.0 left unsent', () => {
  it('gets the advice on its answers', async () => {
    await enrol();

    const outbox = await upgradeWithUnsent([await patient.answerRecord('Pain check', pain(9))]);

    expect(advisedValues(outbox.entries)).toEqual([9]);
  });

  it('gets it for a check-in that only the days ahead hold', async () => {
    await enrol({ ...testPathway, assessments: [tomorrowsCheck] });
    const [turn] = (await patient.plan()).days[0].assessments;

    const outbox = await upgradeWithUnsent([await patient.responseRecord(turn, pain(9))]);

    expect(advisedValues(outbox.entries)).toEqual([9]);
  });

  it.each([
    ['typed', {}],
    ['sent by a device', { source: 'device', deviceId: randomUUID() }],
  ])('gets the advice on a reading that was %s', async (_how, fields) => {
    await enrol();

    const outbox = await upgradeWithUnsent(await pulses({ value: 70 }, { value: 150, ...fields }));

    expect(advisedValues(outbox.entries)).toEqual([150]);
  });

  it('gets none on a reading that has been corrected', async () => {
    await enrol();
    const id = randomUUID();

    const outbox = await upgradeWithUnsent(await pulses({ id, value: 170 }, { id, value: 70 }));

    expect(advisedValues(outbox.entries)).toEqual([]);
  });

  it('keeps its advice on disk, where Sign in looks for it', async () => {
    await enrol();

    const outbox = await upgradeWithUnsent(await pulses({ value: 150 }));
    outbox.unload();

    expect(advisedValues(await outbox.readOtherOutboxes())).toEqual([150]);
  });
});
