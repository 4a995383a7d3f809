import { StreamableFile, UseInterceptors, type CallHandler } from '@nestjs/common';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { map } from 'rxjs';

/** Both are in characters. */
const LARGE_LENGTH = 250_000;
const CHUNK_LENGTH = 16_000;

/** In a plan, this reaches each task of each day. */
const SPLIT_DEPTH = 4;

const JSON_TYPE = 'application/json; charset=utf-8';

/**
 * For a reply that repeats a pathway's words. In memory they are shared, but as JSON they can take many
 * megabytes for each phone. So the JSON is written only as fast as the phone takes it.
 */
export function StreamsIfLarge(): MethodDecorator {
  return UseInterceptors({
    intercept: (_context: unknown, next: CallHandler<object>) =>
      next.handle().pipe(map((reply) => (isLarge(reply) ? streamOf(reply) : reply))),
  });
}

function isLarge(reply: object): boolean {
  let length = 0;
  const pending: unknown[] = [reply];
  while (pending.length > 0 && length <= LARGE_LENGTH) {
    const value = pending.pop();
    if (typeof value === 'string') length += value.length;
    else if (isContainer(value)) pending.push(...Object.values(value));
  }
  return length > LARGE_LENGTH;
}

function streamOf(reply: object): StreamableFile {
  const json = Readable.from(chunksOf(reply), { objectMode: false });
  return new StreamableFile(json, { type: JSON_TYPE });
}

async function* chunksOf(reply: object): AsyncGenerator<string> {
  let chunk = '';
  for (const piece of piecesOf(reply, SPLIT_DEPTH)) {
    chunk += piece;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
    // A fast reader would otherwise keep the server from answering anyone else.
    await setImmediate();
  }
  yield chunk;
}

/** Joined, the pieces are what `JSON.stringify` gives. */
function* piecesOf(value: unknown, depth: number): Generator<string> {
  if (depth === 0 || !isContainer(value)) {
    yield JSON.stringify(value ?? null);
    return;
  }
  const isList = Array.isArray(value);
  const members = Object.entries(value).filter(([, member]) => isList || member !== undefined);
  yield isList ? '[' : '{';
  for (const [position, [name, member]] of members.entries()) {
    if (position > 0) yield ',';
    if (!isList) yield `${JSON.stringify(name)}:`;
    yield* piecesOf(member, depth - 1);
  }
  yield isList ? ']' : '}';
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !('toJSON' in value);
}
