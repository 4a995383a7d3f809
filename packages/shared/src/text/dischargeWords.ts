import type { DischargeReason } from '../contracts/endings';
import type { Translated } from './language';

export const dischargeReasonNames: Translated<Record<DischargeReason, string>> = {
  en: {
    completed: 'Completed',
    readmitted: 'Readmitted',
    transferred: 'Transferred',
    withdrew: 'Withdrew',
    died: 'Died',
  },
  es: {
    completed: 'Programa completado',
    readmitted: 'Reingreso',
    transferred: 'Traslado',
    withdrew: 'Retirada voluntaria',
    died: 'Fallecimiento',
  },
};
