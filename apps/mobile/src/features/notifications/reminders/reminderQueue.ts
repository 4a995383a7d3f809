import type { Appointment } from '@mendalong/shared/contracts/appointments';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { DaySpan, Night } from '@mendalong/shared/contracts/today';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { reminderInstant } from '@mendalong/shared/rules/reminderTime';
import { calendarDateOf, momentAt } from '#localization/localDates.ts';
import { dayAt } from '#store/day/dayProgress.ts';
import type { ReminderSetting } from '#store/reminders.ts';

const SECOND_RING_AFTER_MS = 30 * MINUTE_MS;
const APPOINTMENT_EVE_TIME = '18:00';
/** Android may hold an inexact alarm back this long. Dropping it from the queue would cancel it. */
const LATEST_RING_MS = HOUR_MS;

export interface HeldDay extends DaySpan {
  nightBefore?: Night;
  dueTasks: Task[];
  hasCheckIn: boolean;
}

/** What the phone knows is left to do in one space. A paused plan has no days. */
export interface HeldPlan {
  role: SpaceSummary['role'];
  days: HeldDay[];
  appointments: Appointment[];
}

export interface Ring {
  kind: 'due' | 'again' | 'daily' | 'appointment' | 'openApp';
  /** In milliseconds, by the phone's clock. */
  at: number;
}

interface Phone {
  now: number;
  /** How far the server's clock is ahead of the phone's. */
  skewMs: number;
  /** How many reminders it keeps. */
  limit: number;
}

/** Everything that the phone should ring, earliest first. */
export function reminderQueue(held: HeldPlan[], setting: ReminderSetting, phone: Phone): Ring[] {
  if (!setting.isOn && !setting.isTimedOn) return [];
  const plans = held.filter(({ role }) => role === 'patient' || setting.isOnAsCarer);
  const days = plans.flatMap((plan) => plan.days);
  const tasks = setting.isTimedOn ? days.flatMap((day) => day.dueTasks) : [];
  const appointments = setting.isTimedOn ? plans.flatMap((plan) => plan.appointments) : [];

  // An instant rings once, for the first of these that falls on it.
  const due = timesOf(tasks, phone);
  const daily = (setting.isOn ? days.filter(hasUntimedWork) : [])
    .map((day) => reminderInstant(day, setting))
    .filter((at) => !due.includes(at));
  const again = timesOf(setting.isTimedOn ? plans.flatMap(dosesToRingAgain) : [], phone)
    .map((at) => at + SECOND_RING_AFTER_MS)
    .filter((at) => !due.includes(at) && !daily.includes(at));

  const firstRings = inOrder([
    ...ringsAt('due', due, phone),
    ...ringsAt('daily', daily, phone),
    ...ringsAt('appointment', appointments.map(eveOf), phone),
  ]);

  // One place is kept for the reminder that takes over from those that are not in the queue.
  const room = phone.limit - 1;
  const leftOut = firstRings.slice(room).map(({ at }) => at);
  const unknown = plans.flatMap((plan) => firstUnknownRing(plan, setting, phone));
  const closing = ringsAt('openApp', [...leftOut, ...unknown], phone).slice(0, 1);
  const kept = [...firstRings, ...ringsAt('again', again, phone)].slice(0, room);
  return inOrder([...kept, ...closing]);
}

/** A second ring can fall after midnight, on a day by which staff have stopped the medicine. */
function dosesToRingAgain({ days }: HeldPlan): Task[] {
  return days
    .flatMap((day) => day.dueTasks)
    .filter((task) => {
      const time = timeOf(task);
      if (task.kind !== 'medicine' || time === null) return false;
      const night = dayAt(time + SECOND_RING_AFTER_MS, days)?.nightBefore;
      return !night?.stoppedTemplateIds.includes(task.templateId);
    });
}

/** A task that says "Call your care team" must not be rung in as if its time stood. */
function timeOf({ dueAt, needsCall }: Task): number | null {
  return dueAt === null || needsCall ? null : Date.parse(dueAt);
}

function timesOf(tasks: Task[], { skewMs }: Phone): number[] {
  return tasks.flatMap((task) => timeOf(task) ?? []).map((at) => at - skewMs);
}

function hasUntimedWork({ dueTasks, hasCheckIn }: HeldDay): boolean {
  return hasCheckIn || dueTasks.some((task) => timeOf(task) === null);
}

/** By the phone's own calendar, so that "tomorrow" is true for a traveller too. */
function eveOf({ startsAt }: Appointment): number {
  const dayBefore = addDays(calendarDateOf(new Date(startsAt)), -1);
  return momentAt(dayBefore, APPOINTMENT_EVE_TIME).getTime();
}

/** When the day after the last held one would first ring, if it is like that one. */
function firstUnknownRing({ days }: HeldPlan, setting: ReminderSetting, phone: Phone): number[] {
  const lastDay = days.at(-1);
  if (!lastDay) return [];
  const doses = setting.isTimedOn ? timesOf(lastDay.dueTasks, phone) : [];
  const daily = reminderInstant({ startsAt: lastDay.endsAt }, setting);
  return [Math.min(daily, ...doses.map((at) => at + DAY_MS))];
}

function ringsAt(kind: Ring['kind'], instants: number[], { now }: Phone): Ring[] {
  const wanted = [...new Set(instants)].filter((at) => at > now - LATEST_RING_MS);
  return inOrder(wanted.map((at) => ({ kind, at })));
}

function inOrder(rings: Ring[]): Ring[] {
  return [...rings].sort((first, second) => first.at - second.at);
}
