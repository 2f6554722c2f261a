import { PinState } from 'avr8js';
import type { Build } from '../../scripts/lib/firmware';
import { Listeners } from '../../src/services/listeners';
import type { EmulatedClock } from '../emulatedClock';
import { Core, RESET_CAUSE } from './core';
import { Eeprom } from './eeprom';
import { Flash } from './flash';
import { HARDWARE } from './layouts';

export type Drive = 'low' | 'high' | 'released' | 'pulledUp';

export interface PinChange {
  pinKey: string;
  drive: Drive;
  at: number;
}

const DRIVES: Record<PinState, Drive> = {
  [PinState.Low]: 'low',
  [PinState.High]: 'high',
  [PinState.Input]: 'released',
  [PinState.InputPullUp]: 'pulledUp',
};

interface Pin {
  pinKey: string;
  port: string;
  bit: number;
  drive: Drive;
  applied: number | null;
}

/** An emulated board running a compiled sketch, seen from its pins. */
export class Chip {
  /** Every change of a pin's drive, to the instruction. */
  readonly changes = new Listeners<PinChange>();
  readonly starts = new Listeners<Core>();
  readonly flash: Flash;
  readonly eeprom: Eeprom;
  /** A wire from D0 to D1, as the pins see it; the UART is not looped back. Set it before a reset. */
  isJumpered = false;
  core: Core | null = null;
  private readonly pins: Map<string, Pin>;
  private readonly analog = new Map<string, number>();
  private cancelBoot = () => {};

  constructor(
    readonly build: Build,
    private readonly clock: EmulatedClock,
  ) {
    const pins = HARDWARE[build].layout.digital.map((name, index): Pin => ({
      pinKey: `D${index + 2}`,
      port: name.charAt(0),
      bit: Number(name.charAt(1)),
      drive: 'released',
      applied: null,
    }));
    this.pins = new Map(pins.map((pin) => [pin.pinKey, pin]));
    this.flash = new Flash(build);
    this.eeprom = new Eeprom(HARDWARE[build].layout.eepromBytes);
    clock.chips.add(this);
  }

  get now(): number {
    return this.core?.nowMs ?? this.clock.now();
  }

  runUntil(ms: number): void {
    const { core } = this;
    core?.runUntil(ms);
    // The watchdog may have started another run.
    if (this.core !== core) this.runUntil(ms);
  }

  powerOff(): void {
    this.eeprom.cutPower();
    this.cancelBoot();
    this.core = null;
    for (const pin of this.pins.values()) this.setDrive(pin, 'released');
  }

  /** Starts the sketch after the time that a bootloader would take. */
  reset(bootloaderMs = 0): void {
    this.eeprom.finishWrite();
    this.powerOff();
    this.cancelBoot = this.clock.wireAfter(bootloaderMs, () => this.start(this.clock.now()));
  }

  /** The reset button: the Arduino core's own bootloader runs first, and hears what the module sends. */
  pressReset(bootloader = HARDWARE[this.build].bootloader): void {
    if (!bootloader) throw new Error(`${this.build} has no bootloader on its UART`);
    const address = this.flash.burn(bootloader);
    const boot = (cause: number) => {
      const { now } = this;
      this.eeprom.finishWrite();
      this.powerOff();
      this.start(now).enterBootloader(address, cause, () => boot(RESET_CAUSE.watchdog));
    };
    boot(RESET_CAUSE.button);
  }

  drive(pinKey: string): Drive {
    return this.pin(pinKey).drive;
  }

  /** Puts a level, or on an analog pin 0-1023, on a pin. Null disconnects it. */
  apply(pinKey: string, value: number | null): void {
    if (pinKey.startsWith('A')) return void this.analog.set(pinKey, value ?? 0);
    const pin = this.pin(pinKey);
    pin.applied = value;
    this.feed(pin);
  }

  private pin(pinKey: string): Pin {
    const pin = this.pins.get(pinKey);
    if (!pin) throw new Error(`${this.build} has no pin ${pinKey}`);
    return pin;
  }

  private start(at: number): Core {
    const core = new Core(
      this.build,
      this.flash,
      this.eeprom,
      at,
      (index) => this.analog.get(`A${index}`) ?? 0,
    );
    this.core = core;
    for (const [name, port] of core.ports) {
      const pins = [...this.pins.values()].filter((pin) => pin.port === name);
      pins.forEach((pin) => this.feed(pin));
      port.addListener(() => pins.forEach((pin) => this.setDrive(pin, DRIVES[port.pinState(pin.bit)])));
    }
    this.wireSerialPins(core);
    this.starts.emit(core);
    return core;
  }

  private wireSerialPins(core: Core): void {
    const { port: name, receive, send } = HARDWARE[this.build].layout.serialPins;
    const port = core.ports.get(name);
    // An idle line is high.
    port?.setPin(receive, true);
    if (this.isJumpered) port?.addListener(() => port.setPin(receive, port.pinState(send) !== PinState.Low));
  }

  private setDrive(pin: Pin, drive: Drive): void {
    if (drive === pin.drive) return;
    pin.drive = drive;
    this.feed(pin);
    this.changes.emit({ pinKey: pin.pinKey, drive, at: this.now });
  }

  private feed(pin: Pin): void {
    this.core?.ports
      .get(pin.port)
      ?.setPin(pin.bit, pin.applied === null ? pin.drive === 'pulledUp' : pin.applied === 1);
  }
}
