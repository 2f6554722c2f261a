import * as avr from 'avr8js';
import type { Build } from '../../scripts/lib/firmware';
import type { Eeprom } from './eeprom';
import type { Flash } from './flash';
import { HARDWARE, PORTS } from './layouts';
import { Uart } from './uart';

const { avrInstruction } = avr;

const PLLCSR = 0x49;
const PLL_ENABLE = 0x02;
const PLL_LOCKED = 0x01;

/** The bits of MCUSR, by which a bootloader decides whether to listen. */
export const RESET_CAUSE = { button: 0x02, watchdog: 0x08 };

/** One run of a chip, from a reset to the next. */
export class Core {
  readonly cpu: avr.CPU;
  readonly ports = new Map<string, avr.AVRIOPort>();
  readonly usart: Uart;
  readonly spi: avr.AVRSPI;
  private readonly cyclesPerMs: number;
  private endCycle = 0;

  constructor(
    build: Build,
    flash: Flash,
    eeprom: Eeprom,
    private readonly startMs: number,
    sampleAnalog: (index: number) => number,
  ) {
    const { layout, megahertz } = HARDWARE[build];
    const cpu = new avr.CPU(new Uint16Array(flash.bytes.buffer), layout.lastRamAddress + 1 - 0x100);
    this.cpu = cpu;
    this.cyclesPerMs = megahertz * 1000;
    for (const name of new Set(layout.digital.map((bit) => bit.charAt(0)))) {
      const config = PORTS[name];
      if (config)
        this.ports.set(
          name,
          new avr.AVRIOPort(cpu, { ...config, pinChange: undefined, externalInterrupts: [] }),
        );
    }
    for (const timer of layout.timers) new avr.AVRTimer(cpu, timer);
    this.usart = new Uart(cpu, layout.usart, megahertz * 1e6);
    this.spi = new avr.AVRSPI(cpu, layout.spi, megahertz * 1e6);

    const inputs = layout.analog.map((mux, channel) => [
      mux,
      { type: avr.ADCMuxInputType.SingleEnded, channel },
    ]);
    const adc = new avr.AVRADC(cpu, {
      ...avr.adcConfig,
      muxInputMask: 0x3f,
      muxChannels: Object.fromEntries(inputs),
    });
    adc.onADCRead = (input) => {
      const value = 'channel' in input ? sampleAnalog(input.channel) : 0;
      cpu.addClockEvent(() => adc.completeADCRead(value), adc.sampleCycles);
    };

    flash.allowWritesFrom(cpu);
    eeprom.attach(cpu, this.cyclesPerMs);
    if (layout.hasUsbPll) {
      cpu.writeHooks[PLLCSR] = (value) => {
        cpu.data[PLLCSR] = value & PLL_ENABLE ? value | PLL_LOCKED : value;
        return true;
      };
    }
  }

  get nowMs(): number {
    return this.startMs + this.cpu.cycles / this.cyclesPerMs;
  }

  /** Starts at a bootloader. Its watchdog ends this run. */
  enterBootloader(address: number, cause: number, onWatchdog: () => void): void {
    const { cpu } = this;
    new avr.AVRWatchdog(cpu, avr.watchdogConfig, new avr.AVRClock(cpu, this.cyclesPerMs * 1000));
    // avr8js's own reset leaves every peripheral as it was.
    cpu.reset = () => {
      this.endCycle = 0;
      onWatchdog();
    };
    cpu.pc = address / 2;
    cpu.data[avr.watchdogConfig.MCUSR] = cause;
  }

  after(ms: number, action: () => void): void {
    this.cpu.addClockEvent(action, ms * this.cyclesPerMs);
  }

  runUntil(ms: number): void {
    const { cpu } = this;
    this.endCycle = (ms - this.startMs) * this.cyclesPerMs;
    while (cpu.cycles < this.endCycle) {
      avrInstruction(cpu);
      cpu.tick();
    }
  }
}
