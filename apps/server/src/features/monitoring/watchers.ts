import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import { ruleForPatient, type RulePathway } from '@mendalong/shared/rules/patientRules';
import type { Enrolment } from '#features/enrolments/enrolment';

/** The patients to whom one of the pathway's rules applies, each with their own copy of it. */
export function watchedUnder<Patient extends Enrolment>(
  pathwayRule: AlertRule,
  pathway: RulePathway,
  patients: Patient[]
): (Patient & { rule: AlertRule })[] {
  return patients.flatMap((patient) => {
    const rule = ruleForPatient(pathwayRule, pathway, patient);
    return rule ? [{ ...patient, rule }] : [];
  });
}
