import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class HealthRepository {
  async ping(db: Queryable): Promise<void> {
    await db.run('select 1');
  }
}
