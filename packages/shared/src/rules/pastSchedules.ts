import type { DatedEvent } from '../contracts/episodeHistory';
import { asOfRevision } from './ownChanges';
import type { Schedule } from './stages';

export interface ScheduleHistory {
  /** As it is now. */
  schedule: Schedule;
  /** Oldest first. */
  events: DatedEvent[];
  /** The date of each of the patient's own changes. */
  ownChangeDates: string[];
}

export interface JoinedHistory extends ScheduleHistory {
  joinedOn: string;
}

/** The schedule with which a day ended. Null for a day before the history begins. */
export function scheduleAtEndOf(date: string, history: ScheduleHistory): Schedule | null {
  const events = history.events.filter((event) => event.date <= date);
  if (events.length === 0) return null;
  const revision = history.ownChangeDates.filter((madeOn) => madeOn <= date).length;
  return events.reduce(afterEvent, asOfRevision(history.schedule, revision));
}

function afterEvent(schedule: Schedule, { event, date }: DatedEvent): Schedule {
  switch (event.kind) {
    case 'recording_began':
      return { ...schedule, ...event.schedule };
    case 'enrolled':
      return { ...schedule, startDate: event.startDate, hold: null, isPaused: false };
    case 'start_date_changed':
      return { ...schedule, startDate: event.to, hold: null };
    case 'stage_moved':
      return { ...schedule, hold: { stageId: event.stage.id, since: date } };
    case 'returned_to_schedule':
      return { ...schedule, hold: null };
    case 'paused':
      return { ...schedule, isPaused: true };
    case 'resumed':
      return { ...schedule, isPaused: false };
    default:
      return schedule;
  }
}
