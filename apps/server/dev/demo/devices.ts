import { pair } from '../people/devices';
import type { Member } from '../people/member';
import type { MeasurementFields } from '../people/readings';

// An id has to be unique only within a patient's space.
const SCALE_ID = 'd0000000-0000-4000-8000-000000000001';
const CUFF_ID = 'd0000000-0000-4000-8000-000000000002';

type Origin = Pick<MeasurementFields, 'source' | 'deviceId'>;

export const fromScale: Origin = { source: 'device', deviceId: SCALE_ID };
export const fromCuff: Origin = { source: 'device', deviceId: CUFF_ID };

/** They have the Bluetooth ids of the preview's stand-ins, so the preview can take their readings. */
export async function pairScaleAndCuff(member: Member): Promise<void> {
  await pair(member, { id: SCALE_ID, name: 'Larch Scale 20', kind: 'weight', bleId: 'scale' });
  await pair(member, { id: CUFF_ID, name: 'Alder BP 300', kind: 'blood_pressure', bleId: 'cuff' });
}
