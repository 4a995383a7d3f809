import type { Appointment } from '@mendalong/shared/contracts/appointments';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { LONGEST_GAP_MINUTES } from '@mendalong/shared/contracts/taskTiming';
import { PLAN_DAYS, type Plan, type Today } from '@mendalong/shared/contracts/today';
import { appointmentsOf, isStillToCome } from '@mendalong/shared/rules/appointments';
import { asNeededOn } from '@mendalong/shared/rules/asNeeded';
import {
  anyTimeAssessment,
  pendingAssessments,
  timePointsAhead,
} from '@mendalong/shared/rules/assessmentTurns';
import type { TaskInstance } from '@mendalong/shared/rules/buildTask';
import { addDays, datesFromTo, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { forecastDays } from '@mendalong/shared/rules/forecast';
import { nightBefore, stillPlanned, tasksOfNight } from '@mendalong/shared/rules/lastNight';
import { rulesForPhone } from '@mendalong/shared/rules/patientRules';
import { journeySoFar } from '@mendalong/shared/rules/stageSpans';
import { stageDayOn, stageOn, type Schedule } from '@mendalong/shared/rules/stages';
import { translateAdvice, translateHistory } from '@mendalong/shared/rules/storedWords';
import { asCarerSeesIt } from '@mendalong/shared/rules/taskNotes';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { EndingsRepository } from '#features/enrolments/endings.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import { TasksRepository } from '#features/planning/tasks.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { adviceFor } from './advice/adviceFor';
import { AllClearService } from './advice/allClear.service';
import { ChangesService } from './changes/changes.service';
import { ResponseAlertsService } from './responses/responseAlerts.service';
import { TodayRepository } from './today.repository';

@Injectable()
export class TodayService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly allClear: AllClearService,
    private readonly changes: ChangesService,
    private readonly days: TodayRepository,
    private readonly endings: EndingsRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly responseAlerts: ResponseAlertsService,
    private readonly spaces: SpacesService,
    private readonly tasks: TasksRepository,
    private readonly versions: VersionsRepository
  ) {}

  async today(user: SignedInUser, enrolmentId?: string): Promise<Today> {
    const space = await this.spaces.read(user, enrolmentId, 'plan');
    const pathway = await this.versions.getFor(this.database, space);
    const schedule = scheduleOf(space);
    const zone = zoneNamed(space.timeZone);
    const night = nightBefore(space.today, schedule, zone);
    const isNight = this.clock.now().getTime() < Date.parse(night.until);
    const { span, instances, lastNight, uses, answered, breaches, archivesAt, unconfirmed } =
      await this.days.today(
        this.database,
        space,
        user.id,
        isNight ? night.from : null,
        this.clock.ago(LONGEST_GAP_MINUTES * MINUTE_MS)
      );
    const isDischarged = space.status === 'discharged';
    const isQuiet = isDischarged && (await this.endings.hasDied(this.database, space.patientId));
    const phrasebook = await this.versions.phrasebookFor(this.database, space);
    const advised = isQuiet ? [] : breaches.map((breach) => translateAdvice(breach, phrasebook));
    const evening = await this.tasksFor(user, space, lastNight);
    return {
      enrolmentId: space.enrolmentId,
      stageDay: stageDayOn(schedule.startDate, space.today),
      stage: stageOn(pathway.stages, schedule, space.today),
      stages: pathway.stages,
      isPaused: space.schedule.isPaused,
      archivesAt,
      isQuiet,
      startTime: schedule.startTime ?? null,
      changes: await this.changes.tellMember(this.database, space, unconfirmed),
      adherencePct: space.adherencePct,
      rules: rulesForPhone(pathway, space),
      tasks: await this.tasksFor(user, space, instances),
      nightBefore: night,
      lastNight: stillPlanned(tasksOfNight(evening, night), pathway, schedule, zone),
      asNeeded: asNeededOn(pathway, schedule, space.today),
      uses,
      assessments: pendingAssessments(pathway, schedule, space.today, answered),
      anyTime: isDischarged ? null : anyTimeAssessment(pathway, schedule, space.today),
      appointments: comingAppointments(space, this.clock.now()),
      ...adviceFor(user.id, space.patientId, advised),
      allClear: await this.allClear.of(this.database, space, span),
      responseRuns: await this.responseAlerts.openRuns(this.database, space),
      ...span,
    };
  }

  async plan(user: SignedInUser, enrolmentId?: string): Promise<Plan> {
    const space = await this.spaces.read(user, enrolmentId, 'plan');
    const tomorrow = addDays(space.today, 1);
    const dates = datesFromTo(tomorrow, addDays(space.today, PLAN_DAYS));

    const pathway = await this.versions.getFor(this.database, space);
    const { spans, answered, events } = await this.days.ahead(this.database, space, dates);
    const phrasebook = await this.versions.phrasebookFor(this.database, space);
    const given = await this.issuedWork.givenTasks(this.database, [space.enrolmentId]);
    const history = { answered, givenTasks: given.get(space.enrolmentId) ?? [] };
    return {
      days: forecastDays(pathway, scheduleOf(space), spans, history, zoneNamed(space.timeZone)),
      rules: rulesForPhone(pathway, space),
      journey: journeySoFar(translateHistory(events, phrasebook)),
      isHeld: space.schedule.hold !== null,
      timePoints:
        space.status === 'discharged' ? [] : timePointsAhead(pathway, space.schedule, space.today),
    };
  }

  private async tasksFor(
    user: SignedInUser,
    space: Space,
    instances: TaskInstance[]
  ): Promise<Task[]> {
    const tasks = await this.tasks.build(this.database, space, instances);
    return space.role === 'carer' ? tasks.map((task) => asCarerSeesIt(task, user.id)) : tasks;
  }
}

function comingAppointments({ schedule, status, timeZone }: Space, now: Date): Appointment[] {
  if (status === 'discharged') return [];
  const appointments = appointmentsOf(schedule, zoneNamed(timeZone));
  return appointments.filter((appointment) => isStillToCome(appointment, now.getTime()));
}

/** After a discharge, as during a pause, nothing is asked of the patient. */
function scheduleOf({ schedule, status }: Space): Schedule {
  return { ...schedule, isPaused: schedule.isPaused || status === 'discharged' };
}
