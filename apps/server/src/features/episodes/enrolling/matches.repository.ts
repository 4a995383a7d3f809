import type { EnrolmentMatches, EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

type Episode = EnrolmentMatches['episodes'][number];
type Episodes = (Omit<Episode, 'pathwayName'> & { versionId: string })[];

/** pg_trgm's default threshold. It allows for a typo, a middle name and any order of words. */
export const SIMILAR_NAME = 0.3;

const EPISODES = `
  enrolment.id as "enrolmentId", patient.name, patient.record_number as "recordNumber",
  state."versionId", enrolment.start_date as "startDate"
  from enrolments enrolment
  join users patient on patient.id = enrolment.patient_id
  join enrolment_states state on state."enrolmentId" = enrolment.id`;

@Injectable()
export class MatchesRepository {
  currentOnPathway(db: Queryable, patientId: string, pathwayId: string): Promise<Episodes> {
    return db.rows(
      `select ${EPISODES}
       where patient.id = $1 and enrolment.pathway_id = $2 and enrolment.status <> 'discharged'
       order by enrolment.start_date`,
      [patientId, pathwayId]
    );
  }

  latestOfNamesakes(
    db: Queryable,
    providerId: string,
    { name, dateOfBirth }: EnrolRequest
  ): Promise<Episodes> {
    return db.rows(
      `select distinct on (patient.id) ${EPISODES}
       where patient.provider_id = $1 and patient.role = 'patient' and patient.date_of_birth = $2
         -- In a database with the C locale, only Latin letters make trigrams.
         and (similarity(searchable(patient.name), searchable($3)) >= $4 or patient.name = $3)
       order by patient.id, enrolment.created_at desc`,
      [providerId, dateOfBirth, name, SIMILAR_NAME]
    );
  }
}
