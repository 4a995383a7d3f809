import { Module } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { AdherenceRepository } from './adherence/adherence.repository';
import { AdherenceService } from './adherence/adherence.service';
import { AlertingRepository } from './alerting.repository';
import { AlertingService } from './alerting.service';
import { DayTotalsRepository } from './dayTotals/dayTotals.repository';
import { DayTotalsService } from './dayTotals/dayTotals.service';
import { AlertDeliveryService } from './delivery/alertDelivery.service';
import { DeliveryRounds } from './delivery/deliveryRounds';
import { DispatchesRepository } from './delivery/dispatches.repository';
import { DispatchesService } from './delivery/dispatches.service';
import { DutyChecksRepository } from './delivery/dutyChecks.repository';
import { DutyChecksService } from './delivery/dutyChecks.service';
import { EscalationsRepository } from './delivery/escalations.repository';
import { FallbacksRepository } from './delivery/fallbacks.repository';
import { FallbacksService } from './delivery/fallbacks.service';
import { RespondersRepository } from './delivery/responders.repository';
import { MissedTasksRepository } from './lapses/missedTasks.repository';
import { MissedTasksService } from './lapses/missedTasks.service';
import { UnansweredRepository } from './lapses/unanswered.repository';
import { UnansweredService } from './lapses/unanswered.service';
import { MidnightRulesService } from './midnightRules.service';
import { MissingReadingsRepository } from './missingReadings/missingReadings.repository';
import { MissingReadingsService } from './missingReadings/missingReadings.service';
import { ReadingBreachesRepository } from './readingBreaches.repository';

@Module({
  imports: [EnrolmentsModule, NotificationsModule],
  providers: [
    AdherenceRepository,
    AdherenceService,
    AlertDeliveryService,
    AlertingRepository,
    AlertingService,
    DayTotalsRepository,
    DayTotalsService,
    DeliveryRounds,
    DispatchesRepository,
    DispatchesService,
    DutyChecksRepository,
    DutyChecksService,
    EscalationsRepository,
    FallbacksRepository,
    FallbacksService,
    MidnightRulesService,
    MissedTasksRepository,
    MissedTasksService,
    MissingReadingsRepository,
    MissingReadingsService,
    ReadingBreachesRepository,
    RespondersRepository,
    UnansweredRepository,
    UnansweredService,
  ],
  exports: [
    AdherenceService,
    AlertDeliveryService,
    AlertingRepository,
    AlertingService,
    DeliveryRounds,
    DutyChecksService,
    MidnightRulesService,
    MissedTasksRepository,
    MissedTasksService,
    ReadingBreachesRepository,
    UnansweredRepository,
  ],
})
export class MonitoringModule {}
