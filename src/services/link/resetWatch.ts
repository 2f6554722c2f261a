const SOON_MS = 2000;
const RESETS_TO_HALT = 3;

/** Spots a load that resets the board each time it is restored. Outlives a link, as the module may brown out too. */
export class ResetWatch {
  private endedSoon = false;
  private resetsInARow = 0;

  /** A reset is found only after the board's restart, so it is dated by the last sign of life. */
  linkEnded({ aliveAt, restoredAt }: { aliveAt: number; restoredAt: number }): void {
    this.endedSoon = aliveAt - restoredAt <= SOON_MS;
  }

  /** Counts a reset. True if the outputs must now be halted. */
  countAndCheckLimit(): boolean {
    this.resetsInARow = this.endedSoon ? this.resetsInARow + 1 : 0;
    this.endedSoon = false;
    return this.resetsInARow >= RESETS_TO_HALT;
  }

  startOver(): void {
    this.resetsInARow = 0;
  }
}
