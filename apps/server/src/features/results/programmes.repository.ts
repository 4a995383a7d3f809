import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { MeaningfulChangeRequest, ResultsQuery } from '@mendalong/shared/contracts/results';
import { scoreRangeOf } from '@mendalong/shared/rules/scoreRanges';
import { hasTotal } from '@mendalong/shared/rules/answers';
import { isScoredAlike } from '@mendalong/shared/rules/rescoring';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Programme, Score, TimedQuestionnaire } from './programme';

interface StoredProgramme extends Pick<Programme, 'today' | 'timeZone'> {
  versionId: string;
  /** Each assessment with time points, in every version that has it. */
  history: { versionId: string; assessment: Assessment }[];
  meaningfulChanges: MeaningfulChangeRequest[];
}

@Injectable()
export class ProgrammesRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** In the reader's language. Undefined for another provider's pathway, or one never published. */
  async find(
    db: Queryable,
    { providerId, language }: SignedInUser,
    { pathwayId, ...span }: ResultsQuery & { pathwayId: string },
    now: Date
  ): Promise<Programme | undefined> {
    const stored = await db.first<StoredProgramme>(
      `select pathway.version_id as "versionId", today_at(provider, $3) as today, time_zone as "timeZone",
              array(
                select json_build_object('versionId', version.id, 'assessment', assessment.document)
                from pathway_versions version join assessments assessment on assessment.version_id = version.id
                where version.pathway_id = pathway.id and assessment.document ? 'timePoints'
              ) as history,
              array(
                select json_build_object('assessmentId', assessment_id, 'scaleId', scale_id, 'change', change)
                from meaningful_changes where pathway_id = pathway.id
              ) as "meaningfulChanges"
       from pathways pathway join providers provider on provider.id = pathway.provider_id
       where pathway.provider_id = $1 and pathway.id = $2 and pathway.version_id is not null`,
      [providerId, pathwayId, now]
    );
    if (!stored) return undefined;

    const { versionId, today, timeZone } = stored;
    const { name, assessments } = await this.versions.getFor(db, { versionId, language });
    const questionnaires = assessments.flatMap((each) => questionnaireOf(each, stored) ?? []);
    return { ...span, pathwayId, pathwayName: name, today, timeZone, questionnaires };
  }

  async setMeaningfulChange(
    db: Queryable,
    pathwayId: string,
    { assessmentId, scaleId, change }: MeaningfulChangeRequest
  ): Promise<void> {
    await db.run(
      `insert into meaningful_changes (pathway_id, assessment_id, scale_id, change) values ($1, $2, $3, $4)
       on conflict (pathway_id, assessment_id, scale_id) do update set change = $4`,
      [pathwayId, assessmentId, scaleId, change]
    );
  }

  async removeMeaningfulChange(
    db: Queryable,
    pathwayId: string,
    { assessmentId, scaleId }: MeaningfulChangeRequest
  ): Promise<void> {
    await db.run(
      `delete from meaningful_changes
       where pathway_id = $1 and assessment_id = $2 and scale_id is not distinct from $3`,
      [pathwayId, assessmentId, scaleId]
    );
  }
}

/** Undefined for an assessment that has no time points. */
function questionnaireOf(
  assessment: Assessment,
  stored: StoredProgramme
): TimedQuestionnaire | undefined {
  const { id: assessmentId, title, scales = [] } = assessment;
  const timePoints = assessment.timePoints?.toSorted((one, other) => one.opensDay - other.opensDay);
  const firstPointId = timePoints?.[0]?.id;
  if (!timePoints || !firstPointId) return undefined;

  const total = { id: null, name: title, isHigherBetter: assessment.isHigherBetter };
  const scores = (hasTotal(assessment) ? [total, ...scales] : scales).map(
    ({ id: scaleId, name, isHigherBetter = null }): Score => ({
      assessmentId,
      scaleId,
      name,
      isHigherBetter,
      range: scoreRangeOf(assessment, scaleId ?? undefined),
      firstPointId,
      versionIds: versionsScoringAlike(stored, assessmentId, scaleId ?? undefined),
      meaningfulChange:
        stored.meaningfulChanges.find(
          (each) => each.assessmentId === assessmentId && each.scaleId === scaleId
        )?.change ?? null,
    })
  );
  return { assessmentId, title, timePoints, scores };
}

function versionsScoringAlike(
  stored: StoredProgramme,
  assessmentId: string,
  scaleId?: string
): string[] {
  const own = stored.history.filter(({ assessment }) => assessment.id === assessmentId);
  const latest = own.find(({ versionId }) => versionId === stored.versionId);
  return own
    .filter(({ assessment }) =>
      isScoredAlike({ kind: 'score', assessmentId, scaleId }, assessment, latest?.assessment)
    )
    .map(({ versionId }) => versionId);
}
