import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Contact, KnownUser } from '#features/people/users/users.repository';
import { SIMILAR_NAME } from '../enrolling/matches.repository';

export interface KnownEpisode {
  enrolmentId: string;
  pathwayId: string;
  startDate: string;
  /** Those that it had before staff changed it. */
  earlierStartDates: string[];
  isDischarged: boolean;
}

export interface KnownPerson extends KnownUser, Contact {
  recordNumber: string | null;
  /** Born on the row's date, and with a similar name. */
  isNamesake: boolean;
  /** The latest comes first. */
  episodes: KnownEpisode[];
}

export type KnownPeople = Map<EnrolRequest, KnownPerson[]>;

@Injectable()
export class KnownPeopleRepository {
  /** For each request, its namesakes and whoever holds its address or record number. Phones are E.164. */
  async find(db: Queryable, providerId: string, requests: EnrolRequest[]): Promise<KnownPeople> {
    const listed = requests.map((request, position) => ({ ...request, position }));
    const people = await db.rows<KnownPerson & { position: number }>(
      `select listed.position, person.id, person.role, person.status, person.name, person.email,
              person.phone, person.date_of_birth as "dateOfBirth",
              person.record_number as "recordNumber", found."isNamesake",
              has_died(person.id) as "hasDied",
              (select coalesce(json_agg(json_build_object(
                 'enrolmentId', enrolment.id, 'pathwayId', pathway_id, 'startDate', start_date,
                 'isDischarged', enrolment.status = 'discharged',
                 'earlierStartDates', array(
                   select event ->> 'from' from episode_events
                   where enrolment_id = enrolment.id and event ->> 'kind' = 'start_date_changed')
               ) order by enrolment.created_at desc), '[]')
               from enrolments enrolment where patient_id = person.id) as episodes
       from jsonb_to_recordset($2) as listed (
         position int, name text, "dateOfBirth" date, email text, phone text, "recordNumber" text)
       cross join lateral (
         select id, bool_or(is_namesake) as "isNamesake" from (
           select id, true as is_namesake from users
           where provider_id = $1 and role = 'patient' and date_of_birth = listed."dateOfBirth"
             and (similarity(searchable(name), searchable(listed.name)) >= $3 or name = listed.name)
           union all
           select id, false from users where provider_id = $1 and email = listed.email
           union all
           select id, false from users where provider_id = $1 and phone = listed.phone
           union all
           select id, false from users
           where provider_id = $1 and record_number is not null
             and upper(record_number) = upper(listed."recordNumber")
         ) matches group by id
       ) found
       join users person on person.id = found.id`,
      [providerId, JSON.stringify(listed), SIMILAR_NAME]
    );
    const byPosition = requests.map((): KnownPerson[] => []);
    for (const person of people) byPosition[person.position]?.push(person);
    return new Map(requests.map((request, position) => [request, byPosition[position] ?? []]));
  }

  /** Two rosters that list one patient take turns, even if they give different addresses. */
  async lockBirthDate(tx: Queryable, providerId: string, dateOfBirth: string): Promise<void> {
    await tx.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [
      `roster ${providerId} ${dateOfBirth}`,
    ]);
  }
}
