import { z } from 'zod';
import { cleanLine } from '../text/cleanLine';
import { replaceWordSymbols } from '../text/wordSymbols';

const LIMITS = ['min_length', 'max_length', 'greater_than', 'less_than'];

/** Parses data that may have been stored before a limit was tightened. Throws only on a wrong shape. */
export function readStored<Value>(schema: z.ZodType<Value>, stored: unknown): Value {
  return schema.safeParse(stored).data ?? shapeOf(schema).parse(stored);
}

/** A copy of the schema with its types, formats, defaults and cleaning, and none of its limits. */
export function shapeOf<Value>(schema: z.ZodType<Value>): z.ZodType<Value>;
export function shapeOf(schema: z.ZodType): z.ZodType {
  // Of our own functions, zod copies only those named here. That is how refinements are dropped.
  const functions = { cleanLine, replaceWordSymbols };
  const serialized = z.serialize(schema, { functions, strict: false });
  removeLimits(serialized);
  return z.deserialize(serialized, { functions });
}

function removeLimits(node: unknown): void {
  if (typeof node !== 'object' || node === null) return;
  if ('checks' in node && Array.isArray(node.checks)) {
    node.checks = node.checks.filter(({ check }: { check: string }) => !LIMITS.includes(check));
  }
  Object.values(node).forEach(removeLimits);
}
