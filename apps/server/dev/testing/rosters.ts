import type {
  EnrolledRows,
  PreviewedRow,
  RosterPreview,
  RosterPreviewRequest,
  RowOutcome,
} from '@mendalong/shared/contracts/rosters';
import { bodyOf, type Client } from '../people/client';
import { previewRoster, readRoster } from '../people/rosters';
import type { Clinic } from './clinic';

/** Accepts the proposed columns. Rows with no start date begin today. */
export async function previewFile(
  clinic: Clinic,
  file: Buffer | string,
  choices: Partial<RosterPreviewRequest> = {}
): Promise<RosterPreview> {
  const { nurse, pathwayId } = clinic;
  const roster = await bodyOf(readRoster(nurse, pathwayId, file));
  return bodyOf(
    previewRoster(nurse, { ...roster, pathwayId, startDate: await clinic.today(), ...choices })
  );
}

/** Sends every row that may be enrolled, the doubtful ones too. */
export async function enrolRows(staff: Client, previewed: PreviewedRow[]): Promise<RowOutcome[]> {
  const rows = previewed.filter(({ request }) => request);
  return (await bodyOf(staff.post<EnrolledRows>('/rosters/enrol', { rows }))).rows;
}
