import type { ContentMarkRecord, LibraryItem } from '@mendalong/shared/contracts/library';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { randomUUID } from 'node:crypto';
import type { Member } from '../people/member';
import { libraryOf } from '../people/reading';
import type { StaffMember } from '../people/staffMember';
import { chance } from './chance';
import type { DemoPatient } from './patients';

/** By patient, then by the title of the item. */
const QUESTIONS: Record<string, Record<string, string>> = {
  'Irene Novak': { 'Caring for your wound': 'Can I shower if I cover the dressing?' },
  'Thomas Nguyễn': { 'Stairs, step by step': 'Our stairs have no rail. What should I hold?' },
  'Carmen Ortega': { 'The day before surgery': '' },
};

/** Skips the silent patients, because a read mark would count as hearing from them. */
export async function readLibraries(
  nurse: StaffMember,
  members: Map<DemoPatient, Member>
): Promise<void> {
  const silentNames = (await nurse.dashboard({ tile: 'silent' })).map(({ name }) => name);
  const readers = [...members].filter(([{ name }]) => !silentNames.includes(name));
  await Promise.all(readers.map(([patient, member]) => readLibrary(patient, member)));
}

/** Each mark is dated on the day of its release. The latest item is left for the user to open. */
async function readLibrary(patient: DemoPatient, member: Member): Promise<void> {
  const items = (await libraryOf(member)).filter(
    (item, position, all) => position < all.length - 1 || questionAbout(item, patient) !== undefined
  );
  const records = items.flatMap((item) =>
    marksFor(item, patient).map((mark): ContentMarkRecord => ({
      kind: 'content_mark',
      clientId: randomUUID(),
      enrolmentId: member.enrolmentId,
      changedAt: sometimeOn(item.releasedOn, chance(item.title, patient.name)),
      contentItemId: item.id,
      mark,
      words: questionAbout(item, patient) ?? '',
    }))
  );
  await member.sync(...records);
}

function questionAbout({ title }: LibraryItem, { name }: DemoPatient): string | undefined {
  return QUESTIONS[name]?.[title];
}

function marksFor(item: LibraryItem, patient: DemoPatient): ContentMarkRecord['mark'][] {
  if (questionAbout(item, patient) !== undefined) return ['opened', 'question'];
  const roll = chance(patient.name, item.title);
  if (roll > patient.diligence) return [];
  return roll < 0.75 * patient.diligence ? ['opened', 'understood'] : ['opened'];
}

/** A time during the clinic's day. `fraction` is 0 for the earliest, and 1 for the latest. */
function sometimeOn(date: string, fraction: number): string {
  return new Date(Date.parse(date) + (14 + 9 * fraction) * HOUR_MS).toISOString();
}
