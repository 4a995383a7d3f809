/** Acts on a key at once, and then once more for all that was asked during the quiet time. */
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
