const MAX_LINE_LENGTH = 120;

/** Cuts a stream of text into lines. A line that never ends, as at a wrong baud rate, takes no memory. */
export class LineSplitter {
  private partial = '';
  private isOverlong = false;

  split(text: string): string[] {
    const pieces = (this.partial + text).split('\n');
    this.partial = pieces.pop() ?? '';
    if (this.isOverlong && pieces.shift() !== undefined) this.isOverlong = false;
    if (this.partial.length > MAX_LINE_LENGTH) {
      this.partial = '';
      this.isOverlong = true;
    }
    return pieces.map((piece) => piece.trim()).filter((line) => line && line.length <= MAX_LINE_LENGTH);
  }
}
