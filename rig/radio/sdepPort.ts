import type { Chip } from '../chip/chip';
import type { Core } from '../chip/core';
import type { BoardPort } from './boardPort';

const [RESET, IRQ, SELECT] = ['D4', 'D7', 'D8'];
const [COMMAND, RESPONSE, ERROR, NOT_READY, OVER_READ] = [0x10, 0x20, 0x80, 0xfe, 0xff];
const [SEND_DATA, FETCH_DATA] = [0x0a01, 0x0a02];
const MORE_FOLLOWS = 0x80;
const PAYLOAD_BYTES = 16;
const START_UP_MS = 1000;
const SELECT_SETUP_MS = 0.1;
const RESPONSE_DELAY_MS = 0.3;

/** A Bluefruit module's SPI side, from Adafruit's SDEP document. */
export class SdepPort implements BoardPort {
  /** Each breach of the document's rules by the sketch. */
  readonly violations: string[] = [];
  /** Decides, for each transaction, whether the module answers that it is not ready. */
  isBusy: () => boolean = () => false;
  notReadyCount = 0;
  private fromPhone = '';
  private toPhone = '';
  private responses: number[][] = [];
  private readyAt = 0;
  private selectedAt = 0;
  private received: number[] = [];
  private sending: number[] | null = null;
  private isIgnoring = false;
  private isIrqHigh = false;

  constructor(private readonly chip: Chip) {
    chip.starts.add((core) => (core.spi.onTransfer = (byte) => this.transfer(byte, core)));
    chip.changes.add(({ pinKey, drive, at }) => {
      if (pinKey === RESET) this.restart(drive === 'low' ? Infinity : at + START_UP_MS);
      if (pinKey === SELECT && drive === 'low') this.select(at);
      if (pinKey === SELECT && drive === 'high') this.deselect();
    });
  }

  toBoard(bytes: string): void {
    if (this.chip.now >= this.readyAt) this.fromPhone += bytes;
  }

  takeFromBoard(limit: number): string {
    const taken = this.toPhone.slice(0, limit);
    this.toPhone = this.toPhone.slice(taken.length);
    return taken;
  }

  private restart(readyAt: number): void {
    this.readyAt = readyAt;
    this.fromPhone = this.toPhone = '';
    this.responses = [];
    this.setIrq(false);
  }

  private setIrq(isHigh: boolean): void {
    this.isIrqHigh = isHigh;
    this.chip.apply(IRQ, Number(isHigh));
  }

  private select(at: number): void {
    if (at < this.readyAt) this.violations.push('selected while starting up');
    this.selectedAt = at;
    this.received = [];
    this.isIgnoring = this.isBusy();
    if (this.isIgnoring) this.notReadyCount++;
    this.sending = this.isIrqHigh && !this.isIgnoring ? (this.responses.shift() ?? null) : null;
  }

  private transfer(byte: number, { spi }: Core): number {
    if (this.chip.drive(SELECT) !== 'low') this.violations.push('clocked while not selected');
    if (this.chip.now - this.selectedAt < SELECT_SETUP_MS)
      this.violations.push('less than 100 µs after select');
    if (spi.spiFrequency > 2e6 || spi.spiMode !== 0 || spi.dataOrder !== 'msbFirst')
      this.violations.push('bus settings');
    if (this.isIgnoring) return NOT_READY;
    this.received.push(byte);
    return this.sending?.[this.received.length - 1] ?? OVER_READ;
  }

  private deselect(): void {
    if (this.sending) {
      if (this.received.length < this.sending.length) this.violations.push('deselected in mid-packet');
      if (this.received[0] === COMMAND) this.violations.push('command sent over a waiting response');
      this.sending = null;
      if (this.responses.length === 0) this.setIrq(false);
    } else if (this.received[0] === COMMAND) {
      this.run(this.received);
    }
    this.received = [];
  }

  private run([, idLow = 0, idHigh = 0, length = 0, ...payload]: number[]): void {
    const id = idLow | (idHigh << 8);
    if ((length & ~MORE_FOLLOWS) !== payload.length || payload.length > PAYLOAD_BYTES)
      this.violations.push('length');
    if (id === SEND_DATA) this.toPhone += String.fromCharCode(...payload);
    if (length & MORE_FOLLOWS) return;

    if (id === SEND_DATA || id === FETCH_DATA) {
      const data = id === FETCH_DATA ? Array.from(this.fromPhone, (char) => char.charCodeAt(0)) : [];
      if (id === FETCH_DATA) this.fromPhone = '';
      do {
        const part = data.splice(0, PAYLOAD_BYTES);
        this.responses.push([
          RESPONSE,
          idLow,
          idHigh,
          part.length | (data.length ? MORE_FOLLOWS : 0),
          ...part,
        ]);
      } while (data.length > 0);
    } else {
      this.responses.push([ERROR, 0x01, 0x00, 0x00]);
    }
    this.chip.core?.after(RESPONSE_DELAY_MS, () => this.setIrq(true));
  }
}
