import { PacketReader } from './packetReader';

const OPCODE = { reportRecords: 1, countReply: 5, resultReply: 6 };
const OPERATOR = { all: 1, atLeast: 3 };
const BY_SEQUENCE = 1;

export type RecordAccessResult = 'success' | 'no records' | 'failed';

const RESULTS = new Map<number, RecordAccessResult>([
  [1, 'success'],
  [6, 'no records'],
]);

type RecordAccessReply =
  | { request: number; result: RecordAccessResult }
  | { recordCount: number }
  | { problem: 'too-short' | 'unknown-reply' };

/** Asks a glucose meter for its records from that one on, or for all of them. */
export function recordsRequest(firstSequence: number | null): Uint8Array {
  if (firstSequence === null) return Uint8Array.of(OPCODE.reportRecords, OPERATOR.all);
  const operand = [BY_SEQUENCE, firstSequence & 0xff, firstSequence >> 8];
  return Uint8Array.of(OPCODE.reportRecords, OPERATOR.atLeast, ...operand);
}

export function decodeRecordAccess(bytes: Uint8Array): RecordAccessReply {
  const packet = new PacketReader(bytes);
  const reply = decodeFields(packet);
  return packet.isCutShort ? { problem: 'too-short' } : reply;
}

function decodeFields(packet: PacketReader): RecordAccessReply {
  const opcode = packet.uint8();
  packet.skip(1); // The operator, which no reply uses.
  if (opcode === OPCODE.countReply) return { recordCount: packet.uint16() };
  if (opcode !== OPCODE.resultReply) return { problem: 'unknown-reply' };
  return { request: packet.uint8(), result: RESULTS.get(packet.uint8()) ?? 'failed' };
}
