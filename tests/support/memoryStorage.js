/** AsyncStorage's multi-key calls on a map. `before` runs ahead of each, and may wait or throw. */
export class MemoryStorage {
  before = async () => {};
  writes = [];

  constructor(entries = []) {
    this.items = new Map(entries);
  }

  get text() {
    return [...this.items].join('\n');
  }

  async getAllKeys() {
    await this.before('read');
    return [...this.items.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async multiSet(entries) {
    await this.before('write');
    this.writes.push(entries.map(([key]) => key));
    for (const [key, value] of entries) this.items.set(key, value);
  }

  async multiRemove(keys) {
    await this.before('write');
    for (const key of keys) this.items.delete(key);
  }
}
