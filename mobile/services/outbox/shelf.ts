import { OUTBOX_FORMAT, type OutboxItem } from './outbox-item';

export const OUTBOX_PREFIX = 'outbox:';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One account's items, each under its own key. Memory changes only after storage has. */
export class Shelf {
  /** In the order of the queue. */
  items: readonly OutboxItem[] = [];
  /** The highest `sentAt` seen, of items since forgotten too. */
  lastSentAt = 0;
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly onChange: (changed?: OutboxItem) => void,
  ) {
    this.prefix = `${OUTBOX_PREFIX}${userId}:`;
  }

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).flatMap((key) => this.keyOf(key) ?? []);
    const items = await Promise.all(keys.map((key) => this.read(key)));
    this.items = items.filter((item) => item !== undefined).sort(inQueueOrder);
    this.lastSentAt = Math.max(0, ...this.items.map(({ sentAt }) => sentAt ?? 0));
    this.onChange();
  }

  /** The item's key within a key of the storage, if it is one of this shelf's. */
  keyOf(storageKey: string): string | undefined {
    return storageKey.startsWith(this.prefix) ? storageKey.slice(this.prefix.length) : undefined;
  }

  /** Reads an item again, since another tab may have changed it. */
  async reload(key: string): Promise<OutboxItem | undefined> {
    const item = await this.read(key);
    const known = this.items.find((other) => other.key === key);
    if (JSON.stringify(item) === JSON.stringify(known)) return known;
    this.remember(key, item);
    return item;
  }

  async put(item: OutboxItem): Promise<OutboxItem> {
    await this.storage.setItem(this.prefix + item.key, JSON.stringify(item));
    this.remember(item.key, item);
    return item;
  }

  async remove(key: string): Promise<void> {
    await this.storage.removeItem(this.prefix + key);
    this.remember(key, undefined);
  }

  private async read(key: string): Promise<OutboxItem | undefined> {
    const text = await this.storage.getItem(this.prefix + key);
    const item = JSON.parse(text ?? 'null') as OutboxItem | null;
    // What a newer release wrote in another tab is left for that release to send.
    return item?.format === OUTBOX_FORMAT ? item : undefined;
  }

  private remember(key: string, item: OutboxItem | undefined): void {
    const others = this.items.filter((other) => other.key !== key);
    this.items = item ? [...others, item].sort(inQueueOrder) : others;
    this.lastSentAt = Math.max(this.lastSentAt, item?.sentAt ?? 0);
    this.onChange(item);
  }
}

const inQueueOrder = (a: OutboxItem, b: OutboxItem) => a.queuedAt - b.queuedAt;
