import type { PathwayDocument } from '@mendalong/shared/contracts/drafts';
import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import {
  pathwaySummarySchema,
  type Assessment,
  type PathwaySummary,
} from '@mendalong/shared/contracts/pathways';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import { isUpToDate, secondLanguageOf, textsOf } from '@mendalong/shared/rules/translations';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { VersionsRepository } from './versions.repository';

@Injectable()
export class PathwaysRepository {
  constructor(private readonly versions: VersionsRepository) {}

  async listPublished(
    db: Queryable,
    { providerId, language }: SignedInUser
  ): Promise<PathwaySummary[]> {
    const rows = await db.rows<Pick<PathwaySummary, 'id' | 'isRetired'> & { versionId: string }>(
      `select id, is_retired as "isRetired", version_id as "versionId"
       from pathways where provider_id = $1 and version_id is not null order by name`,
      [providerId]
    );
    return this.versions.buildEach(db, rows, async (version, pathway) => {
      const asRead = await this.versions.getFor(db, { versionId: version.versionId, language });
      return fieldsIn(pathwaySummarySchema, {
        ...asRead,
        ...pathway,
        questionnaires: questionnairesIn(asRead.assessments),
        countsFromProcedure: version.taskTemplates.some(countsFromProcedure),
        secondLanguage: secondLanguageIn({ ...version, definition: version }),
      });
    });
  }

  async takesPatients(db: Queryable, providerId: string, pathwayId: string): Promise<boolean> {
    return (await this.versionOnOffer(db, providerId, pathwayId)) !== undefined;
  }

  /** The version that a new patient would get. A retired or unpublished pathway has none. */
  async versionOnOffer(
    db: Queryable,
    providerId: string,
    pathwayId: string
  ): Promise<string | undefined> {
    const [versionId] = await db.ids(
      `select version_id as id from pathways
       where provider_id = $1 and id = $2 and version_id is not null and not is_retired`,
      [providerId, pathwayId]
    );
    return versionId;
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

function questionnairesIn(assessments: Assessment[]): PathwaySummary['questionnaires'] {
  return assessments
    .filter(({ isAnyTime }) => !isAnyTime)
    .map(({ id, title, timePoints = [] }) => ({
      id,
      title,
      timePoints: timePoints.map((point) => ({ id: point.id, name: point.name })),
    }));
}

function secondLanguageIn(document: PathwayDocument): PathwaySummary['secondLanguage'] {
  const texts = textsOf(document);
  const untranslated = texts.filter(
    ({ translation, original }) => !isUpToDate(translation, original)
  );
  return {
    language: secondLanguageOf(document.definition),
    texts: texts.length,
    untranslated: untranslated.length,
  };
}
