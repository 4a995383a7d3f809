import type { PathwayDefinition, Picture } from '@mendalong/shared/contracts/pathways';
import type { UploadedPicture } from '@mendalong/shared/contracts/uploads';
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { Config } from '#config/config';
import { MediaRepository } from '#uploads/media.repository';
import type { DevServer } from '../devServer';

const ARTICLE = 'Caring for your wound';

const DRAWINGS = [
  {
    marks: '<ellipse cx="320" cy="280" rx="26" ry="170" fill="#E9A596" filter="url(#soft)"/>',
    en: 'Healing: closed and dry, with a little pink along the line.',
    es: 'Está sanando: cerrada y seca, algo rosada junto a la línea.',
  },
  {
    marks: `<ellipse cx="320" cy="290" rx="105" ry="205" fill="#D2453A" opacity="0.8" filter="url(#soft)"/>
      <path d="M320 290q-24 34-10 62q-8 40 8 52q20-10 12-52q12-28-10-62" fill="#F3D96B"/>`,
    en: 'Call us: redness that spreads, or yellow fluid from the wound.',
    es: 'Llámenos: enrojecimiento que se extiende, o líquido amarillo en la herida.',
  },
];

/** Gives the article on wound care two drawings. They are model-drawn, and not clinical guidance. */
export async function withPictures(
  server: DevServer,
  providerId: string,
  definition: PathwayDefinition
): Promise<PathwayDefinition> {
  const article = definition.contentItems.find(({ title }) => title === ARTICLE);
  if (!article) throw new Error(`The pathway has no article named "${ARTICLE}"`);

  const pictures: Picture[] = [];
  const translations = [...(definition.translations ?? [])];
  for (const { marks, en, es } of DRAWINGS) {
    const file = await storeDrawing(server, providerId, kneeWith(marks));
    pictures.push({ ...file, description: en });
    translations.push({ key: `${article.id}/${file.mediaId}/description`, original: en, text: es });
  }
  const contentItems = definition.contentItems.map((item) =>
    item === article ? { ...item, pictures } : item
  );
  return { ...definition, contentItems, translations };
}

/** An SVG of a knee from the front, with a stitched wound over the marks that are given. */
function kneeWith(marks: string): string {
  const stitches = [160, 200, 240, 280, 320, 360, 400].map((height) => `M302 ${height}h36`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="560">
    <filter id="soft" x="-100%" width="300%"><feGaussianBlur stdDeviation="14"/></filter>
    <rect width="640" height="560" fill="#E6F4F1"/>
    <path d="M150 0h340q-8 150-24 250q-4 60-22 120q14 100 4 190H192q-10-90 4-190q-18-60-22-120q-16-100-24-250" fill="#EBC3A2"/>
    ${marks}
    <path d="M320 130v300${stitches.join('')}" stroke="#7A3B32" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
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
