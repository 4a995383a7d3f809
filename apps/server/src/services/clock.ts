/** The only source of the time, in SQL too, so that development and tests can move it. */
export abstract class Clock {
  abstract now(): Date;

  after(milliseconds: number): Date {
    return new Date(this.now().getTime() + milliseconds);
  }

  ago(milliseconds: number): Date {
    return this.after(-milliseconds);
  }
}

export class SystemClock extends Clock {
  now(): Date {
    return new Date();
  }
}
