import type { Starter } from '@mendalong/shared/contracts/drafts';
import { demoPatient, demoSpanishPatient } from './logins';

export type DemoPathway = Exclude<Starter, 'blank'>;

/** Invented people. */
export interface DemoPatient {
  name: string;
  pathway: DemoPathway;
  /** Their stage day on the day the demo is seeded. */
  stageDay: number;
  /** The share of tasks and check-ins that they do. With zero, they never join. */
  diligence: number;
  language?: 'es';
  /** The keys of the options that staff answered yes to. The rest are no. */
  options?: string[];
  /** Staff have answered none of the options. */
  awaitsAnswers?: boolean;
  procedureTime?: string;
  /** Their answer to today's pain question, where they have given one. */
  painToday?: number;
  /** How long before seeding their phone sends today's entries, so that their alert has waited. */
  syncedMinutesAgo?: number;
  /** They are assigned to the administrator, and not to the nurse. */
  isAdministrators?: boolean;
  /** Their pain on earlier days, where it does not follow the usual course. */
  usualPain?: number;
  /** Their pain on each day from day 1, in place of the usual course. */
  painByDay?: number[];
  /** How many days ago they last used the app, where they have gone silent. */
  silentDays?: number;
  /** They answer their check-ins, and leave what is asked at time points. */
  skipsTimePoints?: boolean;
  dryKg?: number;
  /** Whether their readings come from a Bluetooth scale and cuff. */
  hasDevices?: boolean;
  /** For how many days they have been gaining weight, where fluid is building up. */
  gainingDays?: number;
  /** For how many days they have stayed off the scales, where they have. */
  unweighedDays?: number;
}

type Listed = Omit<DemoPatient, 'pathway'>;

const kneePatients: Listed[] = [
  {
    name: demoPatient.name,
    stageDay: 9,
    diligence: 0.96,
    options: ['staples', 'stairs', 'measuresBend'],
    painByDay: [6, 7, 6, 5, 5, 4, 4, 3],
  },
  {
    name: 'Walter Brandt',
    stageDay: 3,
    diligence: 0.85,
    painToday: 9,
    syncedMinutesAgo: 12,
    options: ['staples'],
  },
  {
    name: demoSpanishPatient.name,
    stageDay: 6,
    diligence: 0.9,
    painToday: 8,
    syncedMinutesAgo: 25,
    language: 'es',
  },
  {
    name: 'Henry Whitlock',
    stageDay: 18,
    diligence: 0.3,
    isAdministrators: true,
    skipsTimePoints: true,
  },
  { name: 'Mei-Ling Chao', stageDay: 12, diligence: 1, painToday: 3 },
  { name: 'Dorothy Abernathy', stageDay: 24, diligence: 0.88, options: ['stairs', 'measuresBend'] },
  { name: 'Łukasz Kowalczyk', stageDay: 2, diligence: 0.8, painToday: 6 },
  { name: 'Beatrice Fontaine', stageDay: -2, diligence: 1 },
  { name: 'George Papadakis', stageDay: -9, diligence: 0.9 },
  { name: 'Amina Yusuf', stageDay: 45, diligence: 0.95, options: ['measuresBend'] },
  { name: 'Frank Delgado', stageDay: 10, diligence: 0.35 },
  { name: 'Irene Novak', stageDay: 5, diligence: 0.92, painToday: 5, options: ['staples'] },
  {
    name: 'Thomas Nguyễn',
    stageDay: 16,
    isAdministrators: true,
    diligence: 0.97,
    options: ['stairs'],
  },
  { name: 'Gloria Mensah', stageDay: 1, diligence: 0.9 },
  {
    name: 'Arthur Pennington',
    stageDay: 30,
    diligence: 0.78,
    options: ['staples', 'measuresBend'],
  },
  { name: 'Sunita Raman', stageDay: -5, diligence: 0.95 },
  { name: 'Leonard Baptiste', stageDay: 8, diligence: 0.82, painToday: 4 },
  {
    name: 'Joan MacAllister',
    stageDay: 21,
    isAdministrators: true,
    diligence: 0.9,
    options: ['stairs', 'measuresBend'],
  },
  { name: 'Victor Petrov', stageDay: 13, diligence: 0.8, silentDays: 4 },
  { name: 'Esther Goldberg', stageDay: 4, diligence: 1, painToday: 5 },
  { name: 'Raymond Tanaka', stageDay: 27, isAdministrators: true, diligence: 0.85 },
  { name: 'Carmen Ortega', stageDay: 0, diligence: 0.9 },
  { name: 'Douglas Fairbanks', stageDay: 15, diligence: 0.8 },
  { name: 'Patricia Oyelaran', stageDay: 7, diligence: 0.96, painToday: 4 },
  { name: 'Hassan Karimi', stageDay: 19, isAdministrators: true, diligence: 0.9 },
  { name: 'Lillian Sørensen', stageDay: -7, isAdministrators: true, diligence: 1 },
  { name: 'Clifford Yazzie', stageDay: 11, diligence: 0.86, options: ['staples'] },
  { name: 'Norma Castellano', stageDay: -12, diligence: 0 },
  { name: 'Eugene Hartley', stageDay: -11, isAdministrators: true, diligence: 0 },
  { name: 'Agnes Thibodeaux', stageDay: -4, diligence: 0 },
  { name: 'Marjorie Vandermolen', stageDay: 50, diligence: 0.85, skipsTimePoints: true },
];

