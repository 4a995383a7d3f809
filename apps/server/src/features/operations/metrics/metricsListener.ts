import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { Config } from '#config/config';
import { SetupProblem } from '#config/setupProblem';
import { Logger } from '#services/logger';
import { MetricsService } from './metrics.service';

/** Serves the metrics on a port of their own, so that no route of the public API leads to them. */
@Injectable()
export class MetricsListener implements OnModuleInit, OnModuleDestroy {
  /** Undefined while the metrics are off. */
  url?: string;
  private server?: FastifyInstance;

  constructor(
    private readonly config: Config,
    private readonly logger: Logger,
    private readonly registry: Registry,
    private readonly metrics: MetricsService
  ) {}

  async onModuleInit(): Promise<void> {
    if (!this.config.metrics) return;
    collectDefaultMetrics({ register: this.registry });

    this.server = fastify({ forceCloseConnections: true });
    this.server.get('/metrics', async (_request, reply) =>
      reply.type(this.registry.contentType).send(await this.metrics.scrape())
    );
    this.url = await this.server.listen({ ...this.config.metrics }).catch((error: unknown) => {
      throw SetupProblem.causedBy(
        error,
        'The metrics cannot be served. Check METRICS_HOST and METRICS_PORT.'
      );
    });
    this.logger.info('Serving metrics', { url: this.url });
  }

  async onModuleDestroy(): Promise<void> {
    await this.server?.close();
  }
}
