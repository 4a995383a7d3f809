import type { Change } from '@mendalong/shared/contracts/change';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { Client, type Reply } from '../people/client';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';
import { openClinic, type Clinic } from './clinic';
import { startRelayedServer } from './relayedServer';
import { Roadblock } from './roadblock';
import type { InProcessServer } from './serverForTests';
import { pain } from './testPathway';

interface WardOfTwo {
  clinic: Clinic;
  nurse: StaffMember;
  stuck: Member;
  /** A high answer of the stuck patient's. It is not sent yet. */
  answer: ResponseRecord;
  other: Member;
}

interface Silence {
  freeLocks: () => Promise<void>;
}

export async function openWardOfTwo(server: InProcessServer): Promise<WardOfTwo> {
  const clinic = await openClinic(server);
  const stuck = await clinic.patient();
  const answer = await stuck.answerRecord('Pain check', pain(9));
  return { clinic, nurse: clinic.nurse, stuck, answer, other: await clinic.patient() };
}

export function syncTo(
  { url }: { url: string },
  member: Client,
  ...records: Change[]
): Promise<Reply> {
  return new Client(url, member.headers).post('/sync', { sentAt: records[0]?.changedAt, records });
}

/** A server falls silent halfway through saving a high answer. By default its locks never lapse. */
export async function silenceDuringSync(
  server: InProcessServer,
  { stuck, answer }: Pick<WardOfTwo, 'stuck' | 'answer'>,
  idleTransactionMs = HOUR_MS
): Promise<Silence> {
  await server.messages();
  const silenced = await startRelayedServer(server.running, { idleTransactionMs });
  const roadblock = await Roadblock.raise(
    server.running.databaseUrl,
    'lock alert_breaches in share mode'
  );
  const reply = syncTo(silenced, stuck.withHeaders({ connection: 'close' }), answer);
  await roadblock.reached();
  silenced.relay.fallSilent();
  await roadblock.lift();

  const freeLocks = async (): Promise<void> => {
    await silenced.relay.hangUp();
    await reply;
    await server.sql('select from enrolments for no key update');
  };
  return { freeLocks };
}

export async function wardWithStuckPatient(server: InProcessServer): Promise<WardOfTwo & Silence> {
  const ward = await openWardOfTwo(server);
  return { ...ward, ...(await silenceDuringSync(server, ward)) };
}
