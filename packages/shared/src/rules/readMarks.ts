import type { SyncRecord } from '../contracts/sync';

/** The app makes these by itself, when an update, an article or a video is opened. */
export function isReadMark(record: SyncRecord): boolean {
  return (
    record.kind === 'update_read' || (record.kind === 'content_mark' && record.mark === 'opened')
  );
}
