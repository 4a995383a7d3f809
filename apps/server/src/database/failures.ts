import pg from 'pg';

const LOCK_NOT_AVAILABLE = '55P03';
const QUERY_CANCELED = '57014';

/** The link failed, or a statement ran out of time. The same work may succeed later. */
export class DatabaseUnavailable extends Error {}

/** Another transaction holds a lock that this one needs. */
export class LockUnavailable extends Error {}

/** PostgreSQL answers a bad statement with an ERROR. Anything else means the link to it failed. */
export function asDatabaseFailure(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || error.severity === 'FATAL') {
    throw new DatabaseUnavailable('The database cannot be reached', { cause: error });
  }
  if (error.code === QUERY_CANCELED) {
    throw new DatabaseUnavailable('The statement ran out of time', { cause: error });
  }
  if (error.code === LOCK_NOT_AVAILABLE) {
    throw new LockUnavailable('The lock is taken', { cause: error });
  }
  throw error;
}

/** The values were at fault (classes 22 and 23), so trying the same again cannot help. */
export function isDataFault(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');
}

export function violatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}
