import type { ContactOutcome } from '../contracts/contactNotes';
import type { Translated } from './language';

export const outcomeWords: Translated<Record<ContactOutcome, string>> = {
  en: { spoke: 'Spoke', no_answer: 'No answer', left_message: 'Left a message' },
  es: { spoke: 'Hablamos', no_answer: 'Sin respuesta', left_message: 'Mensaje dejado' },
};
