import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import { rulesForPatient, type RulePathway } from '@mendalong/shared/rules/patientRules';
import type { Enrolment } from '#features/enrolments/enrolment';

/** The patients to whom one of the pathway's rules applies, each with their own copy of it. */
export function watchedUnder<Patient extends Enrolment>(
  { id: ruleId }: AlertRule,
  pathway: RulePathway,
  patients: Patient[]
): (Patient & { rule: AlertRule })[] {
  return patients.flatMap((patient) => {
    const rule = rulesForPatient(pathway, patient).find(({ id }) => id === ruleId);
    return rule ? [{ ...patient, rule }] : [];
  });
}
