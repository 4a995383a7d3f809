import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class PlacesRepository {
  /** Only zones that are named after a place, because those follow its daylight saving time. */
  async timeZones(db: Queryable): Promise<string[]> {
    const rows = await db.rows<{ name: string }>(
      `select name from pg_timezone_names
       where name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
          or name = 'UTC'`
    );
    return rows.map((row) => row.name);
  }
}
