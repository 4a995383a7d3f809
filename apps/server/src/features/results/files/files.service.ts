import type { ResultsQuery } from '@mendalong/shared/contracts/results';
import { BYTE_ORDER_MARK, csvOf } from '@mendalong/shared/text/csv';
import { exportFileName } from '@mendalong/shared/text/exportFileName';
import { Injectable } from '@nestjs/common';
import { Readable } from 'node:stream';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { SpacesService } from '#features/spaces/spaces.service';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import type { Programme } from '../programme';
import { ReportQueue } from '../reportQueue';
import { ResultsService } from '../results.service';
import { figureRows } from './figureRows';
import { patientColumns } from './patientColumns';
import { PatientRowsRepository, type PatientRow } from './patientRows.repository';

export const PATIENTS_A_BATCH = 250;

export interface CsvFile {
  name: string;
  content: Readable;
}

@Injectable()
export class FilesService {
  constructor(
    private readonly database: Database,
    private readonly limits: RateLimitsService,
    private readonly patients: PatientRowsRepository,
    private readonly queue: ReportQueue,
    private readonly results: ResultsService,
    private readonly spaces: SpacesService
  ) {}

  async figuresFile(admin: SignedInUser, pathwayId: string, span: ResultsQuery): Promise<CsvFile> {
    const programme = await this.programmeToExport(admin, pathwayId, span);
    const rows = figureRows(await this.results.resultsOf(programme), span, admin.language);
    await this.spaces.recordExportedFigures(admin);
    return {
      name: exportFileName('figures', programme.pathwayName, admin.language),
      content: Readable.from(BYTE_ORDER_MARK + csvOf(rows)),
    };
  }

  async patientsFile(admin: SignedInUser, pathwayId: string, span: ResultsQuery): Promise<CsvFile> {
    const programme = await this.programmeToExport(admin, pathwayId, span);
    return {
      name: exportFileName('patients', programme.pathwayName, admin.language),
      content: Readable.from(this.patientLines(admin, programme), { objectMode: false }),
    };
  }

  private async programmeToExport(
    admin: SignedInUser,
    pathwayId: string,
    span: ResultsQuery
  ): Promise<Programme> {
    await this.limits.countOrRefuse(this.database, 'exportsByUser', admin.id);
    return this.results.programmeFor(admin, pathwayId, span);
  }

  /** A batch is read only as the one before is taken, so a slow download holds no connection. */
  private async *patientLines(admin: SignedInUser, programme: Programme): AsyncGenerator<string> {
    const columns = patientColumns(programme, admin.language);
    yield BYTE_ORDER_MARK + csvOf([columns.map(({ heading }) => heading)]);

    let batch = await this.nextBatch(admin, programme);
    while (batch.length > 0) {
      yield `\r\n${csvOf(batch.map((patient) => columns.map(({ cellOf }) => cellOf(patient))))}`;
      batch = await this.nextBatch(admin, programme, batch.at(-1));
    }
  }

  /** No row is sent before it is in that patient's audit log. */
  private nextBatch(
    admin: SignedInUser,
    programme: Programme,
    last?: PatientRow
  ): Promise<PatientRow[]> {
    return this.queue.run(async (tx) => {
      const batch = await this.patients.after(tx, programme, last, PATIENTS_A_BATCH);
      const enrolmentIds = batch.map(({ enrolmentId }) => enrolmentId);
      await this.spaces.recordExportedRows(tx, admin, enrolmentIds);
      return batch;
    });
  }
}
