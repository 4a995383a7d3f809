import type { Provider } from '@mendalong/shared/contracts/profile';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { Database } from '../../database/database';
import { ProvidersRepository } from '../providers/providers.repository';
import { MediaFiles } from '../uploads/mediaFiles';
import { LOGO } from './logoFile';
import { LogosRepository } from './logos.repository';

/** Each change returns the provider as it then is. */
@Injectable()
export class LogosService {
  constructor(
    private readonly database: Database,
    private readonly files: MediaFiles,
    private readonly logos: LogosRepository,
    private readonly providers: ProvidersRepository
  ) {}

  async set(providerId: string, upload: IncomingMessage): Promise<Provider> {
    const replaced = await this.files.receive(upload, LOGO, ({ fileName }) =>
      this.logos.set(this.database, providerId, fileName)
    );
    if (replaced) await this.files.remove(LOGO, replaced);
    return this.providers.get(this.database, providerId);
  }

  async remove(providerId: string): Promise<Provider> {
    const replaced = await this.logos.set(this.database, providerId, null);
    if (replaced) await this.files.remove(LOGO, replaced);
    return this.providers.get(this.database, providerId);
  }
}
