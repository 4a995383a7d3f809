import type { ContactPoint, Patient } from '@medplum/fhirtypes';
import type { Episode } from '../episodes.repository';
import { urnOf } from './elements';

export function patientOf({ patientId, patient, provider }: Episode): Patient {
  const telecom: ContactPoint[] = [];
  if (patient.phone) telecom.push({ system: 'phone', value: patient.phone });
  if (patient.email) telecom.push({ system: 'email', value: patient.email });

  return {
    resourceType: 'Patient',
    id: patientId,
    identifier: [{ system: 'urn:ietf:rfc:3986', value: urnOf(patientId) }],
    // Which word is the family name depends on the culture, so the name is not split.
    name: [{ text: patient.name }],
    telecom,
    birthDate: patient.dateOfBirth,
    communication: [
      {
        language: { coding: [{ system: 'urn:ietf:bcp:47', code: patient.language }] },
        preferred: true,
      },
    ],
    managingOrganization: { display: provider.name },
  };
}
