import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { pair, type DeviceFields } from '@mendalong/server/dev/people/devices';
import type { Member } from '@mendalong/server/dev/people/member';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import { pressurePacket } from '../standIns/packets';
import { newDeviceReader, type DeviceReader } from './deviceReader';

interface Household {
  mother: Member;
  reader: DeviceReader;
}

export const BEFORE_PAIRING = new Date(2027, 1, 23, 8);
const PAIRED_AT = '2027-02-25T12:00:00Z';
export const YESTERDAY = new Date(2027, 1, 28, 8);
export const THIS_MORNING = new Date(2027, 2, 1, 8);
export const JUST_NOW = new Date(2027, 2, 1, 10);
export const NEVER_SET = new Date(2015, 0, 1);

export const cuff = { name: 'Cuff', kind: 'blood_pressure', bleId: 'cuff', pairedAt: PAIRED_AT };
export const meter = { name: 'Meter', kind: 'glucose', bleId: 'meter', pairedAt: PAIRED_AT };

export function pressure(systolic: number, at?: Date, user?: number): Uint8Array {
  return pressurePacket(systolic, 80, { at, user });
}

export const hers = pressure(122, YESTERDAY);
export const his = pressure(190, THIS_MORNING);
export const fresh = pressure(125, JUST_NOW);

/** The reader is her own phone. */
export async function motherWith(server: TestServer, device: DeviceFields): Promise<Household> {
  const mother = await (await openClinic(server)).patient({ stageDay: 10 });
  await pair(mother, device);
  return { mother, reader: await newDeviceReader(server, mother) };
}

/** The reader is their daughter's phone. */
export async function parentsWith(
  server: TestServer,
  mothersDevice: DeviceFields,
  fathersDevice: DeviceFields
): Promise<Household & { father: Member; daughter: Member }> {
  const clinic = await openClinic(server);
  const mother = await clinic.patient({ stageDay: 10 });
  const father = await clinic.patient({ stageDay: 40 });
  const daughter = await clinic.carer(mother, { canCompleteTasks: true });
  const terms = { email: daughter.email, canCompleteTasks: true };
  await acceptAsCarer(daughter, await clinic.carerInvite(father, terms));
  await pair(mother, mothersDevice);
  await pair(father, fathersDevice);
  return { mother, father, daughter, reader: await newDeviceReader(server, daughter) };
}
