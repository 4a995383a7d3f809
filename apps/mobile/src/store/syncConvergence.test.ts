import { signIn } from '@mendalong/server/dev/people/client';
import { Member } from '@mendalong/server/dev/people/member';
import { historyOf, measurementRecords } from '@mendalong/server/dev/people/readings';
import { taskUseRecord } from '@mendalong/server/dev/people/taskUses';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { taskTemplate, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import fc from 'fast-check';
import { newPhone, putPhonesAway } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { attemptSending } from '#dev/testing/stores.ts';
import { progressQuery } from '#services/api/progress.ts';
import { todayQuery } from '#services/api/today.ts';
import { downloadCopies } from './useOfflineCopies';

const server = serverForTests();

const SEEDED = { seed: 20270301, numRuns: 15, endOnFailure: true };
const START_MS = Date.parse('2027-03-01T16:00:00Z');

const eitherOfTwo = fc.constantFrom(0, 1);
const clockError = fc.constantFrom(
  0,
  15_000,
  -15_000,
  HOUR_MS,
  -HOUR_MS,
  400 * DAY_MS,
  -400 * DAY_MS
);

/** Each step changes one of two records on one of two phones, which then may or may not get through. */
function stories(change) {
  const step = fc.record({
    phone: eitherOfTwo,
    record: eitherOfTwo,
    change,
    signal: fc.constantFrom('none', 'good', 'garbled'),
    picks: fc.array(fc.nat(), { minLength: 1, maxLength: 4 }),
  });
  return fc.record({
    clockErrors: fc.tuple(clockError, clockError),
    steps: fc.array(step, { minLength: 4, maxLength: 10 }),
  });
}

async function pickUpPhone(patient, clockErrorMs) {
  const signedIn = await signIn(server.url, patient.email, PASSWORD);
  const member = new Member(server.url, signedIn, patient.enrolmentId);
  const phone = await newPhone(server, member);
  return { member, clockErrorMs, phone, stores: await phone.openStores(), everMade: [] };
}

async function setClocks(phones, minute) {
  const nowMs = START_MS + minute * MINUTE_MS;
  await server.setClock(new Date(nowMs).toISOString());
  for (const { phone, clockErrorMs } of phones) {
    phone.setClock(new Date(nowMs + clockErrorMs).toISOString());
  }
}

async function enter({ member, stores, everMade }, fields) {
  const draft = { ...fields, enrolmentId: member.enrolmentId };
  await stores.outbox.getState().add({ title: 'Entry', draft });
  everMade.push(stores.outbox.getState().entries.at(-1).record);
}

async function catchUp({ member, stores }) {
  await attemptSending(stores);
  await downloadCopies(stores, member.enrolmentId);
}

/** Some of the phone's changes, old or new, arrive in any order and number. It gets no reply. */
function deliverGarbled({ member, phone, everMade }, picks) {
  return member.post('/sync', {
    sentAt: new Date(phone.device.system.now()).toISOString(),
    records: picks.map((pick) => everMade[pick % everMade.length]),
  });
}

/** Takes a step a minute, and then gives both phones a good signal. Resolves to their stores. */
async function play({ clockErrors, steps }, patient, records) {
  putPhonesAway();
  await setClocks([], 0);
  const phones = await Promise.all(
    clockErrors.map((clockErrorMs) => pickUpPhone(patient, clockErrorMs))
  );
  for (const [index, { phone, record, change, signal, picks }] of steps.entries()) {
    await setClocks(phones, index + 1);
    await enter(phones[phone], { ...records[record], ...change });
    if (signal === 'good') await catchUp(phones[phone]);
    if (signal === 'garbled') await deliverGarbled(phones[phone], picks);
  }
  await Promise.all(phones.map(({ stores }) => attemptSending(stores)));
  await Promise.all(phones.map(catchUp));
  return phones.map(({ stores }) => stores);
}

function lastChangeTo(record, { steps }) {
  return steps.findLast((step) => step.record === record)?.change;
}

/** With an empty outbox, a phone shows exactly its copy. */
function stateOf({ cache, outbox }, { url }) {
  return { outbox: outbox.getState().entries, copy: cache.getState().copies[url].reply };
}

async function patientWith(...taskTemplates) {
  const clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates } });
  return clinic.patient();
}

