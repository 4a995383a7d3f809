import {
  pathwayDefinitionSchema,
  type PathwayDefinition,
} from '@mendalong/shared/contracts/pathways';
import { readStored } from '@mendalong/shared/contracts/stored';
import type { Translation } from '@mendalong/shared/contracts/translations';
import { NAME_KEY, rewordPathway, TREATMENT_KEY } from '@mendalong/shared/rules/pathwayTexts';
import { phrasebookOf, type Phrasebook } from '@mendalong/shared/rules/phrasebook';
import { isUpToDate, originalLanguageOf, textsOf } from '@mendalong/shared/rules/translations';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '#database/database';
import { SharedReads } from '#database/sharedReads';

/** In characters of JSON. A starter pathway has up to about 90,000. */
const CACHE_SIZE = 30_000_000;

interface PublishedVersion extends PathwayVersion {
  pathwayId: string;
  name: string;
  treatment: string;
  publishedAt: string;
}

/** Someone who reads a pathway, and the version that their patient follows. */
export interface Reader {
  versionId: string;
  language: Language;
}

/** A published version never changes, so callers share one parsed copy. They must not change it. */
@Injectable()
export class VersionsRepository {
  private readonly parsed = new LRUCache<string, PublishedVersion>({ maxSize: CACHE_SIZE });
  private readonly phrasebooks = new LRUCache<string, Phrasebook>({ maxSize: CACHE_SIZE });
  private readonly versionReads = new SharedReads<PublishedVersion | undefined>();
  private readonly phrasebookReads = new SharedReads<Phrasebook>();

  /** In the original words, as everything is stored and judged. */
  async get(db: Queryable, versionId: string): Promise<PublishedVersion> {
    const version = await this.find(db, versionId);
    if (!version) throw new Error(`There is no version ${versionId}.`);
    return version;
  }

  /** In the reader's language. An earlier version also gets the translations published since. */
  async getFor(
    db: Queryable,
    reader: Reader,
    versionId = reader.versionId
  ): Promise<PublishedVersion> {
    const version = await this.get(db, versionId);
    if (originalLanguageOf(version) === reader.language) return version;
    const translate = await this.phrasebookFor(db, reader);
    const cacheKey = `${versionId} ${keyOf(reader)}`;
    const known = this.parsed.get(cacheKey);
    if (known) return known;

    const translated = {
      ...version,
      ...rewordPathway(version, (key, original) => translate(original, key)),
      name: translate(version.name, NAME_KEY),
      treatment: translate(version.treatment, TREATMENT_KEY),
    };
    // Its list of translations is the original's, and takes no more memory.
    const size = JSON.stringify({ ...translated, translations: [] }).length;
    this.parsed.set(cacheKey, translated, { size });
    return translated;
  }

  /** As it stood on a screen at the time, with no later translation. Null is its own language. */
  getAsRead(
    db: Queryable,
    { versionId, language }: { versionId: string; language: Language | null }
  ): Promise<PublishedVersion> {
    return language ? this.getFor(db, { versionId, language }) : this.get(db, versionId);
  }

  /** Every translation up to the reader's version, for words that were stored at any time since. */
  async phrasebookFor(db: Queryable, reader: Reader): Promise<Phrasebook> {
    const key = keyOf(reader);
    return (
      this.phrasebooks.get(key) ??
      this.phrasebookReads.of(db, key, () => this.readPhrasebook(db, reader))
    );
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

  /** As `buildEach`, in the reader's language. */
  buildEachFor<Row extends { versionId: string }, Result>(
    db: Queryable,
    reader: Reader,
    rows: Row[],
    build: (version: PublishedVersion, row: Row) => Result | Promise<Result>
  ): Promise<Result[]> {
    return this.buildEach(db, rows, async ({ versionId }, row) =>
      build(await this.getFor(db, reader, versionId), row)
    );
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
         where jsonb_typeof(documents) = 'array'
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

  private async readPhrasebook(db: Queryable, reader: Reader): Promise<Phrasebook> {
    const version = await this.get(db, reader.versionId);
    const published = await db.rows<Translation>(
      `select distinct on (key, original) key, original, text
       from pathway_versions version,
            jsonb_to_recordset(document -> 'translations') as (key text, original text, text text)
       where pathway_id = $1 and coalesce(document ->> 'language', 'en') <> $2
         and published_at <= (select published_at from pathway_versions where id = $3)
       order by key, original, published_at desc`,
      [version.pathwayId, reader.language, reader.versionId]
    );
    // The reader's version comes first, so that a translation which it has dropped stays dropped.
    const translations = [...phrasesOf(version, reader.language), ...published];
    const phrasebook = phrasebookOf(translations);
    this.phrasebooks.set(keyOf(reader), phrasebook, { size: JSON.stringify(translations).length });
    return phrasebook;
  }

  private async find(db: Queryable, versionId: string): Promise<PublishedVersion | undefined> {
    return (
      this.parsed.get(versionId) ??
      this.versionReads.of(db, versionId, () => this.read(db, versionId))
    );
  }

  private async read(db: Queryable, versionId: string): Promise<PublishedVersion | undefined> {
    const row = await db.first<Omit<PublishedVersion, keyof PathwayVersion> & { json: string }>(
      `select pathway_id as "pathwayId", name, treatment, published_at as "publishedAt", (pathway_versions.document || jsonb_build_object(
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

function keyOf({ versionId, language }: Reader): string {
  return `${versionId} ${language}`;
}

/** Each text of a version, with the words that a reader of that language gets for it. */
function phrasesOf(version: PublishedVersion, language: Language): Translation[] {
  if (originalLanguageOf(version) === language) return [];
  return textsOf({ ...version, definition: version }).map(({ key, original, translation }) => ({
    key,
    original,
    text: isUpToDate(translation, original) ? translation.text : original,
  }));
}
