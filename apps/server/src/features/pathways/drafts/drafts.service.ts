import type {
  CreatedPathway,
  Draft,
  DraftSummary,
  DuplicateRequest,
  NewPathwayRequest,
  PathwayDocument,
  PublishRequest,
  SaveDraftRequest,
} from '@mendalong/shared/contracts/drafts';
import { draftProblems, isNameTaken } from '@mendalong/shared/rules/draftProblems';
import { translationProblems } from '@mendalong/shared/rules/translationChecks';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { JobsRepository } from '#jobs/jobs.repository';
import { Clock } from '#services/clock';
import { replanAfterPublishJob } from '../pathways.jobs';
import { PathwaysRepository } from '../pathways.repository';
import { starters } from '../starters/starters';
import { VersionsRepository } from '../versions.repository';
import { brokenLimits, refuseNewlyBrokenLimits } from './brokenLimits';
import { changesBetween } from './changes';
import { sameEditionIds } from './contentEdits';
import {
  draftChanged,
  draftHasProblems,
  draftNeedsNewerApp,
  nameTakenSinceRetiring,
  nothingToPublish,
  reviewNeeded,
} from './drafts.reasons';
import { dropsEveryNewerField } from './firstAppFields';
import { DraftsRepository, type EditedPathway } from './drafts.repository';
import { withFreshIds } from './freshIds';
import { withRepurposedRulesRenewed } from './ruleEdits';
import { sizeProblems } from './sizeProblems';
import { tidyDefinition } from './tidyDefinition';
import {
  tidyTranslations,
  withOriginalNaming,
  withoutOtherNaming,
  withStoredLanguages,
} from './translationEdits';

