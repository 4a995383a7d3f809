import type { Language } from '@mendalong/shared/text/language';
import type { Enrolment } from '#features/enrolments/enrolment';

/** An enrolment, with what the user who entered it may do there. */
export interface Space extends Enrolment {
  /** Not always the account's role: a patient may also be their partner's carer. */
  role: 'patient' | 'carer' | 'staff';
  canCompleteTasks: boolean;
  /** That of the user who entered, who may not be the patient. */
  language: Language;
  /** When the record will be erased, if the patient has asked for that. */
  purgeAt: string | null;
}
