/** How long anything waits for the database, in milliseconds. */
export interface Deadlines {
  /** For a connection, whether from the pool or new. */
  connectMs: number;
  /** Keep it below `idleTransactionMs`, or a dead server's waiters would each hold the lock in turn. */
  lockMs: number;
  statementMs: number;
  /** For each statement of a `longTransaction`. */
  longStatementMs: number;
  /** Extra time for PostgreSQL to report a timeout. After it, the connection counts as dead. */
  graceMs: number;
  /** Between a transaction's statements. A dead server's locks last this long. */
  idleTransactionMs: number;
  /** For a statement that only tests the link. */
  probeMs: number;
}

/** The app gives up on a request after 15 seconds, so its next try finds a dead server's locks gone. */
export const DEADLINES: Deadlines = {
  connectMs: 10_000,
  lockMs: 5000,
  statementMs: 10_000,
  longStatementMs: 600_000,
  graceMs: 2000,
  idleTransactionMs: 15_000,
  probeMs: 5000,
};
