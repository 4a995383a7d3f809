import type { Translated } from './language';

/** The advice of every built-in rule about a reading. */
export const dangerousReadingAdvice: Translated = {
  en: 'This reading is outside the safe range. Call your care team now. If you feel very unwell, call the emergency number.',
  es: 'Esta medición está fuera del intervalo seguro. Llame ahora a su equipo de atención. Si se siente muy mal, llame al número de emergencias.',
};
