import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class LogosRepository {
  async fileOf(db: Queryable, providerId: string): Promise<string | null> {
    const { file } = await db.one<{ file: string | null }>(
      'select logo_file as file from providers where id = $1',
      [providerId]
    );
    return file;
  }

  /** Returns the file that it replaced. */
  async set(db: Queryable, providerId: string, file: string | null): Promise<string | null> {
    const { replaced } = await db.one<{ replaced: string | null }>(
      `update providers set logo_file = $2
       from (select logo_file as replaced from providers where id = $1 for no key update) earlier
       where id = $1 returning replaced`,
      [providerId, file]
    );
    return replaced;
  }
}
