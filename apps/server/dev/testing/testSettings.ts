import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabaseUrl,
} from '../databases';
import type { DevSettings } from '../devServer';

export function newTestDatabaseUrl(): string {
  const name = `mendalong_test_${randomBytes(6).toString('hex')}`;
  return siblingDatabaseUrl(devDatabaseUrl(), name);
}

export async function createTestDatabase(): Promise<string> {
  const databaseUrl = newTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** They name a new database and a new media folder. */
export async function createTestSettings(): Promise<DevSettings> {
  return {
    databaseUrl: await createTestDatabase(),
    publicUrl: 'https://care.mendalong.test',
    mediaDir: await mkdtemp(join(tmpdir(), 'mendalong-media-')),
  };
}

export async function removeStoredData({ databaseUrl, mediaDir }: DevSettings): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(mediaDir, { recursive: true });
}
