import pg from 'pg';

export class DatabaseUnreachable extends Error {}

/** PostgreSQL answers a bad statement with an ERROR. Anything else means the link to it failed. */
export function asDatabaseFailure(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.severity !== 'FATAL') throw error;
  throw new DatabaseUnreachable('The database cannot be reached', { cause: error });
}

/** The values were at fault (classes 22 and 23), so trying the same again cannot help. */
export function isDataFault(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');
}

export function violatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}
