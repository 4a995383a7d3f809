import { demoPatient } from './logins';

/** Invented people. */
export interface DemoPatient {
  name: string;
  /** Their stage day on the day the demo is seeded. */
  stageDay: number;
  /** The share of tasks and check-ins that they do. With zero, they never join. */
  diligence: number;
  /** Their answer to today's pain question, where they have given one. */
  painToday?: number;
  /** How many days ago they last used the app, where they have gone silent. */
  silentDays?: number;
}

export const demoPatients: DemoPatient[] = [
  { name: demoPatient.name, stageDay: 9, diligence: 0.93 },
  { name: 'Walter Brandt', stageDay: 3, diligence: 0.85, painToday: 9 },
  { name: 'Rosa Jiménez', stageDay: 6, diligence: 0.9, painToday: 8 },
  { name: 'Henry Whitlock', stageDay: 18, diligence: 0.4 },
  { name: 'Mei-Ling Chao', stageDay: 12, diligence: 1, painToday: 3 },
  { name: 'Dorothy Abernathy', stageDay: 24, diligence: 0.88 },
  { name: 'Łukasz Kowalczyk', stageDay: 2, diligence: 0.8, painToday: 6 },
  { name: 'Beatrice Fontaine', stageDay: -2, diligence: 1 },
  { name: 'George Papadakis', stageDay: -9, diligence: 0.9 },
  { name: 'Amina Yusuf', stageDay: 45, diligence: 0.95 },
  { name: 'Frank Delgado', stageDay: 10, diligence: 0.45 },
  { name: 'Irene Novak', stageDay: 5, diligence: 0.92, painToday: 5 },
  { name: 'Thomas Nguyễn', stageDay: 16, diligence: 0.97 },
  { name: 'Gloria Mensah', stageDay: 1, diligence: 0.9 },
  { name: 'Arthur Pennington', stageDay: 30, diligence: 0.78 },
  { name: 'Sunita Raman', stageDay: -5, diligence: 0.95 },
  { name: 'Leonard Baptiste', stageDay: 8, diligence: 0.82, painToday: 4 },
  { name: 'Joan MacAllister', stageDay: 21, diligence: 0.9 },
  { name: 'Victor Petrov', stageDay: 13, diligence: 0.8, silentDays: 4 },
  { name: 'Esther Goldberg', stageDay: 4, diligence: 1, painToday: 5 },
  { name: 'Raymond Tanaka', stageDay: 27, diligence: 0.85 },
  { name: 'Carmen Ortega', stageDay: 0, diligence: 0.9 },
  { name: 'Douglas Fairbanks', stageDay: 15, diligence: 0.8 },
  { name: 'Patricia Oyelaran', stageDay: 7, diligence: 0.96, painToday: 4 },
  { name: 'Hassan Karimi', stageDay: 19, diligence: 0.9 },
  { name: 'Lillian Sørensen', stageDay: -7, diligence: 1 },
  { name: 'Clifford Yazzie', stageDay: 11, diligence: 0.86 },
  { name: 'Norma Castellano', stageDay: -12, diligence: 0 },
  { name: 'Eugene Hartley', stageDay: -11, diligence: 0 },
  { name: 'Agnes Thibodeaux', stageDay: -4, diligence: 0 },
];

export function emailOf({ name }: DemoPatient): string {
  const plain = name.normalize('NFD').replace('Ł', 'L').replace('ø', 'o');
  return `${plain
    .replace(/[^a-z ]/gi, '')
    .replace(' ', '.')
    .toLowerCase()}@example.test`;
}
