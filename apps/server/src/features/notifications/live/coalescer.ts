/** Acts on a key at once. Any more requests within `quietMs` lead to one call at its end. */
export class Coalescer {
  private readonly quiet = new Set<string>();
  private readonly askedAgain = new Set<string>();

  constructor(
    private readonly quietMs: number,
    private readonly act: (key: string) => void
  ) {}

  ask(key: string): void {
    if (this.quiet.has(key)) {
      this.askedAgain.add(key);
      return;
    }
    this.quiet.add(key);
    this.act(key);
    setTimeout(() => {
      this.quiet.delete(key);
      if (this.askedAgain.delete(key)) this.ask(key);
    }, this.quietMs).unref();
  }
}
