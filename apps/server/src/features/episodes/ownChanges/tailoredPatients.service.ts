import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { TailoredPatients, TouchedTask } from '@mendalong/shared/contracts/tailoredPatients';
import { isOutdated } from '@mendalong/shared/rules/regimens';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { DraftsService } from '#features/pathways/drafts/drafts.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { TailoredPatientsRepository, type TailoredPatient } from './tailoredPatients.repository';

interface EditedTask {
  published: TaskTemplate;
  /** Undefined where the draft removes it. */
  drafted: TaskTemplate | undefined;
}

/** For the publish review: whose own changes a draft would meet. */
@Injectable()
export class TailoredPatientsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly drafts: DraftsService,
    private readonly patients: TailoredPatientsRepository,
    private readonly spaces: SpacesService
  ) {}

  async touchedByDraft(admin: SignedInUser, pathwayId: string): Promise<TailoredPatients> {
    const pathway = await this.drafts.find(this.database, admin, pathwayId);
    const edited = (pathway.published?.definition.taskTemplates ?? [])
      .map((published) => ({
        published,
        drafted: pathway.document.definition.taskTemplates.find(({ id }) => id === published.id),
      }))
      .filter(({ published, drafted }) => !isDeepStrictEqual(published, drafted));

    const ids = edited.map(({ published }) => published.id);
    const rows = await this.patients.withChangesTo(this.database, pathwayId, ids, this.clock.now());
    await this.spaces.recordListing(
      admin,
      rows.map(({ enrolmentId }) => enrolmentId)
    );
    return {
      total: rows[0]?.total ?? 0,
      patients: rows.map(({ enrolmentId, name, changes }) => ({
        enrolmentId,
        name,
        tasks: edited.flatMap((task) => touchedTask(task, changes)),
      })),
    };
  }
}

/** Empty if none of the patient's changes is to this task. */
function touchedTask(
  { published: { id: templateId, title }, drafted }: EditedTask,
  changes: TailoredPatient['changes']
): TouchedTask[] {
  const own = changes.filter((change) => change.templateId === templateId);
  if (own.length === 0) return [];
  if (!drafted) return [{ templateId, title, effect: 'removed' }];
  const isKept = own.some(({ madeFor }) => madeFor && isOutdated(madeFor, drafted));
  return [{ templateId, title, effect: isKept ? 'kept' : 'altered' }];
}
