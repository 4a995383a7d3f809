import pg from 'pg';
import type { Config } from '#config/config';
import type { Logger } from '#services/logger';
import type { Deadlines } from './deadlines';

const KEEP_ALIVE_SECONDS = 15;

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'jit=off',
  // With these PostgreSQL drops a vanished server in 30 seconds, even halfway through a message.
  `tcp_keepalives_idle=${KEEP_ALIVE_SECONDS}s`,
  'tcp_keepalives_interval=5s',
  'tcp_keepalives_count=3',
  'tcp_user_timeout=30s',
];

/** Sets no deadline for statements. Each end still notices if the other goes away. */
export function untimedConnection(databaseUrl: string, deadlines: Deadlines): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: deadlines.connectMs,
    idle_in_transaction_session_timeout: deadlines.idleTransactionMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_SECONDS * 1000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
}

export function timedConnection(databaseUrl: string, deadlines: Deadlines): pg.ClientConfig {
  return {
    ...untimedConnection(databaseUrl, deadlines),
    lock_timeout: deadlines.lockMs,
    statement_timeout: deadlines.statementMs,
    query_timeout: deadlines.statementMs + deadlines.graceMs,
  };
}

export function createPool(settings: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(settings);
  // With no listener, a connection that drops between statements would end the process.
  const logDrop = (error: Error): void => logger.error('Database connection lost', error);
  pool.on('error', logDrop);
  pool.on('connect', (client) => client.on('error', logDrop));
  return pool;
}

/**
 * graphile-worker reuses a connection even if its last statement was never answered, and later
 * statements would wait behind that one. A short lifetime makes the pool drop such a connection.
 */
export function createJobQueuePool(config: Config, size: number, logger: Logger): pg.Pool {
  const settings = timedConnection(config.databaseUrl, config.databaseDeadlines);
  const maxLifetimeSeconds = config.databaseDeadlines.statementMs / 1000;
  return createPool({ ...settings, max: size, maxLifetimeSeconds }, logger);
}
