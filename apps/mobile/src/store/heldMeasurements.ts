import type { Progress } from '@mendalong/shared/contracts/progress';
import type { MeasurementRecord } from '@mendalong/shared/contracts/measurements';
import { correctedTime } from '@mendalong/shared/rules/clockSkew';
import { asRevisions, type Revision } from '@mendalong/shared/rules/measurementChanges';
import { withArrivals } from '@mendalong/shared/rules/withArrivals';

/** The server's latest few entries of each type, after this phone's changes. Deleted ones too. */
export function heldMeasurements(
  progress: Progress | undefined,
  ownRecords: MeasurementRecord[],
  skewMs: number
): Revision[] {
  return withArrivals<Revision>(
    asRevisions(progress?.recent ?? [], progress?.deleted),
    ownRecords.map((record) => ({ ...record, changedAt: correctedTime(record, skewMs) }))
  );
}
