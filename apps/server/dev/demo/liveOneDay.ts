import { keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { Today } from '@mendalong/shared/contracts/today';
import { HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { randomUUID } from 'node:crypto';
import type { Member } from '../people/member';
import { measurementRecords, type MeasurementFields } from '../people/readings';
import { answersOf } from './answers';
import { chance } from './chance';
import { demoPatient } from './logins';
import type { DemoPatient } from './patients';
import { readingFor } from './taskReadings';

const MOST_MINUTES_LATE = 25;
/** The hours at which a sore knee may need each as-needed task. They keep to the starter's limits. */
const HOURS_OF_USE = [11, 18];

interface Day {
  patient: DemoPatient;
  today: Today;
  nowMs: number;
  /** The day on which the demo is seeded. Its check-ins, and tasks with no time, are left for the user. */
  isLast: boolean;
}

/** Sends what the patient has done today until now, each entry with the time at which it was made. */
export async function liveOneDay(member: Member, patient: DemoPatient): Promise<void> {
  const [today, change] = await Promise.all([member.today(), member.newChange()]);
  const isLast = today.stageDay === patient.stageDay;
  const day = { patient, today, nowMs: Date.parse(change.changedAt), isLast };

  const entries = [...ticksOf(day), ...usesOf(day), ...responsesOf(day), ...confirmationsOf(day)];
  const records = [
    ...entries.map((entry) => ({ ...change, clientId: randomUUID(), ...entry })),
    ...(await measurementRecords(member, readingsOf(day))),
  ];
  if (records.length === 0) return;
  const refusal = (await member.sync(...records)).find((result) => result.status === 'refused');
  if (refusal) throw new Error(`The server refused an entry of ${patient.name}: ${refusal.reason}`);
}

/**
 * When the patient turns to the task. Null if that is still to come. The demo patient leaves today's
 * exercises, so that there is something to tick at whatever hour the demo is seeded.
 */
function momentOf({ patient, today, nowMs, isLast }: Day, task: Task): string | null {
  if (task.state !== 'due' || (isLast && !task.dueAt)) return null;
  if (isLast && task.kind === 'exercise' && patient.name === demoPatient.name) return null;
  const delay = chance(patient.name, today.stageDay, task.templateId, task.slot, 'delay');
  const momentMs = task.dueAt
    ? Date.parse(task.dueAt) + delay * MOST_MINUTES_LATE * MINUTE_MS
    : Date.parse(today.startsAt) + (11 + 8 * delay) * HOUR_MS;
  return momentMs <= nowMs ? new Date(momentMs).toISOString() : null;
}

/** People forget a medicine far less often than an exercise. */
function outcomeOf({ patient, today }: Day, task: Task): 'done' | 'skipped' | 'forgotten' {
  const roll = chance(patient.name, today.stageDay, task.templateId, task.slot);
  const lapses = (1 - patient.diligence) / (task.kind === 'medicine' ? 3 : 1);
  if (roll >= lapses) return 'done';
  return task.kind === 'exercise' && roll < 0.02 ? 'skipped' : 'forgotten';
}

function ticksOf(day: Day): object[] {
  return day.today.tasks.flatMap((task) => {
    const changedAt = momentOf(day, task);
    const state = outcomeOf(day, task);
    if (!changedAt || task.reading || state === 'forgotten') return [];
    const reason = day.patient.language === 'es' ? 'Hoy no me veo capaz' : 'Not up to it today';
    const note = state === 'skipped' ? reason : '';
    const { versionId, revision } = task;
    return { kind: 'task', ...keyOfTask(task), versionId, revision, state, note, changedAt };
  });
}

function readingsOf(day: Day): MeasurementFields[] {
  return day.today.tasks.flatMap((task) => {
    const start = momentOf(day, task);
    if (!start || !task.reading || outcomeOf(day, task) !== 'done') return [];
    const reading = readingFor(day.patient, task.reading, day.today.stageDay, task.slot);
    return reading ? { ...reading, start, changedAt: start } : [];
  });
}

function usesOf({ patient, today, nowMs }: Day): object[] {
  const need = 1 - today.stageDay / 25;
  return today.asNeeded.flatMap(({ templateId, versionId, revision }) =>
    HOURS_OF_USE.flatMap((hour) => {
      const roll = chance(patient.name, today.stageDay, templateId, hour);
      const usedMs = Date.parse(today.startsAt) + (hour + roll) * HOUR_MS;
      if (roll > need || usedMs > nowMs) return [];
      const use = { id: randomUUID(), templateId, versionId, revision, isUndone: false };
      return { kind: 'task_use', ...use, changedAt: new Date(usedMs).toISOString() };
    })
  );
}

function responsesOf({ patient, today, nowMs, isLast }: Day): object[] {
  const { name, diligence, painToday } = patient;
  const { stageDay } = today;
  const usualPain = Math.min(7, Math.max(1, Math.round(6 - stageDay / 5 + chance(name, stageDay))));
  const earlierPain = patient.painByDay?.[stageDay - 1] ?? patient.usualPain ?? usualPain;
  const pain = isLast ? painToday : earlierPain;
  if (pain === undefined) return [];
  const isAnsweringNow = isLast && patient.syncedMinutesAgo !== undefined;
  const answeredMs = Date.parse(today.startsAt) + (10 + chance(name, stageDay, 'hour')) * HOUR_MS;
  return today.assessments
    .filter(({ timePoint }) => !timePoint || !patient.skipsTimePoints)
    .filter(({ assessmentId }) => isLast || chance(name, stageDay, assessmentId) < diligence)
    .map(({ assessmentId, versionId, dueDate, questions }) => ({
      kind: 'response',
      assessmentId,
      versionId,
      dueDate,
      answers: answersOf(patient, questions, pain),
      changedAt: new Date(isAnsweringNow ? nowMs : Math.min(answeredMs, nowMs)).toISOString(),
    }));
}

function confirmationsOf({ today, isLast }: Day): object[] {
  const latest = today.changes.at(-1);
  return latest && !isLast ? [{ kind: 'change_confirmation', revision: latest.revision }] : [];
}
