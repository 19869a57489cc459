import { attempt, releaseFile, type Carrier } from './attempt';
import { redated } from './dating';
import {
  awaitsUpload,
  canGoWithoutFile,
  isUnsent,
  OUTBOX_FORMAT,
  type OutboxItem,
  type Write,
} from './outbox-item';
import { nextToSend } from './queue-order';
import { ReadGate } from './read-gate';
import { firstTryOf, isEditOf } from './second-try';
import { Shelf, type KeyValueStorage } from './shelf';

export interface OutboxPorts extends Carrier {
  storage: KeyValueStorage;
  newKey(): string;
  /** Runs one piece of work at a time, across every outbox that shares the storage. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Milliseconds to wait after this many failed tries. */
  backoff(tries: number): number;
  onChange(items: readonly OutboxItem[]): void;
}

export const randomBackoff = (tries: number) =>
  Math.min(30_000, 500 * 2 ** tries) * (0.5 + Math.random() / 2);

const UNTRIED = { tries: 0, serverErrors: 0, problem: null };

/** One account's writes: saved first, then sent one at a time, in order, until each has an answer. */
export class Outbox {
  private readonly shelf: Shelf;
  private readonly reads = new ReadGate(() => this.isQuiet());
  private lastQueuedAt = 0;
  private closed = false;
  private draining = false;
  /** A write is going out, or the next is about to. */
  private writing = false;
  private underWay: { key: string; upload: AbortController; hurried: boolean } | undefined;
  private endPause: (() => void) | undefined;

  private constructor(
    private readonly ports: OutboxPorts,
    userId: string,
  ) {
    this.shelf = new Shelf(ports.storage, userId, (changed) => {
      if (changed && (changed.inDoubt || !isUnsent(changed))) this.reads.noteWrite();
      if (!this.closed) ports.onChange(this.shelf.items);
      this.reads.openIfQuiet();
    });
  }

  static async open(ports: OutboxPorts, userId: string): Promise<Outbox> {
    const outbox = new Outbox(ports, userId);
    await outbox.shelf.load();
    outbox.wake();
    return outbox;
  }

  /** Resolves once the write is safe on the phone. It replaces a refused write like it. */
  async add(write: Write): Promise<OutboxItem> {
    const { items } = this.shelf;
    const first = firstTryOf(items, write);
    const edited = first && isEditOf(first, write) ? first : undefined;
    const last = Math.max(this.lastQueuedAt, items.at(-1)?.queuedAt ?? 0);
    this.lastQueuedAt = Math.max(Date.now(), last + 1);
    const item = await this.shelf.put({
      ...(edited ? redated({ ...write, clock: edited.clock }, edited.madeAt) : write),
      ...UNTRIED,
      format: OUTBOX_FORMAT,
      // The server keeps no key of a write that it refused, and one that it took must not go twice.
      key: first?.key ?? this.ports.newKey(),
      queuedAt: edited?.queuedAt ?? this.lastQueuedAt,
      inDoubt: false,
      sentAt: null,
    });
    if (first) await releaseFile(this.shelf, this.ports, first);
    this.wake();
    return item;
  }

  retry(key: string): Promise<void> {
    return this.change(key, (item) => this.shelf.put({ ...item, ...UNTRIED }));
  }

  sendWithoutFile(key: string): Promise<void> {
    return this.change(key, async (item) => {
      if (canGoWithoutFile(item)) await this.shelf.put({ ...item, ...UNTRIED, file: undefined });
    });
  }

  discard(key: string): Promise<void> {
    return this.change(key, () => this.shelf.remove(key));
  }

  /** Drops sent items that no read still needs laid over it. */
  async forgetSentUpTo(mark: number): Promise<void> {
    const settled = this.shelf.items.filter(({ sentAt }) => sentAt !== null && sentAt <= mark);
    await Promise.all(settled.map(({ key }) => this.shelf.remove(key)));
  }

  /** The read holds every write sent up to the mark that it is given, and no other. */
  betweenWrites<Result>(read: (sentUpTo: number) => Promise<Result>): Promise<Result> {
    return this.reads.pass(() => read(this.shelf.lastSentAt));
  }

  /** Follows a change that another tab made to the storage. */
  async notice(storageKey: string): Promise<void> {
    const key = this.shelf.keyOf(storageKey);
    if (!key) return;
    await this.shelf.reload(key);
    void this.drain();
  }

  /** Tries now, without waiting out the backoff. */
  wake(): void {
    if (this.underWay) this.underWay.hurried = true;
    this.endPause?.();
    void this.drain();
  }

  /** Only unsent work outlasts it: sent items are copies of the company's data. */
  close(): Promise<void> {
    this.closed = true;
    this.underWay?.upload.abort();
    this.wake();
    this.reads.openIfQuiet();
    return this.forgetSentUpTo(Infinity);
  }

  private async drain(): Promise<void> {
    if (this.draining) return;
    this.draining = true;
    let item: OutboxItem | undefined;
    while (!this.closed && (item = nextToSend(this.shelf.items))) {
      const { key, tries } = item;
      const upload = new AbortController();
      this.underWay = { key, upload, hurried: false };
      this.setWriting(!awaitsUpload(item));
      const failed = await this.ports
        .inTurn(() => attempt(this.shelf, this.ports, key, upload.signal))
        // Storage that fails leaves the item as it was, to be tried again.
        .catch(() => true);
      if (failed && !this.underWay.hurried) await this.pause(this.ports.backoff(tries + 1));
    }
    this.draining = false;
    this.setWriting(false);
    // The last write may have been answered after the outbox closed.
    if (this.closed) await this.forgetSentUpTo(Infinity).catch(() => undefined);
  }

  private pause(milliseconds: number): Promise<void> {
    this.setWriting(false);
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, milliseconds);
      this.endPause = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  /** The user's change to an item breaks off its upload, but waits for a write that is under way. */
  private async change(key: string, apply: (item: OutboxItem) => Promise<unknown>): Promise<void> {
    if (this.underWay?.key === key) this.underWay.upload.abort();
    await this.ports.inTurn(async () => {
      const item = await this.shelf.reload(key);
      if (!item || !isUnsent(item)) return;
      await apply(item);
      await releaseFile(this.shelf, this.ports, item);
    });
    this.wake();
  }

  private setWriting(writing: boolean): void {
    this.writing = writing;
    this.reads.openIfQuiet();
  }

  private isQuiet(): boolean {
    return this.closed || !(this.writing || this.shelf.items.some((item) => item.inDoubt));
  }
}
