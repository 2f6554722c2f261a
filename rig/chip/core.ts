import { readFileSync } from 'node:fs';
import * as avr from 'avr8js';
import MemoryMap from 'nrf-intel-hex';
import { hexFileOf, type Build } from '../../scripts/lib/firmware';
import { HARDWARE, PORTS } from './layouts';

const { avrInstruction } = avr;

const PLLCSR = 0x49;
const PLL_ENABLE = 0x02;
const PLL_LOCKED = 0x01;
const RECEIVE_COMPLETE = 0x80;

/** One run of a chip, from a reset to the next. */
export class Core {
  readonly cpu: avr.CPU;
  readonly ports = new Map<string, avr.AVRIOPort>();
  readonly usart: avr.AVRUSART;
  readonly spi: avr.AVRSPI;
  private readonly cyclesPerMs: number;

  constructor(
    build: Build,
    private readonly startMs: number,
    sampleAnalog: (index: number) => number,
  ) {
    const { layout, megahertz } = HARDWARE[build];
    const flash = MemoryMap.fromHex(readFileSync(hexFileOf(build), 'utf8')).slicePad(0, layout.flashBytes);
    const cpu = new avr.CPU(new Uint16Array(flash.buffer), layout.lastRamAddress + 1 - 0x100);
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
    this.usart = new avr.AVRUSART(cpu, layout.usart, megahertz * 1e6);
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

    this.keepUnreadByte(layout.usart);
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

  after(ms: number, action: () => void): void {
    this.cpu.addClockEvent(action, ms * this.cyclesPerMs);
  }

  runUntil(ms: number): void {
    const { cpu } = this;
    const end = (ms - this.startMs) * this.cyclesPerMs;
    while (cpu.cycles < end) {
      avrInstruction(cpu);
      cpu.tick();
    }
  }

  // avr8js drops a pending receive interrupt on a write to UCSRB, and its flag on one to UCSRA,
  // which loses bytes in full duplex.
  private keepUnreadByte({ UCSRA, UCSRB, rxCompleteInterrupt }: typeof avr.usart0Config): void {
    const { cpu } = this;
    const interrupt = {
      address: rxCompleteInterrupt,
      flagRegister: UCSRA,
      flagMask: RECEIVE_COMPLETE,
      enableRegister: UCSRB,
      enableMask: RECEIVE_COMPLETE,
      constant: true,
    };
    for (const register of [UCSRA, UCSRB]) {
      const original = cpu.writeHooks[register];
      cpu.writeHooks[register] = (...args) => {
        const isUnread = (cpu.data[UCSRA] ?? 0) & RECEIVE_COMPLETE;
        const handled = original?.(...args);
        if (isUnread) cpu.setInterruptFlag(interrupt);
        return handled;
      };
    }
  }
}
