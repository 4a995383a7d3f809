import type { Device } from '@mendalong/shared/contracts/devices';
import type { OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import { canMakeEntries } from '@mendalong/shared/rules/roles';
import { calendarDateOf } from '#localization/localDates.ts';
import { bleIdsOf } from '#services/bluetooth/nearbyDevices.ts';
import type { DeviceLedger, HeldRecord } from '#store/deviceRecords.ts';
import type { Household, Pairing } from './household';

/** What has been decided about a device's records, as one space sees it. */
interface Claims {
  keptHere: Set<string>;
  declinedHere: Set<string>;
  keptForOtherPatients: Set<string>;
  declinedElsewhere: Set<string>;
}

type Episode = Pick<SpaceSummary, 'enrolmentId' | 'patientId'>;

/** Combines the recent decisions that pairings carry with this phone's own longer ledgers. */
export function claimsOn({ space, device }: Pairing, household: Household): Claims {
  const ledgers = [...household.ledgers, ...household.pairings.map(ledgerOf)].filter(({ bleIds }) =>
    isKnownAs(device, bleIds)
  );
  const here = ledgers.filter(({ enrolmentId }) => enrolmentId === space.enrolmentId);
  const elsewhere = ledgers.filter((ledger) => !here.includes(ledger));
  const ofOtherPatients = ledgers.filter((ledger) => !isSamePatient(ledger, space));
  return {
    keptHere: new Set(here.flatMap(({ keptIds }) => keptIds)),
    declinedHere: new Set(here.flatMap(({ declinedIds }) => declinedIds)),
    keptForOtherPatients: new Set(ofOtherPatients.flatMap(({ keptIds }) => keptIds)),
    declinedElsewhere: new Set(elsewhere.flatMap(({ declinedIds }) => declinedIds)),
  };
}

export function isKept({ keptHere, keptForOtherPatients }: Claims, recordId: string): boolean {
  return keptHere.has(recordId) || keptForOtherPatients.has(recordId);
}

export function isUndecided(claims: Claims, recordId: string): boolean {
  return !isKept(claims, recordId) && !claims.declinedHere.has(recordId);
}

export function ledgerOf({ space, device }: Pairing): DeviceLedger {
  return {
    enrolmentId: space.enrolmentId,
    patientId: space.patientId,
    deviceId: device.id,
    bleIds: bleIdsOf(device),
    keptIds: device.lastRecordIds,
    declinedIds: device.declinedRecordIds ?? [],
  };
}

/** The same device in other patients' spaces. */
export function sharersOf({ space, device }: Pairing, { pairings }: Household): Pairing[] {
  return pairings.filter(
    (other) => !isSamePatient(other.space, space) && isKnownAs(other.device, bleIdsOf(device))
  );
}

export function heldFrom(device: Device, { held }: Household): HeldRecord[] {
  return held.filter(({ bleIds }) => isKnownAs(device, bleIds));
}

/** The held records that could still be given to this patient, of any user. Oldest first. */
export function undecidedIn(pairing: Pairing, household: Household): HeldRecord[] {
  const claims = claimsOn(pairing, household);
  return heldFrom(pairing.device, household)
    .filter(({ id }) => isUndecided(claims, id))
    .filter(({ measuredAt }) => calendarDateOf(new Date(measuredAt)) >= pairing.space.firstDate)
    .sort((first, second) => Date.parse(first.measuredAt) - Date.parse(second.measuredAt));
}

/** The records to ask about in this space. Oldest first. */
export function waitingIn(pairing: Pairing, household: Household): HeldRecord[] {
  if (!canMakeEntries(pairing.space)) return [];
  const { declinedElsewhere } = claimsOn(pairing, household);
  // People forget to switch the device's user, so a record declined elsewhere is offered here.
  return undecidedIn(pairing, household).filter(
    ({ id, user }) => mayBeThePatient(user, pairing, household) || declinedElsewhere.has(id)
  );
}

export function waitingAnywhere(household: Household): HeldRecord[] {
  return [...new Set(household.pairings.flatMap((pairing) => waitingIn(pairing, household)))];
}

/** Until the patient's user number is known, it may be any that no other patient has. */
export function mayBeThePatient(
  user: number | null,
  pairing: Pairing,
  household: Household
): boolean {
  const { userNumber } = pairing.device;
  if (userNumber !== null || user === null) return user === userNumber;
  return sharersOf(pairing, household).every(({ device }) => device.userNumber !== user);
}

/** The new records that can be saved for the patient without asking whose they are. */
export function plainlyThePatients(
  newRecords: HeldRecord[],
  freshId: string | undefined,
  pairing: Pairing,
  household: Household
): HeldRecord[] {
  const { device } = pairing;
  if (device.isShared || sharersOf(pairing, household).length > 0) return [];
  const wasReadBefore = device.lastRecordIds.length > 0 || device.lastSequence !== null;

  return newRecords.filter((record) => {
    if (record.user !== device.userNumber) return false;
    // If the device was read before, an alarming result is saved even though it has no date.
    if (!record.isDated) return wasReadBefore && isAlarming(record);
    if (device.isShared === false && isSincePairing(record, device)) return true;
    return newRecords.length === 1 && record.id === freshId;
  });
}

/**
 * Whether an answer shows that the device is shared. Someone else's reading from before it was
 * paired does not, because the device may have been handed down.
 */
export function sharingShownBy(
  device: Device,
  keptFromMemory: HeldRecord[],
  declined: HeldRecord[]
): Device['isShared'] {
  // A record with no date may have been declined only for being old.
  const ofOthers = declined.filter(({ isDated }) => isDated);
  if (ofOthers.some((record) => isSincePairing(record, device))) return true;
  const wereAllThePatients = ofOthers.length === 0 && keptFromMemory.some(({ isDated }) => isDated);
  return device.isShared ?? (wereAllThePatients ? false : null);
}

/** Null unless all of the patient's records have the same number. */
export function userShownBy(kept: HeldRecord[]): number | null {
  const [user = null, ...others] = new Set(kept.map((record) => record.user));
  return others.length === 0 ? user : null;
}

/** Outside the limits, or a meter's own "high" or "low". */
export function isAlarming({ type, value, value2 }: OutOfRangeReport): boolean {
  return value === null || isOutOfRange({ type, value, value2 });
}

function isSincePairing({ measuredAt }: HeldRecord, { pairedAt }: Device): boolean {
  return Date.parse(measuredAt) >= Date.parse(pairedAt);
}

function isKnownAs(device: Device, bleIds: string[]): boolean {
  return bleIdsOf(device).some((bleId) => bleIds.includes(bleId));
}

function isSamePatient(first: Episode, second: Episode): boolean {
  if (first.enrolmentId === second.enrolmentId) return true;
  return first.patientId !== undefined && first.patientId === second.patientId;
}
