import { exportFileName } from '@mendalong/shared/text/exportFileName';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Readable } from 'node:stream';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { ChangesService } from '#features/today/changes/changes.service';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { EpisodesRepository, type Episode } from './episodes.repository';
import { BundleService } from './fhir/bundle.service';
import { SummaryService } from './summary/summary.service';

interface ExportedFile<Bytes> {
  name: string;
  bytes: Bytes;
}

/** An export lasts for one request, so the purge has no file to find. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly database: Database,
    private readonly bundles: BundleService,
    private readonly changes: ChangesService,
    private readonly episodes: EpisodesRepository,
    private readonly history: HistoryRepository,
    private readonly limits: RateLimitsService,
    private readonly spaces: SpacesService,
    private readonly summaries: SummaryService
  ) {}

  async summary(
    user: SignedInUser,
    enrolmentId: string,
    language: Language
  ): Promise<ExportedFile<Buffer>> {
    const episode = await this.open(user, enrolmentId, language);
    return {
      name: exportFileName('summary', episode.patient.name, language),
      bytes: await this.summaries.write(episode, user.id, language),
    };
  }

  async bundle(
    user: SignedInUser,
    enrolmentId: string,
    language: Language
  ): Promise<ExportedFile<Readable>> {
    const episode = await this.open(user, enrolmentId, language);
    return {
      name: exportFileName('fhir', episode.patient.name, language),
      bytes: await this.bundles.write(episode),
    };
  }

  private async open(
    user: SignedInUser,
    enrolmentId: string,
    language: Language
  ): Promise<Episode> {
    await this.limits.countOrRefuse(this.database, 'exportsByUser', user.id);
    const space = await this.spaces.readForExport(user, enrolmentId, language);
    const history = await this.history.of(this.database, enrolmentId);
    const changes = await this.changes.list(this.database, space);
    return this.episodes.of(this.database, space, history, changes);
  }
}
