import type { DecisionPreview, EffectToday } from '@mendalong/shared/contracts/decisionPreview';
import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import { previewDecision } from '@mendalong/shared/rules/decisionPreview';
import { revisionOf, withDecision } from '@mendalong/shared/rules/ownChanges';
import { effectsToday, type Comparison } from '@mendalong/shared/rules/taskEffects';
import { tellChange } from '@mendalong/shared/rules/toldChanges';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { DueTasksService } from '#features/planning/dueTasks.service';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { PlanPreviewsService } from '../planChanges/planPreviews.service';
import { OwnChangesService } from './ownChanges.service';

/** Says what a decision would do to one patient's plan, and changes nothing. */
@Injectable()
export class DecisionPreviewsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: OwnChangesService,
    private readonly dueTasks: DueTasksService,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly previews: PlanPreviewsService,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async of(staff: SignedInUser, enrolmentId: string, decision: Decision): Promise<DecisionPreview> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const { today } = space;
    const id = randomUUID();
    const checked = await this.changes.check(this.database, space, id, decision);
    const pathway = await this.versions.getFor(this.database, space);
    const before = await this.previews.runningPlan(space);
    const schedule = withDecision(before.schedule, id, checked);
    const after = { ...before, schedule };
    const comparison = { pathway, before, after, today, zone: zoneNamed(space.timeZone) };

    const preview = previewDecision(comparison, space.thresholds);
    const changedToday = preview.tasks.filter(({ firstDate }) => firstDate === today);
    const madeAt = this.clock.now().toISOString();
    return {
      ...preview,
      change: tellChange(pathway, schedule, {
        revision: revisionOf(schedule),
        madeAt,
        date: today,
      }),
      tasksToday: await this.tasksToday(space, comparison, changedToday),
    };
  }

  /** Asks planning what it would issue, so that the preview cannot differ from the change. */
  private async tasksToday(
    space: Space,
    comparison: Comparison<PathwayVersion>,
    changed: { templateId: string }[]
  ): Promise<EffectToday[]> {
    const { enrolmentId, today, timeZone } = space;
    if (space.status !== 'active' || space.schedule.isPaused) return [];
    const issued = await this.issuedWork.issuedOn(this.database, [enrolmentId], today);
    const toIssue = await this.dueTasks.afterChange(this.database, {
      pathway: comparison.pathway,
      today,
      timeZone,
      enrolments: [{ ...space, schedule: comparison.after.schedule }],
    });
    return changed.flatMap(({ templateId }) =>
      effectsToday(comparison, templateId, issued.get(enrolmentId) ?? [], toIssue)
    );
  }
}
