import type { Provider } from '@mendalong/shared/contracts/profile';
import { LOGO_LIMIT_MEGABYTES } from '@mendalong/shared/contracts/providerSettings';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { MediaFiles, type FileKind } from '#uploads/mediaFiles';
import { picturesWithin } from '#uploads/pictures';

/** In pixels. pdfkit unpacks a PNG for every episode summary, and a large one would hold the server up. */
const LONGEST_SIDE = 600;

const LOGO: FileKind = {
  folder: 'logos',
  limitMegabytes: LOGO_LIMIT_MEGABYTES,
  ...picturesWithin(LONGEST_SIDE),
};

@Injectable()
export class LogosService {
  constructor(
    private readonly database: Database,
    private readonly files: MediaFiles,
    private readonly live: LiveService,
    private readonly providers: ProvidersRepository
  ) {}

  /** One that cannot be redrawn is removed, because anyone could still fetch its tags. */
  async redrawStored(providerId: string): Promise<void> {
    const fileName = await this.providers.logoFile(this.database, providerId);
    if (!fileName) return;
    try {
      await this.files.rewriteStored(LOGO, fileName);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await this.remove(providerId);
    }
  }

  async set(providerId: string, upload: IncomingMessage): Promise<Provider> {
    const replaced = await this.files.receive(upload, LOGO, ({ fileName }) =>
      this.providers.setLogoFile(this.database, providerId, fileName)
    );
    return this.finishChange(providerId, replaced);
  }

  async remove(providerId: string): Promise<Provider> {
    const replaced = await this.providers.setLogoFile(this.database, providerId, null);
    return this.finishChange(providerId, replaced);
  }

  private async finishChange(providerId: string, replaced: string | null): Promise<Provider> {
    if (replaced) await this.files.remove(LOGO, replaced);
    await this.live.refreshAllMembers(this.database, providerId);
    return this.providers.get(this.database, providerId);
  }
}
