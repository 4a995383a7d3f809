import type { Target } from '@mendalong/shared/contracts/pathways';
import type { PatientTarget } from '@mendalong/shared/contracts/progress';
import type { RulePathway } from '@mendalong/shared/rules/patientRules';
import { targetFor } from '@mendalong/shared/rules/targets';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Space } from '#features/spaces/space';

@Injectable()
export class TargetsRepository {
  async of(db: Queryable, space: Space, pathway: RulePathway): Promise<PatientTarget[]> {
    const found: PatientTarget[] = [];
    for (const target of pathway.targets ?? []) {
      const { label, field } = target;
      const value = targetFor(pathway, space.schedule, field);
      if (value === null) continue;
      found.push({ label, field, value, since: await this.lastChanged(db, space, target) });
    }
    return found;
  }

  /** When staff last set it or, if they left it at the default, when that was published. */
  private async lastChanged(
    db: Queryable,
    { enrolmentId, pathwayId, versionId, timeZone }: Space,
    { field, defaultValue }: Target
  ): Promise<string | null> {
    const { since } = await db.one<Pick<PatientTarget, 'since'>>(
      `with own as (
         select made_at, decision ->> 'value' as value from own_changes
         where enrolment_id = $1 and decision ->> 'action' = 'set_target' and decision ->> 'field' = $5
         order by revision desc limit 1
       ),
       versions as (
         select published_at, document @> $6::jsonb as has_default from pathway_versions
         where pathway_id = $2
           and published_at <= (select published_at from pathway_versions where id = $3)
       ),
       published as (
         select min(published_at) as at from versions
         where has_default
           and published_at >= (select max(published_at) from versions where not has_default)
       )
       select (case when own.value is null then greatest(own.made_at, published.at) else own.made_at end
               at time zone $4)::date as since
       from published left join own on true`,
      [enrolmentId, pathwayId, versionId, timeZone, field, { targets: [{ field, defaultValue }] }]
    );
    return since;
  }
}
