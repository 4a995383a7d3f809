import type { Socket } from 'node:net';
import { Refusal } from '#errors/refusal';
import { busy } from './turns.reasons';

/** How many pieces of work there may be in all, and for each caller. */
interface Share {
  all: number;
  each: number;
}

export interface TurnLimits {
  running: Share;
  /** Without it, nothing is refused. That suits a step of work that has been admitted already. */
  waiting?: Share;
}

export interface Caller {
  /** A user's id, or a network. */
  key: string;
  /** Whether they have hung up, so that the work is no longer wanted. */
  hasGone?: () => boolean;
}

export function callerOn(socket: Socket, key: string): Caller {
  return { key, hasGone: () => socket.destroyed };
}

interface Line {
  running: number;
  waiting: (() => void)[];
}

const THE_SERVER: Caller = { key: 'server' };

/** Runs a few pieces of work at a time. Callers go in rotation, and each one's work in order. */
export class Turns {
  /** In the order in which they are served. */
  private readonly lines = new Map<string, Line>();
  private running = 0;
  private waiting = 0;

  constructor(private readonly limits: TurnLimits) {}

  static atOnce(count: number): Turns {
    return new Turns({ running: { all: count, each: count } });
  }

  /** Refuses at once if too much is waiting. The work must not take another of the same turns. */
  async take<Result>(work: () => Promise<Result>, caller = THE_SERVER): Promise<Result> {
    const line = this.lines.get(caller.key) ?? { running: 0, waiting: [] };
    if (this.isFullFor(line)) throw new Refusal(busy);

    await new Promise<void>((start) => {
      this.lines.set(caller.key, line);
      line.waiting.push(start);
      this.waiting += 1;
      this.startNext();
    });
    try {
      if (caller.hasGone?.()) throw new Refusal(busy);
      return await work();
    } finally {
      this.running -= 1;
      line.running -= 1;
      this.lines.delete(caller.key);
      if (line.running + line.waiting.length > 0) this.lines.set(caller.key, line);
      this.startNext();
    }
  }

  private isFullFor(line: Line): boolean {
    const { waiting } = this.limits;
    if (!waiting) return false;
    return this.waiting >= waiting.all || line.waiting.length >= waiting.each;
  }

  private startNext(): void {
    const { all, each } = this.limits.running;
    if (this.running >= all) return;
    const line = [...this.lines.values()].find(
      ({ running, waiting }) => running < each && waiting.length > 0
    );
    if (!line) return;
    this.waiting -= 1;
    this.running += 1;
    line.running += 1;
    line.waiting.shift()?.();
  }
}
