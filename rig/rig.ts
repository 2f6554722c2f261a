import type { Build } from '../scripts/lib/firmware';
import { Chip } from './chip/chip';
import { HARDWARE } from './chip/layouts';
import { EmulatedClock } from './emulatedClock';
import { Phone } from './phone/phone';
import type { BoardPort } from './radio/boardPort';
import { hm10Gatt, NORDIC_GATT } from './radio/gatt';
import { RadioModule, type ModuleOptions } from './radio/radioModule';
import { SdepPort } from './radio/sdepPort';
import { SerialPort } from './radio/serialPort';
import type { Random } from './random';
import { WiredFake } from './wiredFake';

const FLOATING_TOGGLE_MS = 10;

export interface BoardOptions extends ModuleOptions {
  baud?: number;
  /** What a serial module holds toward the board. More is lost. */
  bufferBytes?: number;
}

/** A chip running a compiled sketch, behind its module. */
export class Board {
  readonly chip: Chip;
  readonly port: SerialPort | SdepPort;
  readonly module: RadioModule;

  constructor(
    readonly build: Build,
    private readonly clock: EmulatedClock,
    { baud, bufferBytes, ...options }: BoardOptions,
  ) {
    const isSpi = build === 'feather' || build.endsWith('-spi');
    this.chip = new Chip(build, clock);
    this.port = isSpi ? new SdepPort(this.chip) : new SerialPort(this.chip, clock, baud, bufferBytes);
    this.module = new RadioModule(this.port, clock, { gatt: isSpi ? NORDIC_GATT : hm10Gatt(), ...options });
    this.chip.reset();
  }

  get boardType() {
    return HARDWARE[this.build].boardType;
  }

  powerOff(): void {
    this.chip.powerOff();
    this.module.isReachable = false;
  }

  powerOn(): void {
    this.module.dropLink();
    this.module.isReachable = true;
    this.chip.reset();
  }

  reset(): void {
    this.chip.reset();
  }

  apply(pinKey: string, value: number): void {
    this.chip.apply(pinKey, value);
  }

  /** Lets an input float until the returned function is called. */
  float(pinKey: string, random: Random, toggleMs = FLOATING_TOGGLE_MS): () => void {
    let level = 0;
    const toggle = () => {
      this.chip.apply(pinKey, (level ^= 1));
      cancel = this.clock.wireAfter(toggleMs, toggle);
    };
    let cancel = this.clock.wireAfter(random.between(0, 2 * toggleMs), toggle);
    return () => cancel();
  }
}

/** A phone and the boards around it, on emulated time. */
export class Rig {
  readonly clock = new EmulatedClock();
  readonly phone: Phone;

  constructor(os?: Phone['os']) {
    this.phone = new Phone(this.clock, os);
  }

  addBoard(build: Build, options: BoardOptions = {}): Board {
    const board = new Board(build, this.clock, options);
    this.phone.modules.push(board.module);
    return board;
  }

  addFake(options: ModuleOptions = {}): WiredFake {
    const board = new WiredFake(this.clock, options);
    this.phone.modules.push(board.module);
    return board;
  }

  addModule(port: BoardPort, options: ModuleOptions = {}): RadioModule {
    const module = new RadioModule(port, this.clock, options);
    this.phone.modules.push(module);
    return module;
  }
}
