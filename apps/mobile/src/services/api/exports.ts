import type { ApiClient } from './client';

export type ExportKind = 'summary' | 'fhir';

export function fetchExport(
  api: ApiClient,
  enrolmentId: string,
  kind: ExportKind
): Promise<ArrayBuffer> {
  return api.download(`/enrolments/${enrolmentId}/${kind}`);
}
