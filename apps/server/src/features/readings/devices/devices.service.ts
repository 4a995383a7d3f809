import type { DeviceRecord, PairedDevice } from '@mendalong/shared/contracts/devices';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { SpacesService } from '#features/spaces/spaces.service';
import type { SyncContext, RefusedRecord } from '#features/spaces/syncedRecords';
import { MeasurementsService } from '../measurements/measurements.service';
import { DevicesRepository } from './devices.repository';

@Injectable()
export class DevicesService {
  constructor(
    private readonly database: Database,
    private readonly devices: DevicesRepository,
    private readonly measurements: MeasurementsService,
    private readonly spaces: SpacesService
  ) {}

  async paired(user: SignedInUser, enrolmentId: string): Promise<PairedDevice[]> {
    const space = await this.spaces.read(user, enrolmentId, 'devices');
    return this.devices.paired(this.database, space.enrolmentId);
  }

  async save(context: SyncContext, records: DeviceRecord[]): Promise<RefusedRecord[]> {
    for (const record of records) {
      await this.devices.putIfLatest(context.tx, record);
      await this.withdrawAnyUser(context, record);
    }
    return [];
  }

  private async withdrawAnyUser(context: SyncContext, record: DeviceRecord): Promise<void> {
    const { enrolmentId, device, withdrawnUser, changedAt } = record;
    if (withdrawnUser === undefined) return;
    const withdrawal = { deviceId: device.id, user: withdrawnUser, at: changedAt };
    await this.devices.noteWithdrawal(context.tx, enrolmentId, withdrawal);
    await this.measurements.withdraw(context, withdrawal);
  }
}
