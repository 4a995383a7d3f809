import type { Binary } from '@medplum/fhirtypes';
import { exportFileName } from '@mendalong/shared/text/exportFileName';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import { Readable } from 'node:stream';
import type { SignedInUser } from '#access/signedInUser';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { ChangesService } from '#features/today/changes/changes.service';
import { PhotoFilesService } from '#features/updates/photos/photoFiles.service';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { EpisodesRepository, type Episode } from './episodes.repository';
import { bundleJson, resourcesOf } from './fhir/bundle';
import { binaryOf } from './fhir/communication';
import { EntriesRepository, type Entries } from './fhir/entries.repository';
import { SummaryService } from './summary/summary.service';

interface ExportedFile<Bytes> {
  name: string;
  bytes: Bytes;
}

/** An export is made in memory for one request, so the purge has no file to find. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly changes: ChangesService,
    private readonly entries: EntriesRepository,
    private readonly episodes: EpisodesRepository,
    private readonly history: HistoryRepository,
    private readonly limits: RateLimitsService,
    private readonly photoFiles: PhotoFilesService,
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
    const entries = await this.entries.of(this.database, episode);
    const json = bundleJson(
      resourcesOf(episode, entries),
      this.photosIn(entries),
      this.config.publicUrl,
      this.clock.now()
    );
    return {
      name: exportFileName('fhir', episode.patient.name, language),
      bytes: Readable.from(json, { objectMode: false }),
    };
  }

  private async *photosIn({ messages }: Entries): AsyncGenerator<Binary> {
    for (const photo of messages.flatMap(({ photos }) => photos)) {
      if (photo.fileName) {
        yield binaryOf(photo, await this.photoFiles.readForExport(photo.fileName));
      }
    }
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
