import type { ContentItem, PathwayDefinition, Picture } from '@mendalong/shared/contracts/pathways';
import type { UploadedPicture } from '@mendalong/shared/contracts/uploads';
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { Config } from '#config/config';
import { MediaRepository } from '#uploads/media.repository';
import type { DevServer } from '../devServer';
import { DRAWINGS } from './drawings';

/** Gives some articles their drawings, described in both languages. */
export async function withPictures(
  server: DevServer,
  providerId: string,
  definition: PathwayDefinition
): Promise<PathwayDefinition> {
  const contentItems: ContentItem[] = [];
  const translations = [...(definition.translations ?? [])];
  for (const item of definition.contentItems) {
    const pictures: Picture[] = [];
    for (const { svg, en, es } of DRAWINGS[item.title] ?? []) {
      const file = await storeDrawing(server, providerId, svg);
      pictures.push({ ...file, description: en });
      translations.push({ key: `${item.id}/${file.mediaId}/description`, original: en, text: es });
    }
    contentItems.push(pictures.length > 0 ? { ...item, pictures } : item);
  }
  return { ...definition, contentItems, translations };
}

/** Leaves the drawing as an upload would. */
async function storeDrawing(
  { app, database, clock }: DevServer,
  providerId: string,
  svg: string
): Promise<UploadedPicture> {
  const folder = join(app.get(Config).mediaDir, 'pictures');
  const fileName = `${randomUUID()}.jpg`;
  await mkdir(folder, { recursive: true });
  const { size, width, height } = await sharp(Buffer.from(svg)).toFile(join(folder, fileName));

  const file = { fileName, bytes: size, width, height };
  return app.get(MediaRepository).insertPicture(database, providerId, file, clock.now());
}
