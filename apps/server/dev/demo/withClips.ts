import type { ContentItem, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { randomUUID } from 'node:crypto';
import { cp, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Config } from '#config/config';
import { MediaRepository } from '#uploads/media.repository';
import { lengthOfVideo } from '#uploads/videoLength';
import type { DevServer } from '../devServer';

/** Gives each exercise the clip that is named after it, and its captions in both languages. */
export async function withClips(
  server: DevServer,
  providerId: string,
  definition: PathwayDefinition
): Promise<PathwayDefinition> {
  const contentItems: ContentItem[] = [];
  const translations = [...(definition.translations ?? [])];
  for (const item of definition.contentItems) {
    if (item.kind !== 'video') {
      contentItems.push(item);
      continue;
    }
    const clip = item.title.toLowerCase().replaceAll(' ', '-');
    const captions = await readCaptions(`${clip}.vtt`);
    contentItems.push({ ...item, mediaId: await storeClip(server, providerId, clip), captions });
    translations.push({
      key: `${item.id}/captions`,
      original: captions,
      text: await readCaptions(`${clip}.es.vtt`),
    });
  }
  return { ...definition, contentItems, translations };
}

/** Trimmed as the API would, or the first edit would list every video as changed. */
async function readCaptions(fileName: string): Promise<string> {
  return (await readFile(new URL(`clips/${fileName}`, import.meta.url), 'utf8')).trim();
}

/** Leaves the clip as an upload would, and returns its media id. */
async function storeClip(
  { app, database, clock }: DevServer,
  providerId: string,
  clip: string
): Promise<string> {
  const source = new URL(`clips/${clip}.mp4`, import.meta.url);
  const file = { fileName: `${randomUUID()}.mp4`, bytes: (await stat(source)).size };
  const path = join(app.get(Config).mediaDir, 'videos', file.fileName);
  await cp(source, path);
  const video = { ...file, seconds: await lengthOfVideo(path) };

  const media = app.get(MediaRepository);
  const { mediaId } = await media.insertVideo(database, providerId, video, clock.now());
  return mediaId;
}
