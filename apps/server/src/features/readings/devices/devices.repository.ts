import {
  READING_OF_DEVICE,
  type DeviceRecord,
  type PairedDevice,
} from '@mendalong/shared/contracts/devices';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Withdrawal } from '../measurements/measurements.repository';

@Injectable()
export class DevicesRepository {
  paired(db: Queryable, enrolmentId: string): Promise<PairedDevice[]> {
    return db.rows(
      `select
         json_build_object(
           'id', id, 'name', name, 'kind', kind, 'bleId', ble_id, 'otherBleIds', other_ble_ids,
           'pairedAt', paired_at, 'userNumber', user_number, 'lastRecordIds', last_record_ids,
           'lastSequence', last_sequence, 'isShared', is_shared,
           'declinedRecordIds', coalesce(declined_record_ids, '{}')
         ) as device,
         (select entry from measurement_history
          where enrolment_id = $1 and id = (
            select id from measurements
            where enrolment_id = $1 and type = $2::jsonb ->> devices.kind and device_id = devices.id
              and not is_deleted
            order by date desc, started_at desc limit 1
          )) as "lastReading"
       from devices
       where enrolment_id = $1 and not is_removed
       order by paired_at, id`,
      [enrolmentId, READING_OF_DEVICE]
    );
  }

  /** An optional field that the record leaves out stays as it is. */
  async putIfLatest(tx: Queryable, record: DeviceRecord): Promise<void> {
    const { device } = record;
    await tx.run(
      `insert into devices (enrolment_id, id, name, kind, ble_id, other_ble_ids, paired_at,
                            user_number, last_record_ids, last_sequence, is_removed, changed_at,
                            is_shared, declined_record_ids)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       on conflict (enrolment_id, id) do update set
         name = excluded.name, kind = excluded.kind, ble_id = excluded.ble_id,
         other_ble_ids = excluded.other_ble_ids, paired_at = excluded.paired_at,
         user_number = excluded.user_number, last_record_ids = excluded.last_record_ids,
         last_sequence = excluded.last_sequence, is_removed = excluded.is_removed,
         changed_at = excluded.changed_at,
         is_shared = coalesce(excluded.is_shared, devices.is_shared),
         declined_record_ids = coalesce(excluded.declined_record_ids, devices.declined_record_ids)
       where devices.changed_at <= excluded.changed_at`,
      [
        record.enrolmentId,
        device.id,
        device.name,
        device.kind,
        device.bleId,
        device.otherBleIds,
        device.pairedAt,
        device.userNumber,
        device.lastRecordIds,
        device.lastSequence,
        record.isRemoved,
        record.changedAt,
        device.isShared,
        device.declinedRecordIds,
      ]
    );
  }

  async noteWithdrawal(tx: Queryable, enrolmentId: string, withdrawal: Withdrawal): Promise<void> {
    await tx.run(
      `update devices set withdrawn_user = $3, withdrawn_at = $4
       where enrolment_id = $1 and id = $2 and (withdrawn_at is null or withdrawn_at <= $4)`,
      [enrolmentId, withdrawal.deviceId, withdrawal.user, withdrawal.at]
    );
  }
}
