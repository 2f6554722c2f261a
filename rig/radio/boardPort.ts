/** The board's side of a module. Text here is one character per byte. */
export interface BoardPort {
  /** Bytes from the phone. */
  toBoard(bytes: string): void;
  /** Up to `limit` bytes that have arrived from the board. */
  takeFromBoard(limit: number): string;
}
