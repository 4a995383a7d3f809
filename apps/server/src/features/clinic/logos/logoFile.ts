import { LOGO_LIMIT_MEGABYTES } from '@mendalong/shared/contracts/providerSettings';
import type { FileKind } from '#uploads/mediaFiles';
import { picturesWithin } from '#uploads/pictures';

/** In pixels. pdfkit unpacks a PNG for every episode summary, and a large one would hold the server up. */
const LONGEST_SIDE = 600;

export const LOGO: FileKind = {
  folder: 'logos',
  limitMegabytes: LOGO_LIMIT_MEGABYTES,
  ...picturesWithin(LONGEST_SIDE),
};
