import { Module } from '@nestjs/common';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { HealthController } from './health/health.controller';
import { HealthService } from './health/health.service';
import { BacklogRepository } from './metrics/backlog.repository';
import { MetricsService } from './metrics/metrics.service';
import { MetricsListener } from './metrics/metricsListener';

@Module({
  imports: [MonitoringModule, NotificationsModule],
  controllers: [HealthController],
  providers: [BacklogRepository, HealthService, MetricsListener, MetricsService],
})
export class OperationsModule {}
