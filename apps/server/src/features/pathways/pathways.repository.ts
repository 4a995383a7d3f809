import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class PathwaysRepository {
  listPublished(db: Queryable, providerId: string): Promise<PathwaySummary[]> {
    return db.rows(
      `select pathway.id, pathway.name, pathway.treatment, pathway.is_retired as "isRetired",
              definition.stages
       from pathways pathway
       join pathway_definitions definition on definition."versionId" = pathway.version_id
       where pathway.provider_id = $1
       order by pathway.name`,
      [providerId]
    );
  }

  async takesPatients(db: Queryable, providerId: string, pathwayId: string): Promise<boolean> {
    const pathway = await db.first(
      `select id from pathways
       where provider_id = $1 and id = $2 and version_id is not null and not is_retired`,
      [providerId, pathwayId]
    );
    return pathway !== undefined;
  }

  /** Returns the id of the new pathway, or of the one that this `clientId` has already made. */
  async insert(
    db: Queryable,
    providerId: string,
    { name, treatment }: Pick<PathwaySummary, 'name' | 'treatment'>,
    clientId?: string
  ): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      `insert into pathways (provider_id, name, treatment, client_id) values ($1, $2, $3, $4)
       on conflict (provider_id, client_id) do update set client_id = $4 returning id`,
      [providerId, name, treatment, clientId]
    );
    return id;
  }
}
