import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { PatientRule, SetThresholdRequest } from '@mendalong/shared/contracts/thresholds';
import { ruleProblem } from '@mendalong/shared/rules/ruleProblem';
import type { PathwayVersion } from '@mendalong/shared/rules/forecast';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { withOwnThreshold, type OwnThreshold } from '@mendalong/shared/rules/patientRules';
import { breakingChoices } from '@mendalong/shared/rules/responseBreaches';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { InvalidInput, Refusal } from '../../errors/refusal';
import { VersionsRepository } from '../pathways/versions.repository';
import { episodeEnded } from '../spaces/spaces.reasons';
import { SpacesService } from '../spaces/spaces.service';
import { ThresholdsRepository } from './thresholds.repository';

type Subject = Pick<PatientRule, 'subject' | 'assessmentTitle' | 'stageName'>;

@Injectable()
export class ThresholdsService {
  constructor(
    private readonly database: Database,
    private readonly spaces: SpacesService,
    private readonly thresholds: ThresholdsRepository,
    private readonly versions: VersionsRepository
  ) {}

  async list(staff: SignedInUser, enrolmentId: string): Promise<PatientRule[]> {
    const space = await this.spaces.read(staff, enrolmentId, 'thresholds');
    const pathway = await this.versions.get(this.database, space.versionId);
    return pathway.alertRules.map((rule) => describeRule(pathway, rule, space.thresholds[rule.id]));
  }

  /** It applies to entries from now on. Alerts keep the threshold that they opened with. */
  set(
    staff: SignedInUser,
    enrolmentId: string,
    ruleId: string,
    request: SetThresholdRequest
  ): Promise<void> {
    const own = request.optionIds ?? request.threshold ?? null;
    return this.spaces.change(staff, enrolmentId, 'thresholds', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(episodeEnded);
      const pathway = await this.versions.get(tx, space.versionId);
      const rule = pathway.alertRules.find(({ id }) => id === ruleId);
      if (!rule) throw new Refusal(notFound);

      const problem = own === null ? null : ruleProblem(pathway, withOwnThreshold(rule, own));
      if (problem) throw InvalidInput.at('threshold', problem);
      await this.thresholds.set(tx, enrolmentId, ruleId, own);
    });
  }
}

function describeRule(pathway: PathwayVersion, rule: AlertRule, own?: OwnThreshold): PatientRule {
  const { question } = watchedBy(pathway, rule.watch);
  return {
    rule,
    ...subjectOf(rule.watch, pathway),
    question: question ?? null,
    ownThreshold: typeof own === 'number' ? own : null,
    ownOptionIds: Array.isArray(own) ? own : null,
    choices: breakingChoices(withOwnThreshold(rule, own), question),
  };
}

function subjectOf(watch: Watch, pathway: PathwayVersion): Subject {
  const { assessment, question } = watchedBy(pathway, watch);
  if (!assessment) return { subject: null, assessmentTitle: null, stageName: null };
  return {
    subject: question?.text ?? assessment.title,
    assessmentTitle: question ? assessment.title : null,
    stageName: pathway.stages.find(({ id }) => id === assessment.stageId)?.name ?? null,
  };
}
