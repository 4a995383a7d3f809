import type { ContactPoint, Identifier, Patient } from '@medplum/fhirtypes';
import type { Episode } from '../episodes.repository';
import { urnOf } from './elements';

export function patientOf({ patientId, providerId, patient, provider }: Episode): Patient {
  const identifier: Identifier[] = [{ system: 'urn:ietf:rfc:3986', value: urnOf(patientId) }];
  if (patient.recordNumber) {
    identifier.push({
      type: { coding: [{ system: 'http://terminology.hl7.org/CodeSystem/v2-0203', code: 'MR' }] },
      system: urnOf(providerId),
      value: patient.recordNumber,
      assigner: { display: provider.name },
    });
  }

  const telecom: ContactPoint[] = [];
  if (patient.phone) telecom.push({ system: 'phone', value: patient.phone });
  if (patient.email) telecom.push({ system: 'email', value: patient.email });

  return {
    resourceType: 'Patient',
    id: patientId,
    identifier,
    // Which word is the family name depends on the culture, so the name is not split.
    name: [{ text: patient.name }],
    telecom,
    birthDate: patient.dateOfBirth,
    // Only the day on which staff recorded a death is known, so no date is given.
    deceasedBoolean: patient.hasDied ? true : undefined,
    communication: [
      {
        language: { coding: [{ system: 'urn:ietf:bcp:47', code: patient.language }] },
        preferred: true,
      },
    ],
    managingOrganization: { display: provider.name },
  };
}
