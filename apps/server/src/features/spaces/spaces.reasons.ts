import type { Reason } from '../../errors/refusal';

export const accessRevoked: Reason = {
  status: 403,
  code: 'access_revoked',
  en: 'You are no longer in this care circle.',
  es: 'Ya no forma parte de este círculo de cuidado.',
};
