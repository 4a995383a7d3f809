import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database';
import { JobsRepository } from '../../jobs/jobs.repository';
import { MessagingService } from '../messaging/messaging.service';
import { pushAlertJob } from './alertDelivery.jobs';
import { highAlertMessage } from './alertDelivery.messages';
import { RespondersRepository } from './responders.repository';

@Injectable()
export class AlertDeliveryService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsRepository,
    private readonly messaging: MessagingService,
    private readonly responders: RespondersRepository
  ) {}

  /** In the alert's own transaction: there is never a high alert that nobody will be told of. */
  begin(tx: Queryable, alertId: string): Promise<void> {
    return this.jobs.add(tx, pushAlertJob, { alertId });
  }

  async push(alertId: string): Promise<void> {
    const responderIds = await this.responders.forAlert(this.database, alertId);
    const enrolmentId = await this.responders.enrolmentOf(this.database, alertId);
    await Promise.all(
      responderIds.map((userId) =>
        this.messaging.push(userId, highAlertMessage, { screen: 'patient', enrolmentId })
      )
    );
  }
}