@Injectable()
export class DraftsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly drafts: DraftsRepository,
    private readonly jobs: JobsRepository,
    private readonly live: LiveService,
    private readonly pathways: PathwaysRepository,
    private readonly versions: VersionsRepository
  ) {}

  list(admin: SignedInUser): Promise<DraftSummary[]> {
    return this.drafts.list(this.database, admin.providerId);
  }

  async get(admin: SignedInUser, pathwayId: string): Promise<Draft> {
    return this.review(this.database, await this.find(this.database, admin, pathwayId));
  }

  async find(db: Queryable, admin: SignedInUser, pathwayId: string): Promise<EditedPathway> {
    const pathway = await this.drafts.find(db, admin.providerId, pathwayId);
    if (!pathway) throw new Refusal(notFound);
    return pathway;
  }

  create(admin: SignedInUser, { starter, ...request }: NewPathwayRequest): Promise<CreatedPathway> {
    const document = withOriginalNaming({ ...request, definition: starters[starter] });
    return this.createFrom(admin, { ...request, ...document }, starter !== 'blank');
  }

  async duplicate(
    admin: SignedInUser,
    pathwayId: string,
    request: DuplicateRequest
  ): Promise<CreatedPathway> {
    const { document, isSample } = await this.find(this.database, admin, pathwayId);
    return this.createFrom(admin, { ...document, ...request }, isSample);
  }

  save(
    admin: SignedInUser,
    pathwayId: string,
    { revision, ...sent }: SaveDraftRequest,
    mayBeFirstApp = false
  ): Promise<void> {
    return this.edit(admin, pathwayId, revision, async (tx, pathway) => {
      if (mayBeFirstApp && dropsEveryNewerField(sent.definition, pathway.document.definition)) {
        throw new Refusal(draftNeedsNewerApp);
      }
      refuseNewlyBrokenLimits(sent, pathway.document);
      const whole = withStoredLanguages(sent.definition, pathway.document.definition);
      const definition = tidyTranslations({ ...sent, definition: tidyDefinition(whole) });
      const document = { ...sent, definition };
      if (isDeepStrictEqual(pathway.published, document)) await this.drafts.remove(tx, pathwayId);
      else await this.drafts.save(tx, { ...pathway, document });
    });
  }

  /** A pathway that was never published is deleted along with its draft. */
  discard(admin: SignedInUser, pathwayId: string, revision: number): Promise<void> {
    return this.edit(admin, pathwayId, revision, async (tx) => {
      await this.drafts.remove(tx, pathwayId);
      await this.drafts.removeUnpublishedPathway(tx, pathwayId);
    });
  }

  publish(admin: SignedInUser, pathwayId: string, request: PublishRequest): Promise<void> {
    return this.edit(admin, pathwayId, request.revision, async (tx, pathway) => {
      await this.drafts.lockNames(tx, admin.providerId);
      const draft = await this.review(tx, pathway);
      if (!draft.hasChanges) throw new Refusal(nothingToPublish);
      if (draft.problems.length > 0) throw new Refusal(draftHasProblems);
      if (draft.isSample && !request.isReviewed) throw new Refusal(reviewNeeded);

      const before = pathway.published?.definition;
      const definition = before
        ? withRepurposedRulesRenewed(draft.definition, before)
        : draft.definition;
      const keptIds = sameEditionIds(definition, before, request.smallCorrectionIds);
      // Renamed first, because the new version copies the pathway's name.
      await this.drafts.rename(tx, pathwayId, draft);
      await this.versions.publish(tx, pathwayId, definition, this.clock.now(), keptIds);
      await this.drafts.remove(tx, pathwayId);
      await this.jobs.add(tx, replanAfterPublishJob, {});
      await this.live.refreshAllMembers(tx, admin.providerId, pathwayId);
    });
  }

  setRetired(admin: SignedInUser, pathwayId: string, isRetired: boolean): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.drafts.lock(tx, admin.providerId, pathwayId);
      const pathway = await this.find(tx, admin, pathwayId);
      if (!pathway.published) throw new Refusal(notFound);

      if (pathway.isRetired && !isRetired) {
        await this.drafts.lockNames(tx, admin.providerId);
        const { otherNames } = await this.drafts.surroundings(tx, pathwayId);
        if (isNameTaken(pathway.published.name, otherNames)) {
          throw new Refusal(nameTakenSinceRetiring);
        }
      }
      await this.drafts.setRetired(tx, pathwayId, isRetired);
    });
  }

  /** A retry with the same `clientId` replaces the draft, unless it has been edited since. */
  private createFrom(
    admin: SignedInUser,
    { clientId, ...source }: PathwayDocument & DuplicateRequest,
    isSample: boolean
  ): Promise<CreatedPathway> {
    const document = { ...source, definition: withFreshIds(withoutOtherNaming(source)) };
    return this.database.transaction(async (tx) => {
      const id = await this.pathways.insert(tx, admin.providerId, document, clientId);
      if (await this.drafts.isUnedited(tx, id)) {
        await this.drafts.save(tx, { id, document, isSample });
      }
      return { pathwayId: id };
    });
  }

  /** Runs the work only if the administrator has seen the latest revision. */
  private edit(
    admin: SignedInUser,
    pathwayId: string,
    seenRevision: number,
    work: (tx: Queryable, pathway: EditedPathway) => Promise<void>
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.drafts.lock(tx, admin.providerId, pathwayId);
      const pathway = await this.find(tx, admin, pathwayId);
      if (pathway.revision !== seenRevision) throw new Refusal(draftChanged);
      await work(tx, pathway);
      await this.drafts.advanceRevision(tx, pathwayId);
    });
  }

  private async review(
    db: Queryable,
    { document, published, ...pathway }: EditedPathway
  ): Promise<Draft> {
    const { patients, heldStageIds, videos, pictures, otherNames, ownThresholds } =
      await this.drafts.surroundings(db, pathway.id);
    const heldStages =
      published?.definition.stages.filter(({ id }) => heldStageIds.includes(id)) ?? [];
    const mediaIds = videos.map((video) => video.mediaId);
    const changes = changesBetween(published, document, ownThresholds);
    return {
      ...pathway,
      ...document,
      isPublished: published !== null,
      hasChanges: changes.length > 0,
      patients,
      problems: [
        ...brokenLimits(document),
        ...draftProblems(document, { mediaIds, pictures, heldStages, otherNames }),
        ...translationProblems(document),
        ...sizeProblems(document),
      ],
      changes,
      heldStageIds,
      videos,
    };
  }
}
