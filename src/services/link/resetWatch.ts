const SOON_MS = 2000;
const RESETS_TO_HALT = 3;

/** Spots a load that resets the board each time it is restored. Outlives a link, as the module may brown out too. */
export class ResetWatch {
  private restoredAt = -Infinity;
  private resetsInARow = 0;

  get isHalted(): boolean {
    return this.resetsInARow >= RESETS_TO_HALT;
  }

  /** Called for as long as a restore is under way. */
  restoring(now: number): void {
    this.restoredAt = now;
  }

  /** A reset is found only after the board's restart, so it is dated by the last sign of life. */
  reset(lastAliveAt: number): void {
    if (this.isHalted) return;
    this.resetsInARow = lastAliveAt - this.restoredAt <= SOON_MS ? this.resetsInARow + 1 : 0;
    this.restoredAt = -Infinity;
  }

  forgive(): void {
    this.resetsInARow = 0;
    this.restoredAt = -Infinity;
  }
}
