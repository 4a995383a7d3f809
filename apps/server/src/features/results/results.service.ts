import type {
  MeaningfulChangeRequest,
  Results,
  ResultsQuery,
} from '@mendalong/shared/contracts/results';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { Clock } from '#services/clock';
import { figuresOf } from './figures';
import { FiguresRepository } from './figures.repository';
import type { Programme } from './programme';
import { ProgrammesRepository } from './programmes.repository';
import { ReportQueue } from './reportQueue';
import { changeOfZero, scoreRemoved, spanBackwards } from './results.reasons';

@Injectable()
export class ResultsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly figures: FiguresRepository,
    private readonly programmes: ProgrammesRepository,
    private readonly queue: ReportQueue
  ) {}

  async programmeFor(
    staff: SignedInUser,
    pathwayId: string,
    { from, to }: ResultsQuery = {}
  ): Promise<Programme> {
    if (from && to && to < from) throw new Refusal(spanBackwards);
    const wanted = { pathwayId, from, to };
    const programme = await this.programmes.find(this.database, staff, wanted, this.clock.now());
    if (!programme) throw new Refusal(notFound);
    return programme;
  }

  /** The slowest statements start first. */
  async resultsOf(programme: Programme): Promise<Results> {
    const [changes, completion, education, alerts, headcount] = await Promise.all([
      this.queue.run((tx) => this.figures.changes(tx, programme)),
      this.queue.run((tx) => this.figures.completion(tx, programme)),
      this.queue.run((tx) => this.figures.education(tx, programme)),
      this.queue.run((tx) => this.figures.alerts(tx, programme)),
      this.queue.run((tx) => this.figures.headcount(tx, programme)),
    ]);
    return figuresOf(programme, { changes, completion, education, alerts, headcount });
  }

  async setMeaningfulChange(
    admin: SignedInUser,
    pathwayId: string,
    request: MeaningfulChangeRequest
  ): Promise<void> {
    const { questionnaires } = await this.programmeFor(admin, pathwayId);
    if (request.change === null) {
      return this.programmes.removeMeaningfulChange(this.database, pathwayId, request);
    }
    if (request.change === 0) throw new Refusal(changeOfZero);
    const questionnaire = questionnaires.find((each) => each.assessmentId === request.assessmentId);
    if (!questionnaire?.scores.some(({ scaleId }) => scaleId === request.scaleId)) {
      throw new Refusal(scoreRemoved);
    }
    await this.programmes.setMeaningfulChange(this.database, pathwayId, request);
  }
}
