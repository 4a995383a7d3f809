import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const SERVER_DIR = fileURLToPath(new URL('../..', import.meta.url));

const OUTPUT_KEPT = 100_000;

/** One of the built entry points, in a process of its own that sees only the given settings. */
export class BuiltProgram {
  /** The end of what it has written to stdout and stderr. */
  output = '';
  /** Null if a signal ended it. */
  readonly exitCode: Promise<number | null>;
  readonly process: ChildProcessWithoutNullStreams;

  constructor(file: string, args: string[], settings: NodeJS.ProcessEnv) {
    this.process = spawn(join(SERVER_DIR, 'scripts', 'run-built.sh'), [file, ...args], {
      env: { PATH: process.env.PATH, ...settings },
    });
    for (const stream of [this.process.stdout, this.process.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => this.keep(text));
    }
    this.exitCode = new Promise((resolve) => this.process.once('close', resolve));
  }

  /** Waits until the output matches. */
  says(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      const look = (): void => {
        const match = pattern.exec(this.output);
        if (match) resolve(match);
        else this.process.stdout.once('data', look);
      };
      look();
      void this.exitCode.then(() => reject(new Error(`The program ended:\n${this.output}`)));
    });
  }

  stop(): Promise<number | null> {
    this.process.kill('SIGTERM');
    return this.exitCode;
  }

  /** As a power cut would. */
  async kill(): Promise<void> {
    this.process.kill('SIGKILL');
    await this.exitCode;
  }

  private keep(text: string): void {
    this.output += text;
    if (this.output.length > 2 * OUTPUT_KEPT) this.output = this.output.slice(-OUTPUT_KEPT);
  }
}
