import { v5 as nameBasedUuid } from 'uuid';

/** Never change it: every reading that a device or health store still holds would be saved again. */
const NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-52e7a9d0b3f8';

/** The same parts give the same id on every phone, so what is imported twice is stored once. */
export function contentId(...parts: (string | number | null)[]): string {
  return nameBasedUuid(JSON.stringify(parts), NAMESPACE);
}
