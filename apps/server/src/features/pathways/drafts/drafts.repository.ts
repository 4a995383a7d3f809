import {
  pathwayDocumentSchema,
  type DraftSummary,
  type PathwayDocument,
  type PathwayNaming,
} from '@mendalong/shared/contracts/drafts';
import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import { pathwayDefinitionSchema } from '@mendalong/shared/contracts/pathways';
import { readStored } from '@mendalong/shared/contracts/stored';
import type { UploadedPicture, UploadedVideo } from '@mendalong/shared/contracts/uploads';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '../versions.repository';
import type { OwnThresholds } from './changes';

export interface EditedPathway {
  id: string;
  revision: number;
  isRetired: boolean;
  isSample: boolean;
  /** The draft or, with none, the published version. */
  document: PathwayDocument;
  published: PathwayDocument | null;
}

interface PathwayRow extends PathwayNaming, Omit<EditedPathway, 'document' | 'published'> {
  versionId: string | null;
  draft: unknown;
}

interface Surroundings {
  patients: number;
  heldStageIds: string[];
  videos: UploadedVideo[];
  pictures: UploadedPicture[];
  otherNames: string[];
  ownThresholds: OwnThresholds;
}

@Injectable()
export class DraftsRepository {
  constructor(private readonly versions: VersionsRepository) {}

  list(db: Queryable, providerId: string): Promise<DraftSummary[]> {
    return db.rows(
      `select pathway.id,
              coalesce(draft.document ->> 'name', pathway.name) as name,
              coalesce(draft.document ->> 'treatment', pathway.treatment) as treatment,
              pathway.version_id is not null as "isPublished",
              draft.pathway_id is not null as "hasChanges",
              pathway.is_retired as "isRetired",
              coalesce(draft.is_sample, false) as "isSample",
              (select count(*) from enrolments
               where pathway_id = pathway.id and status <> 'discharged') as patients
       from pathways pathway
       left join pathway_drafts draft on draft.pathway_id = pathway.id
       where pathway.provider_id = $1
       order by pathway.is_retired, name, pathway.id`,
      [providerId]
    );
  }

  async find(db: Queryable, providerId: string, id: string): Promise<EditedPathway | undefined> {
    const row = await db.first<PathwayRow>(
      `select id, revision, is_retired as "isRetired", coalesce(is_sample, false) as "isSample",
              name, treatment, version_id as "versionId", document as draft
       from pathways left join pathway_drafts on pathway_id = id
       where provider_id = $1 and id = $2`,
      [providerId, id]
    );
    if (!row) return undefined;

    const { name, treatment, versionId, draft, ...pathway } = row;
    const version = versionId ? await this.versions.get(db, versionId) : null;
    const published = version && {
      name,
      treatment,
      definition: fieldsIn(pathwayDefinitionSchema, version),
    };
    return {
      ...pathway,
      published,
      document: readStored(pathwayDocumentSchema, draft ?? published),
    };
  }

  surroundings(db: Queryable, pathwayId: string): Promise<Surroundings> {
    return db.one(
      `select
         (select count(*) from enrolments where pathway_id = $1 and status <> 'discharged') as patients,
         array(
           select distinct held_stage_id from enrolments
           where pathway_id = $1 and held_stage_id is not null and status <> 'discharged'
         ) as "heldStageIds",
         array(
           select json_build_object('mediaId', id, 'fileName', file_name, 'bytes', bytes)
           from media where provider_id = pathway.provider_id and kind = 'video'
         ) as videos,
         array(
           select json_build_object(
             'mediaId', id, 'fileName', file_name, 'bytes', bytes, 'width', width, 'height', height
           )
           from media where provider_id = pathway.provider_id and kind = 'picture'
         ) as pictures,
         array(
           select name from pathways
           where provider_id = pathway.provider_id and id <> $1 and version_id is not null and not is_retired
         ) as "otherNames",
         (select coalesce(json_object_agg(rule_id, patients), '{}') from (
            select rule_id, count(*) as patients from enrolments, jsonb_object_keys(thresholds) as rule_id
            where pathway_id = $1 and thresholds <> '{}' and status <> 'discharged'
            group by rule_id
          ) counted) as "ownThresholds"
       from pathways pathway where id = $1`,
      [pathwayId]
    );
  }

  /** Edits take turns, and a stage move that is under way finishes first. */
  async lock(tx: Queryable, providerId: string, pathwayId: string): Promise<void> {
    await tx.run('select from pathways where provider_id = $1 and id = $2 for no key update', [
      providerId,
      pathwayId,
    ]);
  }

  async advanceRevision(tx: Queryable, pathwayId: string): Promise<void> {
    await tx.run('update pathways set revision = revision + 1 where id = $1', [pathwayId]);
  }

  isUnedited(db: Queryable, pathwayId: string): Promise<boolean> {
    return db.exists('select from pathways where id = $1 and revision = 1', [pathwayId]);
  }

  async save(
    tx: Queryable,
    { id, document, isSample }: Pick<EditedPathway, 'id' | 'document' | 'isSample'>
  ): Promise<void> {
    await tx.run(
      `insert into pathway_drafts (pathway_id, document, is_sample) values ($1, $2, $3)
       on conflict (pathway_id) do update set document = $2, is_sample = $3`,
      [id, document, isSample]
    );
  }

  async remove(tx: Queryable, pathwayId: string): Promise<void> {
    await tx.run('delete from pathway_drafts where pathway_id = $1', [pathwayId]);
  }

  async removeUnpublishedPathway(tx: Queryable, pathwayId: string): Promise<void> {
    await tx.run('delete from pathways where id = $1 and version_id is null', [pathwayId]);
  }

  /** Two pathways must not both find a name free at the same moment. */
  async lockNames(tx: Queryable, providerId: string): Promise<void> {
    await tx.run(`select pg_advisory_xact_lock(hashtext('pathway names'), hashtext($1))`, [
      providerId,
    ]);
  }

  async rename(
    tx: Queryable,
    pathwayId: string,
    { name, treatment }: PathwayNaming
  ): Promise<void> {
    await tx.run('update pathways set name = $2, treatment = $3 where id = $1', [
      pathwayId,
      name,
      treatment,
    ]);
  }

  async setRetired(tx: Queryable, pathwayId: string, isRetired: boolean): Promise<void> {
    await tx.run('update pathways set is_retired = $2 where id = $1', [pathwayId, isRetired]);
  }
}
