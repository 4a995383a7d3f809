import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import type { EpisodeEntry } from '@mendalong/shared/contracts/episodeHistory';
import type { ListedChange, ToldChange } from '@mendalong/shared/contracts/listedChanges';
import type { PathwayDefinition, Stage, Target } from '@mendalong/shared/contracts/pathways';
import { optionAnswersOf } from '@mendalong/shared/rules/patientOptions';
import { translateHistory } from '@mendalong/shared/rules/storedWords';
import { targetFor } from '@mendalong/shared/rules/targets';
import { asMembersSeeIt } from '@mendalong/shared/rules/toldChanges';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

/** Who and what an export is about. */
export interface Episode extends Space {
  patient: {
    name: string;
    dateOfBirth: string;
    recordNumber: string | null;
    email: string | null;
    phone: string | null;
    language: Language;
    hasDied: boolean;
  };
  provider: {
    name: string;
    logoFile: string | null;
    primaryColor: string;
    country: string;
    careTeamPhone: string;
    outOfHoursPhone: string | null;
  };
  pathwayName: string;
  treatment: string;
  /** After a discharge, whoever had the patient that day, or the provider if they were purged. */
  assignedStaffName: string;
  stages: Stage[];
  history: EpisodeEntry[];
  changes: ListedChange[];
  /** They are written for staff, so the patient's own copy has none. */
  options: ToldChange['answers'];
  targets: (Target & { value: number | null })[];
  enrolledOn: string;
  joinedOn: string | null;
  dischargedOn: string | null;
  dischargeReason: DischargeReason | null;
  /** It ended for a reason other than its completion. The patient's own copy says this much too. */
  wasCutShort: boolean;
  readmittedOn: string[];
}

type OwnPlan = Pick<Episode, 'changes' | 'options' | 'targets'>;

@Injectable()
export class EpisodesRepository {
  constructor(private readonly versions: VersionsRepository) {}

  async of(
    db: Queryable,
    space: Space,
    history: EpisodeEntry[],
    changes: ListedChange[]
  ): Promise<Episode> {
    const details = await db.one<
      Omit<
        Episode,
        keyof Space | 'pathwayName' | 'treatment' | 'stages' | 'history' | keyof OwnPlan
      >
    >(
      `select json_build_object(
                'name', patient.name, 'dateOfBirth', patient.date_of_birth,
                'recordNumber', patient.record_number,
                'email', patient.email, 'phone', patient.phone, 'language', patient.language,
                'hasDied', has_died(patient.id)
              ) as patient,
              json_build_object(
                'name', provider.name, 'logoFile', logo_file, 'primaryColor', primary_color,
                'country', country, 'careTeamPhone', care_team_phone,
                'outOfHoursPhone', out_of_hours_phone_in_use(provider)
              ) as provider,
              staff.name as "assignedStaffName",
              (enrolment.created_at at time zone time_zone)::date as "enrolledOn",
              (enrolment.joined_at at time zone time_zone)::date as "joinedOn",
              (enrolment.discharged_at at time zone time_zone)::date as "dischargedOn",
              enrolment.discharge_reason as "dischargeReason",
              (enrolment.discharge_reason <> 'completed') is true as "wasCutShort",
              to_json(array(
                select admitted_on from readmissions where enrolment_id = $1 order by admitted_on
              )) as "readmittedOn"
       from enrolments enrolment
       join users patient on patient.id = enrolment.patient_id
       join users staff on staff.id = enrolment.assigned_staff_id
       join providers provider on provider.id = enrolment.provider_id
       where enrolment.id = $1`,
      [space.enrolmentId]
    );
    const discharge = history.find(({ event }) => event.kind === 'discharged');
    const assignedStaffName = discharge
      ? (discharge.assigneeName ?? details.provider.name)
      : details.assignedStaffName;
    const pathway = await this.versions.getFor(db, space);
    const episode = {
      ...space,
      ...details,
      ...ownPlanOf(space, pathway, changes),
      assignedStaffName,
      pathwayName: pathway.name,
      treatment: pathway.treatment,
      stages: pathway.stages,
      history: translateHistory(history, await this.versions.phrasebookFor(db, space)),
    };
    return space.role === 'staff' ? episode : withoutReasons(episode);
  }
}

/** The family may take the patient's own copy, and must not learn of a death from it. */
function withoutReasons(episode: Episode): Episode {
  const history = episode.history
    .filter(({ event }) => event.kind !== 'discharge_reason_changed')
    .map((entry): EpisodeEntry =>
      entry.event.kind === 'discharged' ? { ...entry, event: { kind: 'discharged' } } : entry
    );
  const patient = { ...episode.patient, hasDied: false };
  return { ...episode, patient, history, dischargeReason: null };
}

function ownPlanOf(
  { role, schedule }: Space,
  pathway: PathwayDefinition,
  changes: ListedChange[]
): OwnPlan {
  const targets = (pathway.targets ?? []).map((target) => ({
    ...target,
    value: targetFor(pathway, schedule, target.field),
  }));
  if (role !== 'staff') return { changes: changes.map(asMembersSeeIt), options: [], targets };
  const answers = optionAnswersOf(schedule);
  const options = (pathway.options ?? []).map(({ id, label }) => ({
    label,
    answer: answers[id] ?? null,
  }));
  return { changes, options, targets };
}
