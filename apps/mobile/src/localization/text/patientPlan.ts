import { translated } from '../translated';

export const patientPlan = translated({ en: { title: 'Plan' }, es: { title: 'Plan' } });
