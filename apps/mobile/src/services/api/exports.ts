import type { ExportKind } from '@mendalong/shared/text/exportFileName';
import type { ApiClient } from './client';

export function fetchExport(
  api: ApiClient,
  enrolmentId: string,
  kind: ExportKind
): Promise<ArrayBuffer> {
  return api.download(`/enrolments/${enrolmentId}/${kind}`);
}
