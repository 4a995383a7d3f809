import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition, Stage } from '@mendalong/shared/contracts/pathways';
import type { PathwayVersion } from '@mendalong/shared/rules/forecast';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class VersionsRepository {
  get(db: Queryable, versionId: string): Promise<PathwayVersion> {
    return db.one('select * from pathway_definitions where "versionId" = $1', [versionId]);
  }

  async stagesByVersion(db: Queryable, versionIds: string[]): Promise<Map<string, Stage[]>> {
    const versions = await db.rows<Pick<PathwayVersion, 'versionId' | 'stages'>>(
      'select "versionId", stages from pathway_definitions where "versionId" = any($1)',
      [versionIds]
    );
    return new Map(versions.map(({ versionId, stages }) => [versionId, stages]));
  }

  async rules(db: Queryable, versionId: string): Promise<AlertRule[]> {
    const { alertRules } = await db.one<Pick<PathwayDefinition, 'alertRules'>>(
      'select "alertRules" from pathway_definitions where "versionId" = $1',
      [versionId]
    );
    return alertRules;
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
      `insert into pathway_versions (pathway_id, name, treatment, published_at)
       select id, name, treatment, $2 from pathways where id = $1 returning id`,
      [pathwayId, now]
    );
    await tx.run(
      `insert into stages (version_id, id, name, start_day_offset)
       select $1, * from json_to_recordset($2) as item (id uuid, name text, "startDayOffset" integer)`,
      [id, JSON.stringify(definition.stages)]
    );
    await tx.run(
      `insert into content_items (version_id, id, stage_id, position, kind, title, body,
                                  release_day_offset, media_id, steps, repetitions, captions, edition)
       select $1, item.*, case when item.id = any($4) then latest.edition else latest.edition + 1 end
       from json_to_recordset($2) as item (
         id uuid, "stageId" uuid, position integer, kind text, title text, body text,
         "releaseDayOffset" integer, "mediaId" uuid, steps text[], repetitions text, captions text)
       cross join lateral (
         select coalesce(max(edition), 0) as edition from content_items
         where id = item.id and version_id in (select id from pathway_versions where pathway_id = $3)
       ) latest`,
      [id, withPositions(definition.contentItems), pathwayId, sameEditionIds]
    );
    await tx.run(
      `insert into task_templates (version_id, id, stage_id, position, title, instructions,
                                   content_item_id, frequency, day_from, day_to, keeps_dates, kind)
       select $1, * from json_to_recordset($2) as item (
         id uuid, "stageId" uuid, position integer, title text, instructions text,
         "contentItemId" uuid, frequency text, "dayFrom" integer, "dayTo" integer, "keepsDates" boolean,
         kind text)`,
      [id, withPositions(definition.taskTemplates)]
    );
    await tx.run(
      `insert into assessments (version_id, id, stage_id, position, title, questions, conversion,
                                due_day_offset, repeat)
       select $1, * from json_to_recordset($2) as item (
         id uuid, "stageId" uuid, position integer, title text, questions jsonb, conversion jsonb,
         "dueDayOffset" integer, repeat jsonb)`,
      [id, withPositions(definition.assessments)]
    );
    await tx.run(
      `insert into alert_rules (version_id, id, position, watch, operator, threshold, severity, advice,
         action, option_ids)
       select $1, * from json_to_recordset($2) as item (
         id uuid, position integer, watch jsonb, operator text, threshold double precision,
         severity text, advice text, action text, "optionIds" uuid[])`,
      [id, withPositions(definition.alertRules)]
    );
    await tx.run('update pathways set version_id = $2 where id = $1', [pathwayId, id]);
    return id;
  }
}

function withPositions(items: object[]): string {
  return JSON.stringify(items.map((item, position) => ({ ...item, position })));
}
