import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { PatientRule, SetThresholdRequest } from '@mendalong/shared/contracts/thresholds';
import { breakingChoices, nearestComparison } from '@mendalong/shared/rules/alertingChoices';
import { hasChoices } from '@mendalong/shared/rules/choices';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import { subjectOf, watchedBy } from '@mendalong/shared/rules/pathwayParts';
import {
  rulesInForce,
  withOwnThreshold,
  type OwnThreshold,
} from '@mendalong/shared/rules/patientRules';
import { ruleProblem } from '@mendalong/shared/rules/ruleProblem';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { InvalidInput, Refusal } from '#errors/refusal';
import { PlanChangesRepository } from '#features/enrolments/planChanges.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { episodeEnded } from '#features/spaces/spaces.reasons';
import { SpacesService } from '#features/spaces/spaces.service';

type Place = Pick<PatientRule, 'assessmentTitle' | 'stageName'>;

@Injectable()
export class ThresholdsService {
  constructor(
    private readonly database: Database,
    private readonly planChanges: PlanChangesRepository,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async list(staff: SignedInUser, enrolmentId: string): Promise<PatientRule[]> {
    const space = await this.spaces.read(staff, enrolmentId, 'thresholds');
    const pathway = await this.versions.getFor(this.database, space);
    return rulesInForce(pathway, space.schedule).map((rule) =>
      describeRule(pathway, rule, space.thresholds[rule.id])
    );
  }

  /** It applies to entries from now on. Each earlier breach keeps the threshold that it broke. */
  set(
    staff: SignedInUser,
    enrolmentId: string,
    ruleId: string,
    request: SetThresholdRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'thresholds', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(episodeEnded);
      const pathway = await this.versions.get(tx, space.versionId);
      const rule = rulesInForce(pathway, space.schedule).find(({ id }) => id === ruleId);
      if (!rule) throw new Refusal(notFound);

      const own = requestedThreshold(pathway, rule, request);
      const problem = own === null ? null : ruleProblem(pathway, withOwnThreshold(rule, own));
      if (problem) throw InvalidInput.at(request.optionIds ? 'optionIds' : 'threshold', problem);
      await this.planChanges.setThreshold(tx, enrolmentId, ruleId, own);
    });
  }
}

/** Null returns the patient to the rule as everyone else has it. */
function requestedThreshold(
  pathway: PathwayVersion,
  { watch }: AlertRule,
  { threshold = null, optionIds = null }: SetThresholdRequest
): OwnThreshold | null {
  if (threshold === null && optionIds === null) return null;

  const { question } = watchedBy(pathway, watch);
  if (!hasChoices(question)) {
    if (optionIds) throw InvalidInput.at('threshold', 'notANumber');
    return threshold;
  }
  if (!optionIds) throw InvalidInput.at('threshold', 'ruleTakesChoices');
  return { optionIds, ...nearestComparison(question, optionIds) };
}

function describeRule(pathway: PathwayVersion, rule: AlertRule, own?: OwnThreshold): PatientRule {
  const { question } = watchedBy(pathway, rule.watch);
  return {
    rule,
    subject: subjectOf(pathway, rule.watch),
    ...placeOf(rule.watch, pathway),
    question: question ?? null,
    ownThreshold: typeof own === 'number' ? own : null,
    ownOptionIds: typeof own === 'object' ? own.optionIds : null,
    choices: breakingChoices(withOwnThreshold(rule, own), question),
  };
}

function placeOf(watch: Watch, pathway: PathwayVersion): Place {
  const { assessment, question } = watchedBy(pathway, watch);
  if (!assessment) return { assessmentTitle: null, stageName: null };
  return {
    assessmentTitle: question ? assessment.title : null,
    stageName: pathway.stages.find(({ id }) => id === assessment.stageId)?.name ?? null,
  };
}
