import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database';
import { JobsRepository } from '../../jobs/jobs.repository';
import { Clock } from '../../services/clock';
import { pushAlertJob } from './alertDelivery.jobs';
import { CallsService } from './calls.service';
import { EscalationsRepository } from './escalations.repository';
import { RespondersRepository } from './responders.repository';

const ESCALATE_AFTER_MS = 15 * MINUTE_MS;

/** Decides who is told of a high alert. */
@Injectable()
export class AlertDeliveryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly escalations: EscalationsRepository,
    private readonly jobs: JobsRepository,
    private readonly responders: RespondersRepository
  ) {}

  /** In the alert's own transaction: there is never a high alert that nobody will be told of. */
  async begin(tx: Queryable, alertId: string): Promise<void> {
    await this.escalations.schedule(tx, alertId, this.clock.after(ESCALATE_AFTER_MS));
    await this.calls.endEarlier(tx, alertId);
    await this.callOnDuty(tx, alertId);
  }

  /** Tells whoever has just taken a patient over. It does not put the escalation off. */
  async handOver(tx: Queryable, enrolmentId: string): Promise<void> {
    for (const { id } of await this.responders.unacknowledgedHighAlerts(tx, enrolmentId)) {
      await this.callOnDuty(tx, id);
    }
  }

  /** Takes the path of a real alert, short of escalation. */
  sendTest(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.calls.replaceTest(tx, userId);
      await this.jobs.add(tx, pushAlertJob, {});
    });
  }

  async deliverDue(): Promise<void> {
    await this.escalateDue();
    await this.calls.attemptDue();
  }

  private escalateDue(): Promise<void> {
    return this.database.transaction(async (tx) => {
      for (const alertId of await this.escalations.takeDue(tx, this.clock.now())) {
        await this.callAdmins(tx, alertId, 'escalation');
      }
    });
  }

  private async callOnDuty(tx: Queryable, alertId: string): Promise<void> {
    const onDuty = await this.responders.onDuty(tx, alertId);
    if (onDuty) await this.calls.place(tx, { alertId, ...onDuty });
    else await this.callAdmins(tx, alertId, 'stand_in');
    await this.jobs.add(tx, pushAlertJob, {});
  }

  private async callAdmins(
    tx: Queryable,
    alertId: string,
    reason: 'stand_in' | 'escalation'
  ): Promise<void> {
    for (const { userId } of await this.responders.admins(tx, alertId)) {
      await this.calls.place(tx, { alertId, userId, reason });
    }
  }
}
