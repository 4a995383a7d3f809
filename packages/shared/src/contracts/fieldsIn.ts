import type { z } from 'zod';

/** A copy with only the fields that the contract names, so that no code has to list them again. */
export function fieldsIn<Contract extends z.ZodObject>(
  contract: Contract,
  source: z.infer<Contract>
): z.infer<Contract>;
export function fieldsIn(contract: z.ZodObject, source: Record<string, unknown>): object {
  const copy: Record<string, unknown> = {};
  for (const field of Object.keys(contract.shape)) {
    if (field in source) copy[field] = source[field];
  }
  return copy;
}
