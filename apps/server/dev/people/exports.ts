import type { Bundle } from '@medplum/fhirtypes';
import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import { bodyOf, type Client } from './client';

export function summaryOf(reader: Client, { enrolmentId }: Enrolled): Promise<Buffer> {
  const path = `/enrolments/${enrolmentId}/summary`;
  return bodyOf(reader.request('GET', path, { responseType: 'arraybuffer' }));
}

export function fhirBundleOf(reader: Client, { enrolmentId }: Enrolled): Promise<Bundle> {
  return bodyOf(reader.get(`/enrolments/${enrolmentId}/fhir`));
}
