import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import type { DemoPatient } from './patients';

/** A knee patient who has finished. `stageDay` is their day when the demo is seeded. */
export interface PastPatient extends DemoPatient {
  /** Before surgery, in the first days, at 6 weeks and at 12 weeks. An 8 or a 9 raises an alert. */
  pains: number[];
  ending?: DischargeReason;
}

const listed: Pick<PastPatient, 'name' | 'diligence' | 'pains' | 'ending'>[] = [
  { name: 'Ruth Ellison', diligence: 1, pains: [7, 6, 3, 1] },
  { name: 'Howard Osei', diligence: 0.9, pains: [6, 9, 4, 2] },
  { name: 'Helga Lindgren', diligence: 0.95, pains: [7, 5, 2, 0] },
  { name: 'Vincent Moreau', diligence: 0.75, pains: [5, 6, 5, 5] },
  { name: 'Cordelia Vance', diligence: 0.9, pains: [7, 9, 6, 3], ending: 'readmitted' },
  { name: 'Kenji Watanabe', diligence: 1, pains: [6, 4, 2, 1] },
  { name: 'Maureen Gallagher', diligence: 0.85, pains: [6, 8, 3, 0] },
  { name: 'Desmond Clarke', diligence: 0.7, pains: [4, 5, 4, 3], ending: 'withdrew' },
  { name: 'Teresa Bianchi', diligence: 0.95, pains: [7, 6, 3, 2] },
  { name: 'Oscar Lundy', diligence: 0.8, pains: [6, 8, 5, 1] },
  { name: 'Philippa Nwosu', diligence: 0.9, pains: [5, 5, 1, 0] },
  { name: 'Gerald Kaminski', diligence: 0.85, pains: [7, 7, 4, 2], ending: 'transferred' },
];

/** Their operations were within five days, so one date falls in the same window for all of them. */
export const pastPatients: PastPatient[] = listed.map((patient, position) => ({
  ...patient,
  pathway: 'kneeReplacement',
  stageDay: 112 + (position % 5),
}));
