import { channelSchema } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import { Gauge, Registry } from 'prom-client';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { DeliveryRounds } from '#features/monitoring/delivery/deliveryRounds';
import { SendOutcomesService } from '#features/notifications/sending/sendOutcomes.service';
import { JobRunner } from '#jobs/jobRunner';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { answerWithin } from '../answerWithin';
import { BacklogRepository } from './backlog.repository';

/** Gauges are made afresh for each scrape, so one that cannot be read is missing, not zero or stale. */
@Injectable()
export class MetricsService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly registry: Registry,
    private readonly backlog: BacklogRepository,
    private readonly jobRunner: JobRunner,
    private readonly outcomes: SendOutcomesService,
    private readonly rounds: DeliveryRounds
  ) {}

  /** In Prometheus's text format. */
  async scrape(): Promise<string> {
    const gauges = [...this.processGauges(), ...(await this.databaseGauges())];
    const scraped = Registry.merge([this.registry]);
    for (const each of gauges) scraped.registerMetric(each);
    return scraped.metrics();
  }

  private processGauges(): Gauge[] {
    return [
      gauge('jobs_running', 'Whether this process runs jobs.', Number(this.jobRunner.isWorking)),
      gauge(
        'alert_delivery_running',
        'Whether this process delivers high alerts.',
        Number(this.rounds.areWorking)
      ),
    ];
  }

  private async databaseGauges(): Promise<Gauge[]> {
    const { probeMs } = this.config.databaseDeadlines;
    const isUp = gauge('database_up', 'Whether the figures in the database could be read.', 0);
    try {
      const reading = Promise.all([this.backlogGauges(), this.failingChannelsGauge()]);
      const [backlog, failingChannels] = await answerWithin(probeMs, reading);
      isUp.set(1);
      return [isUp, ...backlog, failingChannels];
    } catch (error) {
      this.logger.error('Metrics not read', error);
      return [isUp];
    }
  }

  private async backlogGauges(): Promise<Gauge[]> {
    const backlog = await this.backlog.read(this.database, this.clock.now());
    return [
      gauge(
        'oldest_undelivered_high_alert_seconds',
        'The wait of the oldest open high alert that has reached nobody.',
        backlog.undeliveredAlert
      ),
      gauge(
        'oldest_unacknowledged_high_alert_seconds',
        'The wait of the oldest high alert that nobody has acknowledged.',
        backlog.unacknowledgedAlert
      ),
      gauge('oldest_due_job_seconds', 'The wait of the oldest job that is due.', backlog.dueJob),
      gauge(
        'planning_lateness_seconds',
        'The time since the earliest midnight whose planning is unfinished.',
        backlog.planning
      ),
    ];
  }

  private async failingChannelsGauge(): Promise<Gauge> {
    const failing = (await this.outcomes.failingChannels()).map(({ channel }) => channel);
    const isFailing = new Gauge<string>({
      name: 'mendalong_channel_failing',
      help: 'Whether administrators are being told that the channel is failing.',
      labelNames: ['channel'],
      registers: [],
    });
    for (const channel of channelSchema.options) {
      isFailing.set({ channel }, Number(failing.includes(channel)));
    }
    return isFailing;
  }
}

function gauge(name: string, help: string, value: number): Gauge {
  const made = new Gauge({ name: `mendalong_${name}`, help, registers: [] });
  made.set(value);
  return made;
}
