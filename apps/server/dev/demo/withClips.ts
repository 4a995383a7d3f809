import type { ContentItem, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { randomUUID } from 'node:crypto';
import { cp, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Config } from '#config/config';
import { MediaRepository } from '#uploads/media.repository';
import type { DevServer } from '../devServer';

/** Gives each exercise the clip and the captions that are named after it. */
export async function withClips(
  server: DevServer,
  providerId: string,
  definition: PathwayDefinition
): Promise<PathwayDefinition> {
  const items = definition.contentItems.map(async (item): Promise<ContentItem> => {
    if (item.kind !== 'video') return item;
    const clip = item.title.toLowerCase().replaceAll(' ', '-');
    return {
      ...item,
      mediaId: await storeClip(server, providerId, clip),
      // Trimmed as the API would, or the first edit would list every video as changed.
      captions: (await readFile(new URL(`clips/${clip}.vtt`, import.meta.url), 'utf8')).trim(),
    };
  });
  return { ...definition, contentItems: await Promise.all(items) };
}

/** Leaves the clip as an upload would, and returns its media id. */
async function storeClip(
  { app, database, clock }: DevServer,
  providerId: string,
  clip: string
): Promise<string> {
  const source = new URL(`clips/${clip}.mp4`, import.meta.url);
  const file = { fileName: `${randomUUID()}.mp4`, bytes: (await stat(source)).size };
  await cp(source, join(app.get(Config).mediaDir, 'videos', file.fileName));

  const media = app.get(MediaRepository);
  const { mediaId } = await media.insertVideo(database, providerId, file, clock.now());
  return mediaId;
}
