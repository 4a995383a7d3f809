import type {
  PreviewedRow,
  Roster,
  RosterPreview,
  RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { SpacesService } from '#features/spaces/spaces.service';
import { readRosterFile } from './file/readRosterFile';
import { KnownPeopleRepository } from './knownPeople.repository';
import { RosterSettingService } from './rosterSetting.service';
import { matchColumns } from './rows/columns';
import { settleDateOrder } from './rows/dateOrder';
import { readRow } from './rows/readRow';
import { judgeRows } from './verdicts/judgeRows';

@Injectable()
export class RosterPreviewsService {
  constructor(
    private readonly database: Database,
    private readonly knownPeople: KnownPeopleRepository,
    private readonly settings: RosterSettingService,
    private readonly spaces: SpacesService
  ) {}

  async read(staff: SignedInUser, pathwayId: string, file: Buffer): Promise<Roster> {
    const { pathwayColumns } = await this.settings.load(staff, pathwayId);
    return readRosterFile(file, pathwayColumns);
  }

  async preview(
    staff: SignedInUser,
    roster: RosterPreviewRequest,
    language: Language
  ): Promise<RosterPreview> {
    const setting = await this.settings.load(staff, roster.pathwayId);
    const columns = matchColumns(roster, setting.pathwayColumns);
    const dates = settleDateOrder(roster, columns, setting.today);
    if (dates.question) return { dateQuestion: dates.question, rows: [] };

    const readRows = roster.rows.map((row) => readRow(row, { ...setting, roster, columns, dates }));
    const requests = readRows.flatMap(({ request }) => request ?? []);
    const known = await this.knownPeople.find(this.database, staff.providerId, requests);
    const judged = judgeRows(readRows, known, setting.today);
    await this.spaces.recordListing(staff, [...new Set(judged.flatMap((row) => row.revealedIds))]);

    const rows = judged.map(({ number, name, verdict, reasons, request }): PreviewedRow => ({
      number,
      name,
      verdict,
      reasons: reasons.map((reason) => reason[language]),
      request,
    }));
    return { dateQuestion: null, rows };
  }
}
