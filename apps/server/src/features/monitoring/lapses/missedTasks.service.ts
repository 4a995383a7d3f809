import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { TaskRecord } from '@mendalong/shared/contracts/tasks';
import { addDays } from '@mendalong/shared/rules/calendar';
import { nightBefore } from '@mendalong/shared/rules/lastNight';
import { alertingTaskRuns } from '@mendalong/shared/rules/missedTasks';
import { subjectOf } from '@mendalong/shared/rules/pathwayParts';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';
import { LiveService } from '#features/notifications/live/live.service';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { AlertingService } from '../alerting.service';
import { watchedUnder } from '../watchers';
import { MissedTasksRepository, type StoredTurn, type TaskCheck } from './missedTasks.repository';

interface CheckedPatient extends Enrolment, TaskCheck {
  /** Whoever skipped the task, if that is why it is judged. */
  enteredBy?: string;
}

/** Judges the rules about a task that is skipped or missed. The caller holds the enrolments' locks. */
@Injectable()
export class MissedTasksService {
  constructor(
    private readonly clock: Clock,
    private readonly alerting: AlertingService,
    private readonly live: LiveService,
    private readonly tasks: MissedTasksRepository
  ) {}

  /** A late tick or reading marks the breaches that counted its task, and closes nothing. */
  async markOvertaken(
    tx: Queryable,
    enrolmentId: string,
    pathway: PathwayDefinition
  ): Promise<void> {
    if (watchesTasks(pathway) && (await this.tasks.markOvertaken(tx, enrolmentId))) {
      await this.live.refreshStaffOf(tx, enrolmentId);
    }
  }

  /** After one patient's ticks, skips and undos are stored. */
  async judgeChanges(
    tx: Queryable,
    patient: Enrolment,
    pathway: PathwayDefinition,
    { records, userId }: { records: TaskRecord[]; userId: string }
  ): Promise<void> {
    const watched = records.filter(({ templateId }) =>
      pathway.alertRules.some(
        ({ watch }) => watch.kind === 'task' && watch.templateId === templateId
      )
    );
    if (watched.length === 0) return;

    await this.markOvertaken(tx, patient.enrolmentId, pathway);
    const undone = watched.filter(({ state }) => state !== 'done');
    const [since] = undone.map(({ dueDate }) => dueDate).sort();
    if (since) await this.judge(tx, [{ ...patient, since, enteredBy: userId }], pathway);
  }

  /** The patients are all of one pathway. */
  async judge(
    tx: Queryable,
    patients: CheckedPatient[],
    pathway: PathwayDefinition
  ): Promise<void> {
    const [first] = patients;
    if (!first || !watchesTasks(pathway)) return;

    const { today, schedule, timeZone } = first;
    const now = this.clock.now();
    const night = nightBefore(today, schedule, zoneNamed(timeZone));
    const nightEndsAt = new Date(night.until);
    const canStillBeTicked = ({ state, dueAt }: StoredTurn): boolean =>
      state === 'missed' &&
      now < nightEndsAt &&
      dueAt !== null &&
      Date.parse(dueAt) >= Date.parse(night.from);
    const isUndone = (turn: StoredTurn): boolean =>
      ['skipped', 'missed'].includes(turn.state) && !canStillBeTicked(turn);

    const waitingIds = new Set<string>();
    for (const pathwayRule of pathway.alertRules) {
      const { id, watch } = pathwayRule;
      if (watch.kind !== 'task') continue;

      const watched = watchedUnder(pathwayRule, pathway, patients);
      const histories = await this.tasks.histories(tx, watched, watch.templateId, id);
      for (const { enrolmentId, rule, enteredBy } of watched) {
        const history = histories.get(enrolmentId);
        if (!history) continue;
        if (history.turns.some(canStillBeTicked)) waitingIds.add(enrolmentId);

        const turns = history.turns.map((turn) => ({ ...turn, isUndone: isUndone(turn) }));
        const breaches = alertingTaskRuns(rule, { ...history, turns }, today).map((run) => ({
          rule,
          value: run.length,
          valueLabel: null,
          subject: subjectOf(pathway, watch),
          entryId: null,
          taskTurns: run,
          occurredAt: now.toISOString(),
          enteredBy,
        }));
        await this.alerting.raiseEach(tx, enrolmentId, breaches);
      }
    }
    await this.tasks.addRechecks(tx, [...waitingIds], addDays(today, -1), nightEndsAt);
  }

  /** The patients whose last evening can no longer be ticked. Their enrolments are now locked. */
  takeRechecks(tx: Queryable, limit: number): Promise<TaskCheck[]> {
    return this.tasks.takeRechecks(tx, this.clock.now(), limit);
  }
}

function watchesTasks({ alertRules }: PathwayDefinition): boolean {
  return alertRules.some(({ watch }) => watch.kind === 'task');
}
