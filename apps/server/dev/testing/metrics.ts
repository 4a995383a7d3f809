import type { INestApplication } from '@nestjs/common';
import { MetricsService } from '#features/operations/metrics/metrics.service';

/** Each sample's value, by its name and labels as Prometheus reads them, less `mendalong_`. */
export async function metricsOf(app: INestApplication): Promise<Record<string, number>> {
  const samples = (await app.get(MetricsService).scrape()).matchAll(/^mendalong_(.+) (\S+)$/gm);
  return Object.fromEntries([...samples].map(([, name = '', value]) => [name, Number(value)]));
}