const heartPatients: Listed[] = [
  {
    name: 'Harold Kinsella',
    stageDay: 9,
    diligence: 1,
    dryKg: 84,
    options: ['cuff'],
    gainingDays: 4,
    syncedMinutesAgo: 40,
    hasDevices: true,
  },
  { name: 'Odette Laurent', stageDay: 7, diligence: 0.85, dryKg: 61, unweighedDays: 4 },
  {
    name: 'Ibrahim Saleh',
    stageDay: 12,
    diligence: 0.97,
    dryKg: 77,
    options: ['cuff'],
    hasDevices: true,
  },
  {
    name: 'Consuelo Marín',
    stageDay: 5,
    diligence: 0.9,
    dryKg: 68,
    options: ['cuff'],
    language: 'es',
  },
  {
    name: 'Stanley Wojcik',
    stageDay: 4,
    diligence: 0.95,
    dryKg: 96,
    options: ['cuff', 'drinkLimit'],
  },
  { name: 'Pearl Whitaker', stageDay: 3, diligence: 1, dryKg: 58 },
  { name: 'Minh Truong', stageDay: 2, diligence: 1, dryKg: 66, options: ['cuff'] },
  { name: 'Bernadette Quill', stageDay: 1, diligence: 0.9, dryKg: 73 },
];

const colonoscopyPatients: Listed[] = [
  {
    name: 'Alan Prescott',
    stageDay: 0,
    diligence: 1,
    procedureTime: '10:30',
    options: ['diabetes', 'meter'],
  },
  {
    name: 'Yvonne Achebe',
    stageDay: -3,
    diligence: 1,
    procedureTime: '13:00',
    options: ['bloodThinner'],
  },
  {
    name: 'Martin Szabo',
    stageDay: -8,
    diligence: 0.9,
    procedureTime: '11:15',
    awaitsAnswers: true,
  },
  { name: 'Lucille Tremblay', stageDay: 2, diligence: 1, procedureTime: '14:00' },
];

const on = (pathway: DemoPathway, patients: Listed[]): DemoPatient[] =>
  patients.map((patient) => ({ ...patient, pathway }));

export const demoPatients: DemoPatient[] = [
  ...on('kneeReplacement', kneePatients),
  ...on('heartFailure', heartPatients),
  ...on('colonoscopy', colonoscopyPatients),
];

export function emailOf({ name }: DemoPatient): string {
  const plain = name.normalize('NFD').replace('Ł', 'L').replace('ø', 'o');
  return `${plain
    .replace(/[^a-z ]/gi, '')
    .replace(' ', '.')
    .toLowerCase()}@example.test`;
}
