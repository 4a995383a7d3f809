/** The app sends its version, such as `0.2.0`, with every request. */
export const APP_VERSION_HEADER = 'x-app-version';

/** Raise it when an older app would misread a reply, or drop a field from a draft. */
export const OLDEST_APP_VERSION = '0.2.0';

/** Every reply to an older app has this header, also from the few routes that still serve it. */
export const UPDATE_NEEDED_HEADER = 'x-update-needed';

/** A caller that sends no version is served as a current one. */
export function isTooOld(appVersion: unknown): boolean {
  if (typeof appVersion !== 'string' || appVersion === '') return false;
  return appVersion.localeCompare(OLDEST_APP_VERSION, 'en', { numeric: true }) < 0;
}