const times = [
  { slot: 3, at: '11:00' },
  { slot: 0, at: '20:00' },
];

it.each([
  ['task’s', testPathway.taskTemplates],
  ['slot’s', [taskTemplate('Take your tablet', { kind: 'medicine', times })]],
])(
  'Sync convergence: both phones and the server end with each %s last change',
  async (_name, templates) => {
    const patient = await patientWith(...templates);
    const records = (await patient.today()).tasks.map((task) => ({ ...task, kind: 'task' }));
    const untouched = { state: 'due' };
    const change = fc.oneof(
      fc.constant(untouched),
      fc.record({ state: fc.constantFrom('done', 'skipped'), note: fc.nat().map(String) })
    );

    const converges = fc.asyncProperty(stories(change), async (story) => {
      await server.sql('delete from task_notes');
      await server.sql(
        `update task_instances set state = 'due', completed_by = null, changed_at = null`
      );

      const phones = await play(story, patient, records);

      const tasks = [0, 1].map((record) => lastChangeTo(record, story) ?? untouched);
      expect(await patient.today()).toMatchObject({ tasks });
      for (const phone of phones) {
        expect(stateOf(phone, todayQuery(patient.enrolmentId))).toMatchObject({
          outbox: [],
          copy: { tasks },
        });
      }
    });
    await fc.assert(converges, SEEDED);
  }
);

it('Sync convergence: both phones and the server end with each measurement’s last change', async () => {
  const patient = await (await openClinic(server)).patient();
  const records = await measurementRecords(patient, [
    { type: 'weight', value: 70, start: '2027-03-01T13:00:00Z' },
    { type: 'heart_rate', value: 70, start: '2027-03-01T12:00:00Z' },
  ]);
  const change = fc.record({ value: fc.integer({ min: 40, max: 200 }), isDeleted: fc.boolean() });

  const converges = fc.asyncProperty(stories(change), async (story) => {
    await server.sql('delete from measurements');

    const phones = await play(story, patient, records);

    const recent = records.flatMap(({ id }, record) => {
      const last = lastChangeTo(record, story);
      return last && !last.isDeleted ? { id, value: last.value } : [];
    });
    expect(await historyOf(patient, patient)).toMatchObject(recent);
    for (const phone of phones) {
      expect(stateOf(phone, progressQuery(patient.enrolmentId))).toMatchObject({
        outbox: [],
        copy: { recent },
      });
    }
  });
  await fc.assert(converges, SEEDED);
});

it('Sync convergence: both phones and the server end with each as-needed use’s last change', async () => {
  const limits = { leastGapMinutes: 240 };
  const patient = await patientWith(
    taskTemplate('Pain relief', { frequency: 'as_needed', limits })
  );
  const records = [await taskUseRecord(patient), await taskUseRecord(patient)];

  const converges = fc.asyncProperty(
    stories(fc.record({ isUndone: fc.boolean() })),
    async (story) => {
      await server.sql('delete from task_uses');

      const phones = await play(story, patient, records);

      const ids = records
        .filter((_use, record) => lastChangeTo(record, story)?.isUndone === false)
        .map(({ id }) => id);
      const { uses } = await patient.today();
      expect(uses.map(({ id }) => id).sort()).toEqual(ids.sort());
      // Of two uses that are minutes apart, the later one is too soon.
      expect(await server.sql('select id from task_uses where needs_answer')).toEqual(
        uses.slice(0, -1).map(({ id }) => ({ id }))
      );
      for (const phone of phones) {
        expect(stateOf(phone, todayQuery(patient.enrolmentId))).toMatchObject({
          outbox: [],
          copy: { uses },
        });
      }
    }
  );
  await fc.assert(converges, SEEDED);
});
