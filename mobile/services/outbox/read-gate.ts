/** Keeps reads and writes apart, so that each read either holds a write or does not, and knows which. */
export class ReadGate {
  /** Rises whenever the server may have taken one of our writes. */
  private epoch = 0;
  private waiting: (() => void)[] = [];

  constructor(private readonly isQuiet: () => boolean) {}

  noteWrite(): void {
    this.epoch++;
  }

  openIfQuiet(): void {
    if (this.isQuiet()) for (const go of this.waiting.splice(0)) go();
  }

  /** Runs a read while no write is on its way, and again if one left meanwhile. */
  async pass<Result>(read: () => Promise<Result>): Promise<Result> {
    for (;;) {
      while (!this.isQuiet()) await new Promise<void>((go) => this.waiting.push(go));
      const { epoch } = this;
      try {
        const result = await read();
        if (epoch === this.epoch) return result;
      } catch (error) {
        if (epoch === this.epoch) throw error;
      }
    }
  }
}
