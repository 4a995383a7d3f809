import { Blob } from 'node:buffer';
import { press } from './actions';
import type { Phone } from './phone';

export const ROSTER_HEADER = 'Name,Date of birth,E-mail,Start date';

/** Rows for that many different patients. */
export function patientRows(count: number): string[] {
  return Array.from(
    { length: count },
    (_row, index) => `Pat Jones,${1940 + index}-05-15,pat${index}@example.test,2027-03-09`
  );
}

/** From the first step of the import. */
export async function chooseRoster(phone: Phone, lines: string[]): Promise<void> {
  phone.device.documents.nextFile = new Blob([lines.join('\r\n')]);
  await press('Choose a file');
}

/** From the preview. */
export async function confirmRoster(): Promise<void> {
  await press(/^Enrol \d+ patient/);
  await press(/^Enrol and send \d+ invite/);
}
