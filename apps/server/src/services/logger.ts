import { pino, type LevelWithSilent, type Logger as Pino } from 'pino';

type Facts = Record<string, string | number | undefined>;

/** JSON lines that hold ids and timings, never a name, an address or a health detail. */
export class Logger {
  private readonly output: Pino;

  constructor(level: LevelWithSilent) {
    this.output = pino({ level });
  }

  info(message: string, facts: Facts = {}): void {
    this.output.info(facts, message);
  }

  error(message: string, error: unknown, facts: Facts = {}): void {
    this.output.error({ ...facts, error: withoutMessage(error) }, message);
  }
}

/** PostgreSQL and mail servers quote the offending values in their messages. */
function withoutMessage(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: withoutMessage(error.cause),
  };
}
