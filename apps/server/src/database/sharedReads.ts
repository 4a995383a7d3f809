import { Database, type Queryable } from './database';

/** Callers who want the same large thing at the same moment get it from one read. */
export class SharedReads<Result> {
  private readonly underWay = new Map<string, Promise<Result>>();

  of(db: Queryable, key: string, read: () => Promise<Result>): Promise<Result> {
    // A transaction reads for itself. It would hold a connection that the shared read may be waiting for.
    if (!(db instanceof Database)) return read();

    const result = this.underWay.get(key) ?? read().finally(() => this.underWay.delete(key));
    this.underWay.set(key, result);
    return result;
  }
}
