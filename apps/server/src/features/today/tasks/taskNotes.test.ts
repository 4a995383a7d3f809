import { PAGE_SIZE } from '@mendalong/shared/contracts/paging';
import { withRecord } from '@mendalong/shared/rules/taskNotes';
import { beforeEach, describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const MEDICINE = 'Take your medicine';
const EXERCISE = 'Ankle pumps';
const BLEEDING = 'Stopped it, my stools are black';

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

const addCarer = () => clinic.carer(patient, { canCompleteTasks: true });
const unanswered = () => clinic.nurse.dashboard({ tile: 'unanswered' });
const wordsOf = (notes) => notes.map(({ words }) => words);

async function waitingNote(author = patient) {
  await author.skip(MEDICINE, BLEEDING);
  return (await clinic.nurse.notesOf(patient))[0];
}

describe('what is written on a task', () => {
  it('puts the patient among the unanswered', async () => {
    await patient.skip(MEDICINE, BLEEDING);

    expect(await unanswered()).toMatchObject([{ name: patient.name, needsAnswer: true }]);
  });

  it('is signalled to staff', async () => {
    const phone = await LiveClient.connect(clinic.nurse);

    await patient.complete(EXERCISE, 'My calf is hot');

    expect(await phone.frame('changed')).toMatchObject({ kind: 'changed' });
  });

  it('is listed with its author and its task', async () => {
    const carer = await addCarer();

    expect(await waitingNote(carer)).toMatchObject({
      words: BLEEDING,
      state: 'skipped',
      taskTitle: MEDICINE,
      author: { name: carer.name },
      needsAnswer: true,
    });
  });

  it.each([
    [EXERCISE, false],
    [MEDICINE, true],
  ])('as "Too tired" on "%s" waits: %s', async (title, needsAnswer) => {
    await patient.skip(title, 'Too tired');

    expect(await clinic.nurse.notesOf(patient)).toMatchObject([{ needsAnswer }]);
  });

  it('stays first in the list while it waits, under a page of later notes', async () => {
    await waitingNote();
    await clinic.daysLater(2);
    const task = await patient.task(EXERCISE);
    const tired = () => patient.taskRecord(task, { state: 'skipped', note: 'Too tired' });

    await patient.sync(...(await Promise.all(Array.from({ length: PAGE_SIZE }, tired))));

    expect((await clinic.nurse.notesOf(patient))[0].words).toBe(BLEEDING);
  });

  it('still waits after the skip is undone and the task withdrawn', async () => {
    await waitingNote();
    await patient.undo(MEDICINE);

    await clinic.nurse.pause(patient);

    expect(await clinic.nurse.notesOf(patient)).toMatchObject([{ needsAnswer: true }]);
  });

  it('still waits after a discharge', async () => {
    await waitingNote();

    await clinic.nurse.discharge(patient);

    expect(await unanswered()).toMatchObject([{ status: 'discharged' }]);
  });

  it('is kept once when its record arrives twice', async () => {
    const record = await patient.taskRecord(await patient.task(EXERCISE), { note: 'Stiff' });
    await patient.sync(record);

    await patient.sync(record);

    expect(wordsOf(await clinic.nurse.notesOf(patient))).toEqual(['Stiff']);
  });

  it('outlasts an undo and a second tick', async () => {
    await patient.complete(EXERCISE, 'Stiff');
    await patient.undo(EXERCISE);

    await patient.complete(EXERCISE);

    expect(await patient.task(EXERCISE)).toMatchObject({ state: 'done', note: 'Stiff' });
  });

  it('is no longer the task’s note, but is kept, once a skipped task is done', async () => {
    await patient.skip(EXERCISE, 'Too sore');

    await patient.complete(EXERCISE);

    expect(await patient.task(EXERCISE)).toMatchObject({
      note: '',
      notes: [{ state: 'skipped', words: 'Too sore' }],
    });
  });

  it('is kept when its tick loses to a later one', async () => {
    const carer = await addCarer();
    const early = await carer.taskRecord(await carer.task(MEDICINE), { note: 'Gave it at 8' });
    await server.advance({ minutes: 30 });
    await patient.complete(MEDICINE, 'Took it at half past');

    await carer.sync(early);

    expect(await patient.task(MEDICINE)).toMatchObject({
      completedBy: { id: patient.id },
      notes: [{ words: 'Gave it at 8' }, { words: 'Took it at half past' }],
    });
  });

  it('leaves the task in the carer’s name when it is sent by itself', async () => {
    const carer = await addCarer();
    await carer.complete(MEDICINE);

    await patient.sync(await patient.noteRecord(await patient.task(MEDICINE), 'I feel sick'));

    expect(await patient.task(MEDICINE)).toMatchObject({
      state: 'done',
      completedBy: { id: carer.id },
      note: 'I feel sick',
    });
  });
});

it.each([
  [[{ note: 'Stiff' }, { state: 'due' }]],
  [[{ note: 'Stiff' }, { state: 'skipped', note: 'Too sore' }, { state: 'done' }]],
  [
    [
      { state: 'skipped', note: 'Too sore' },
      { kind: 'task_note', note: 'And swollen' },
    ],
  ],
  [[{ state: 'done' }, { state: 'due', note: 'Ticked by mistake' }]],
])('shows the task as the phone does after %j', async (changes) => {
  const before = await patient.task(EXERCISE);
  const records = [];
  for (const change of changes) records.push(await patient.taskRecord(before, change));

  await patient.sync(...records);

  const shown = ({ state, note, notes }) => [state, note, wordsOf(notes)];
  const onPhone = records.reduce((task, record) => withRecord(task, record, null), before);
  expect(shown(await patient.task(EXERCISE))).toEqual(shown(onPhone));
});

describe('a carer', () => {
  it.each([
    ['the patient', () => patient],
    ['another carer', addCarer],
  ])('is sent none of the words of %s', async (_author, author) => {
    const reader = await addCarer();

    await waitingNote(await author());

    expect(await reader.task(MEDICINE)).toMatchObject({ state: 'skipped', note: '', notes: [] });
  });

  it('still reads their own note after the patient has written one', async () => {
    const carer = await addCarer();
    await carer.complete(MEDICINE, 'Gave it at 8');

    await patient.complete(MEDICINE, 'I feel sick');

    expect(await carer.task(MEDICINE)).toMatchObject({
      note: 'Gave it at 8',
      notes: [{ words: 'Gave it at 8' }],
    });
  });

  it('who may only follow cannot send a note', async () => {
    const carer = await clinic.carer(patient);

    const results = await carer.sync(await carer.noteRecord(await carer.task(MEDICINE), 'Hello'));

    expect(results).toMatchObject([{ status: 'refused' }]);
  });
});
