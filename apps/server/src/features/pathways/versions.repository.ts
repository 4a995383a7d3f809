import {
  pathwayDefinitionSchema,
  type PathwayDefinition,
} from '@mendalong/shared/contracts/pathways';
import { readStored } from '@mendalong/shared/contracts/stored';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '#database/database';

/** In characters of JSON. A starter pathway has about 30,000. */
const CACHE_SIZE = 30_000_000;

interface PublishedVersion extends PathwayVersion {
  pathwayId: string;
  publishedAt: string;
}

/** A published version never changes, so callers share one parsed copy. They must not change it. */
@Injectable()
export class VersionsRepository {
  private readonly parsed = new LRUCache<string, PublishedVersion>({ maxSize: CACHE_SIZE });

  async get(db: Queryable, versionId: string): Promise<PublishedVersion> {
    const version = await this.find(db, versionId);
    if (!version) throw new Error(`There is no version ${versionId}.`);
    return version;
  }

  /** For an id that a phone sent, which may be unknown or another pathway's. */
  async findOnPathway(
    db: Queryable,
    pathwayId: string,
    versionId: string
  ): Promise<PublishedVersion | undefined> {
    const version = await this.find(db, versionId);
    return version?.pathwayId === pathwayId ? version : undefined;
  }

  /** Builds a result from each row and the version that it names. */
  async buildEach<Row extends { versionId: string }, Result>(
    db: Queryable,
    rows: Row[],
    build: (version: PublishedVersion, row: Row) => Result | Promise<Result>
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const row of rows) results.push(await build(await this.get(db, row.versionId), row));
    return results;
  }

  /**
   * Stores the definition as a new version, and makes it the one that patients follow. Each article
   * and video gets a new edition, except those in `sameEditionIds`.
   */
  async publish(
    tx: Queryable,
    pathwayId: string,
    definition: PathwayDefinition,
    now: Date,
    sameEditionIds: string[] = []
  ): Promise<string> {
    const { id } = await tx.one<{ id: string }>(
      `insert into pathway_versions (pathway_id, name, treatment, published_at, document)
       select id, name, treatment, $2,
              $3::jsonb - '{stages,contentItems,taskTemplates,assessments,alertRules}'::text[]
       from pathways where id = $1 returning id`,
      [pathwayId, now, definition]
    );
    await tx.run(
      `with items as (
         select list, (document ->> 'id')::uuid as id, (document ->> 'stageId')::uuid as stage_id,
                ordinal - 1 as position, document
         from jsonb_each($2) as lists (list, documents),
              jsonb_array_elements(documents) with ordinality as item (document, ordinal)
       ), new_stages as (
         insert into stages (version_id, id, start_day_offset, document)
         select $1, id, (document ->> 'startDayOffset')::integer, document from items where list = 'stages'
       ), new_tasks as (
         insert into task_templates (version_id, id, stage_id, position, document)
         select $1, id, stage_id, position, document from items where list = 'taskTemplates'
       ), new_assessments as (
         insert into assessments (version_id, id, stage_id, position, document)
         select $1, id, stage_id, position, document from items where list = 'assessments'
       ), new_rules as (
         insert into alert_rules (version_id, id, position, document)
         select $1, id, position, document from items where list = 'alertRules'
       )
       insert into content_items (version_id, id, stage_id, position, document, media_id, edition)
       select $1, id, stage_id, position, document, (document ->> 'mediaId')::uuid,
              case when id = any($4) then latest.edition else latest.edition + 1 end
       from items item
       cross join lateral (
         select coalesce(max(edition), 0) as edition from content_items
         where id = item.id and version_id in (select id from pathway_versions where pathway_id = $3)
       ) latest
       where list = 'contentItems'`,
      [id, definition, pathwayId, sameEditionIds]
    );
    await tx.run('update pathways set version_id = $2 where id = $1', [pathwayId, id]);
    return id;
  }

  private async find(db: Queryable, versionId: string): Promise<PublishedVersion | undefined> {
    const known = this.parsed.get(versionId);
    if (known) return known;

    const row = await db.first<{ pathwayId: string; publishedAt: string; json: string }>(
      `select pathway_id as "pathwayId", published_at as "publishedAt", (pathway_versions.document || jsonb_build_object(
         'stages', array(select document from stages where version_id = $1 order by start_day_offset),
         'contentItems', array(select document from content_items where version_id = $1 order by position),
         'taskTemplates', array(select document from task_templates where version_id = $1 order by position),
         'assessments', array(select document from assessments where version_id = $1 order by position),
         'alertRules', array(select document from alert_rules where version_id = $1 order by position)
       ))::text as json
       from pathway_versions where id = $1`,
      [versionId]
    );
    if (!row) return undefined;

    const { json, ...facts } = row;
    const definition = readStored(pathwayDefinitionSchema, JSON.parse(json));
    const version = { ...definition, ...facts, versionId };
    this.parsed.set(versionId, version, { size: json.length });
    return version;
  }
}
