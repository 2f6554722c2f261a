const HARMS: [text: string, harm: string][] = [
  ['d', 'makes Optiboot erase a page of the sketch'],
  [' ', 'completes a command to Optiboot or ATmegaBOOT'],
  ['\x1b', "starts a command to the Mega's bootloader"],
  ['!', "opens the monitor in the Mega's bootloader"],
  ['\nAT', 'is a command to the module'],
  ['+++', 'puts the module in command mode'],
];

const KEPT_BYTES = Math.max(...HARMS.map(([text]) => text.length)) - 1;

/** Throws on anything from the phone that a bootloader or a module would act on. */
export class HarmWatch {
  private tail = '\n';

  inspect(packet: string): void {
    const stream = this.tail + packet.replaceAll('\r', '\n');
    this.tail = stream.slice(-KEPT_BYTES);
    for (const [text, harm] of HARMS) {
      if (stream.includes(text)) throw new Error(`The phone sent ${JSON.stringify(text)}, which ${harm}`);
    }
  }
}
