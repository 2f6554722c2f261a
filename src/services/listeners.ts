import type { Cancel } from './clock';

export class Listeners<T> {
  private readonly all = new Set<(value: T) => void>();

  get count(): number {
    return this.all.size;
  }

  add = (listener: (value: T) => void): Cancel => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  /** A listener added by another one does not hear the same value; a removed one does not either. */
  emit(value: T): void {
    for (const listener of [...this.all]) if (this.all.has(listener)) listener(value);
  }
}
