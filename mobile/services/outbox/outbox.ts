import { attempt, awaitsUpload, type Courier } from './attempt';
import { isUnsent, nextToSend, OUTBOX_FORMAT, type OutboxItem, type Write } from './outbox-item';
import { Shelf, type KeyValueStorage } from './shelf';

export interface OutboxPorts extends Courier {
  storage: KeyValueStorage;
  newKey(): string;
  /** Runs work while no other tab does. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Milliseconds to wait after this many failed tries. */
  backoff(tries: number): number;
  onChange(items: readonly OutboxItem[]): void;
}

export const randomBackoff = (tries: number) =>
  Math.min(30_000, 500 * 2 ** tries) * (0.5 + Math.random() / 2);

/** One account's writes: saved first, then sent one at a time, in order, until each has an answer. */
export class Outbox {
  private readonly shelf: Shelf;
  private lastQueuedAt = 0;
  private closed = false;
  private draining = false;
  /** A write is going out, or the next is about to. */
  private writing = false;
  /** Rises whenever the server may have taken one of our writes. */
  private epoch = 0;
  private turn: Promise<unknown> = Promise.resolve();
  private waitingReads: (() => void)[] = [];
  private endPause: (() => void) | undefined;

  private constructor(
    private readonly ports: OutboxPorts,
    userId: string,
  ) {
    this.shelf = new Shelf(ports.storage, userId, (changed) => {
      if (changed && (changed.inDoubt || !isUnsent(changed))) this.epoch++;
      if (!this.closed) ports.onChange(this.shelf.items);
      this.releaseReads();
    });
  }

  static async open(ports: OutboxPorts, userId: string): Promise<Outbox> {
    const outbox = new Outbox(ports, userId);
    await outbox.shelf.load();
    outbox.wake();
    return outbox;
  }

  /** Resolves once the write is safe on the phone. It takes the place of a refused write like it. */
  async add(write: Write): Promise<OutboxItem> {
    const { items } = this.shelf;
    const refused = items.find(
      ({ problem, op, subject }) => problem && op === write.op && subject === write.subject,
    );
    this.lastQueuedAt = Math.max(
      Date.now(),
      this.lastQueuedAt + 1,
      (items.at(-1)?.queuedAt ?? 0) + 1,
    );
    const item = await this.shelf.put({
      ...write,
      ...FRESH,
      format: OUTBOX_FORMAT,
      key: this.ports.newKey(),
      queuedAt: refused?.queuedAt ?? this.lastQueuedAt,
      inDoubt: false,
      sentAt: null,
    });
    if (refused) await this.discard(refused.key);
    this.wake();
    return item;
  }

  retry(key: string): Promise<void> {
    return this.change(key, (item) => this.shelf.put({ ...item, ...FRESH }));
  }

  sendWithoutFile(key: string): Promise<void> {
    return this.change(key, async (item) => {
      if (!awaitsUpload(item)) return;
      await this.shelf.put({ ...item, ...FRESH, file: undefined });
      await this.removeFileOf(item);
    });
  }

  discard(key: string): Promise<void> {
    return this.change(key, async (item) => {
      await this.shelf.remove(key);
      await this.removeFileOf(item);
    });
  }

  /** Drops sent items that no read still needs laid over it. */
  async forgetSentBefore(time: number): Promise<void> {
    const settled = this.shelf.items.filter(({ sentAt }) => sentAt !== null && sentAt <= time);
    await Promise.all(settled.map(({ key }) => this.shelf.remove(key)));
  }

  /** Follows a change that another tab made to the storage. */
  async notice(storageKey: string): Promise<void> {
    const key = this.shelf.keyOf(storageKey);
    if (!key) return;
    await this.shelf.reload(key);
    void this.drain();
  }

  /**
   * Runs a read while no write is on its way, and again if one left meanwhile. The read then holds
   * every sent write and no unsent one, so that nothing is shown twice or not at all.
   */
  async betweenWrites<Result>(read: () => Promise<Result>): Promise<Result> {
    for (;;) {
      while (!this.isQuiet()) await new Promise<void>((go) => this.waitingReads.push(go));
      const { epoch } = this;
      try {
        const result = await read();
        if (epoch === this.epoch) return result;
      } catch (error) {
        if (epoch === this.epoch) throw error;
      }
    }
  }

  /** Tries now, without waiting out the backoff. */
  wake(): void {
    this.endPause?.();
    void this.drain();
  }

  close(): void {
    this.closed = true;
    this.endPause?.();
    this.releaseReads();
  }

  private async drain(): Promise<void> {
    if (this.draining) return;
    this.draining = true;
    let item: OutboxItem | undefined;
    while (!this.closed && (item = nextToSend(this.shelf.items))) {
      const { key, tries } = item;
      this.setWriting(!awaitsUpload(item));
      // Storage that fails leaves the item as it was, to be tried again.
      const failed = await this.inTurn(() => attempt(this.shelf, this.ports, key)).catch(
        () => true,
      );
      if (failed) await this.pause(this.ports.backoff(tries + 1));
    }
    this.draining = false;
    this.setWriting(false);
  }

  private pause(milliseconds: number): Promise<void> {
    this.setWriting(false);
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, this.closed ? 0 : milliseconds);
      this.endPause = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  /** The user's changes to an item wait for a try that is under way, here or in another tab. */
  private async change(key: string, apply: (item: OutboxItem) => Promise<unknown>): Promise<void> {
    await this.inTurn(async () => {
      const item = await this.shelf.reload(key);
      if (item && isUnsent(item)) await apply(item);
    });
    this.wake();
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(() => this.ports.inTurn(work));
    this.turn = result.catch(() => undefined);
    return result;
  }

  private async removeFileOf({ file }: OutboxItem): Promise<void> {
    const stillNeeded = this.shelf.items.some(
      (other) => isUnsent(other) && other.file?.name === file?.name,
    );
    if (file && !stillNeeded) await this.ports.files.remove(file.name);
  }

  private setWriting(writing: boolean): void {
    this.writing = writing;
    this.releaseReads();
  }

  private isQuiet(): boolean {
    return this.closed || !(this.writing || this.shelf.items.some((item) => item.inDoubt));
  }

  private releaseReads(): void {
    if (this.isQuiet()) for (const go of this.waitingReads.splice(0)) go();
  }
}

const FRESH = { tries: 0, serverErrors: 0, problem: null };
