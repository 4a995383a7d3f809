import type { Preferences } from '@mendalong/shared/contracts/account';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class AccountRepository {
  async setPreferences(db: Queryable, userId: string, preferences: Preferences): Promise<void> {
    await db.run(
      `update users
       set language = coalesce($2, language), weight_unit = coalesce($3, weight_unit),
           glucose_unit = coalesce($4, glucose_unit)
       where id = $1`,
      [userId, preferences.language, preferences.weightUnit, preferences.glucoseUnit]
    );
  }

  async setName(tx: Queryable, userId: string, name: string): Promise<void> {
    await tx.run(
      'update users set name = $2, original_name = coalesce(original_name, name) where id = $1',
      [userId, name]
    );
  }

  async passwordHash(db: Queryable, userId: string): Promise<string> {
    const { hash } = await db.one<{ hash: string }>(
      'select password_hash as hash from users where id = $1',
      [userId]
    );
    return hash;
  }
}
