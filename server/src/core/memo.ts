import { LRUCache } from 'lru-cache';

/** Remembers what the database said. A value forgotten while it loads is not kept. */
export class Memo<V> {
  private readonly slots: LRUCache<string, { loading: Promise<V | undefined>; value?: V }>;

  constructor(
    private readonly load: (key: string) => Promise<V | undefined>,
    max: number,
  ) {
    this.slots = new LRUCache({ max });
  }

  /** Lets the hottest routes answer without waiting for a promise. */
  peek(key: string): V | undefined {
    return this.slots.get(key)?.value;
  }

  async get(key: string): Promise<V | undefined> {
    const slot = this.slots.get(key) ?? { loading: this.load(key), value: undefined };
    this.slots.set(key, slot);
    try {
      return (slot.value = await slot.loading);
    } finally {
      if (slot.value === undefined && this.slots.peek(key) === slot) this.slots.delete(key);
    }
  }

  /** With no key, forgets everything. */
  forget(key?: string): void {
    if (key === undefined) this.slots.clear();
    else this.slots.delete(key);
  }
}
