import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { Translated } from '@mendalong/shared/text/language';

const en = {
  figureHeadings: ['Topic', 'Figure', 'Value', 'Out of', 'Per cent'],
  pathway: 'Pathway',
  name: 'Name',
  from: 'First start date',
  to: 'Last start date',
  workedOutOn: 'Worked out on',
  patients: 'Patients',
  enrolled: 'Enrolled',
  joined: 'Joined',
  meanAdherence: 'Mean adherence (%)',
  adherence: 'Adherence (%)',
  released: 'Articles and videos released',
  understood: 'Articles and videos understood',
  asked: 'Asked',
  answered: 'Answered',
  answeredOn: 'Answered on',
  stillOpen: 'Can still answer',
  between: (from: string, to: string): string => `${from} to ${to}`,
  meanAt: (point: string): string => `Mean at “${point}”`,
  meanChange: 'Mean change',
  change: 'Change',
  reached: (change: number): string => `Reached a change of ${change}`,
  alerts: { high: 'High alerts', medium: 'Medium alerts', low: 'Low alerts' } satisfies Record<
    Severity,
    string
  >,
  alertedPatients: 'Patients with one or more',
  acknowledged: 'Acknowledged',
  medianWait: 'Median minutes until first seen',
  longestWait: 'Most minutes until first seen',
  readmitted: 'Readmitted',
  discharged: 'Discharged',
  dischargedOn: 'Discharged on',
  reason: 'Reason for discharge',
  noReason: 'None given',
  recordNumber: 'Record number',
  dateOfBirth: 'Date of birth',
  startDate: 'Start date',
  yes: 'Yes',
  no: 'No',
};

export type FileWords = typeof en;

const es: FileWords = {
  figureHeadings: ['Tema', 'Cifra', 'Valor', 'De un total de', 'Porcentaje'],
  pathway: 'Programa',
  name: 'Nombre',
  from: 'Primera fecha de inicio',
  to: 'Última fecha de inicio',
  workedOutOn: 'Calculado el',
  patients: 'Pacientes',
  enrolled: 'Inscritos',
  joined: 'Con acceso a la aplicación',
  meanAdherence: 'Adherencia media (%)',
  adherence: 'Adherencia (%)',
  released: 'Artículos y vídeos recibidos',
  understood: 'Artículos y vídeos entendidos',
  asked: 'Solicitado',
  answered: 'Respondido',
  answeredOn: 'Respondido el',
  stillOpen: 'Aún se puede responder',
  between: (from, to) => `De ${from} a ${to}`,
  meanAt: (point) => `Media en «${point}»`,
  meanChange: 'Cambio medio',
  change: 'Cambio',
  reached: (change) => `Alcanzó un cambio de ${change}`,
  alerts: { high: 'Alertas altas', medium: 'Alertas medias', low: 'Alertas bajas' },
  alertedPatients: 'Pacientes con alguna',
  acknowledged: 'Vistas',
  medianWait: 'Mediana de minutos hasta verla',
  longestWait: 'Máximo de minutos hasta verla',
  readmitted: 'Con reingreso',
  discharged: 'Con alta',
  dischargedOn: 'Fecha del alta',
  reason: 'Motivo del alta',
  noReason: 'Sin motivo',
  recordNumber: 'Número de historia',
  dateOfBirth: 'Fecha de nacimiento',
  startDate: 'Fecha de inicio',
  yes: 'Sí',
  no: 'No',
};

export const fileWords: Translated<FileWords> = { en, es };

/** "Knee survey · Pain · 6 weeks". A total has its questionnaire's name, which is said once. */
export function labelOf(...parts: string[]): string {
  return [...new Set(parts)].join(' · ');
}
