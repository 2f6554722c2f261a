import * as avr from 'avr8js';
import type { Build } from '../../scripts/lib/firmware';
import type { BoardType } from '../../src/model/types';

export const PORTS: Record<string, avr.AVRPortConfig> = {
  A: avr.portAConfig,
  B: avr.portBConfig,
  C: avr.portCConfig,
  D: avr.portDConfig,
  E: avr.portEConfig,
  F: avr.portFConfig,
  G: avr.portGConfig,
  H: avr.portHConfig,
  J: avr.portJConfig,
  K: avr.portKConfig,
  L: avr.portLConfig,
};

/** A chip as its datasheet and the board's schematic give it, independent of the sketch and the app. */
interface Layout {
  flashBytes: number;
  pageBytes: number;
  lastRamAddress: number;
  eepromBytes: number;
  /** The port of D0 and D1, and the bit of each. */
  serialPins: { port: string; receive: number; send: number };
  /** The port bit of D2, D3 and so on. */
  digital: string[];
  /** The multiplexer input of A0, A1 and so on. */
  analog: number[];
  timers: avr.AVRTimerConfig[];
  usart: typeof avr.usart0Config;
  spi: typeof avr.spiConfig;
  hasUsbPll: boolean;
}

const vector = (index: number) => index * 2;
const bits = (text: string) => text.trim().split(/\s+/);

function outputs(...pins: string[]): Partial<avr.AVRTimerConfig> {
  const entries = ['A', 'B', 'C'].flatMap((channel, index) => [
    [`compPort${channel}`, PORTS[pins[index]?.charAt(0) ?? '']?.PORT ?? 0],
    [`compPin${channel}`, Number(pins[index]?.charAt(1) ?? 0)],
  ]);
  return Object.fromEntries(entries);
}

const narrowTimer = (
  base: avr.AVRTimerConfig,
  firstVector: number,
  ...pins: string[]
): avr.AVRTimerConfig => ({
  ...base,
  ...outputs(...pins),
  compAInterrupt: vector(firstVector),
  compBInterrupt: vector(firstVector + 1),
  ovfInterrupt: vector(firstVector + 2),
});

const wideTimer = (
  number: number,
  base: number,
  firstVector: number,
  ...pins: string[]
): avr.AVRTimerConfig => ({
  ...avr.timer1Config,
  ...outputs(...pins),
  TCCRA: base,
  TCCRB: base + 1,
  TCCRC: base + 2,
  TCNT: base + 4,
  ICR: base + 6,
  OCRA: base + 8,
  OCRB: base + 10,
  OCRC: base + 12,
  TIFR: 0x35 + number,
  TIMSK: 0x6e + number,
  OCFC: 8,
  OCIEC: 8,
  captureInterrupt: vector(firstVector),
  compAInterrupt: vector(firstVector + 1),
  compBInterrupt: vector(firstVector + 2),
  compCInterrupt: vector(firstVector + 3),
  ovfInterrupt: vector(firstVector + 4),
});

const USART_VECTORS = {
  rxCompleteInterrupt: vector(25),
  dataRegisterEmptyInterrupt: vector(26),
  txCompleteInterrupt: vector(27),
};

const ATMEGA328P: Layout = {
  flashBytes: 0x8000,
  pageBytes: 128,
  lastRamAddress: 0x8ff,
  eepromBytes: 1024,
  serialPins: { port: 'D', receive: 0, send: 1 },
  digital: bits('D2 D3 D4 D5 D6 D7 B0 B1 B2 B3 B4 B5'),
  analog: [0, 1, 2, 3, 4, 5, 6, 7],
  timers: [avr.timer0Config, avr.timer1Config, avr.timer2Config],
  usart: avr.usart0Config,
  spi: avr.spiConfig,
  hasUsbPll: false,
};

const ATMEGA2560: Layout = {
  flashBytes: 0x40000,
  pageBytes: 256,
  lastRamAddress: 0x21ff,
  eepromBytes: 4096,
  serialPins: { port: 'E', receive: 0, send: 1 },
  digital: bits(`
    E4 E5 G5 E3 H3 H4 H5 H6 B4 B5 B6 B7 J1 J0 H1 H0 D3 D2 D1 D0 A0 A1 A2 A3 A4 A5 A6 A7
    C7 C6 C5 C4 C3 C2 C1 C0 D7 G2 G1 G0 L7 L6 L5 L4 L3 L2 L1 L0 B3 B2 B1 B0`),
  analog: [0, 1, 2, 3, 4, 5, 6, 7, 32, 33, 34, 35, 36, 37, 38, 39],
  timers: [
    narrowTimer(avr.timer0Config, 21, 'B7', 'G5'),
    wideTimer(1, 0x80, 16, 'B5', 'B6', 'B7'),
    narrowTimer(avr.timer2Config, 13, 'B4', 'H6'),
    wideTimer(3, 0x90, 31, 'E3', 'E4', 'E5'),
    wideTimer(4, 0xa0, 41, 'H3', 'H4', 'H5'),
    wideTimer(5, 0x120, 46, 'L3', 'L4', 'L5'),
  ],
  usart: { ...avr.usart0Config, ...USART_VECTORS },
  spi: { ...avr.spiConfig, spiInterrupt: vector(24) },
  hasUsbPll: false,
};

// Timer4, which drives PWM on D6 and D13, is not modelled.
const ATMEGA32U4: Layout = {
  flashBytes: 0x8000,
  pageBytes: 128,
  lastRamAddress: 0xaff,
  eepromBytes: 1024,
  serialPins: { port: 'D', receive: 2, send: 3 },
  digital: bits('D1 D0 D4 C6 D7 E6 B4 B5 B6 B7 D6 C7'),
  analog: [7, 6, 5, 4, 1, 0],
  timers: [
    narrowTimer(avr.timer0Config, 21, 'B7', 'D0'),
    wideTimer(1, 0x80, 16, 'B5', 'B6', 'B7'),
    wideTimer(3, 0x90, 31, 'C6'),
  ],
  usart: { ...USART_VECTORS, UCSRA: 0xc8, UCSRB: 0xc9, UCSRC: 0xca, UBRRL: 0xcc, UBRRH: 0xcd, UDR: 0xce },
  spi: ATMEGA2560.spi,
  hasUsbPll: true,
};

/** Files of the Arduino core. Older Nanos have ATmegaBOOT. */
export const BOOTLOADERS = {
  optiboot: 'optiboot/optiboot_atmega328.hex',
  atmegaBoot: 'atmega/ATmegaBOOT_168_atmega328.hex',
  atmegaBoot8MHz: 'atmega/ATmegaBOOT_168_atmega328_pro_8MHz.hex',
  stk500v2: 'stk500v2/stk500boot_v2_mega2560.hex',
};

export interface Hardware {
  layout: Layout;
  megahertz: number;
  boardType: BoardType;
  /** Absent if it listens on USB only. */
  bootloader?: string;
}

const UNO: Hardware = {
  layout: ATMEGA328P,
  megahertz: 16,
  boardType: 'UNO',
  bootloader: BOOTLOADERS.optiboot,
};
const MEGA: Hardware = {
  layout: ATMEGA2560,
  megahertz: 16,
  boardType: 'MEGA',
  bootloader: BOOTLOADERS.stk500v2,
};
const LEONARDO: Hardware = { layout: ATMEGA32U4, megahertz: 16, boardType: 'LEONARDO' };

export const HARDWARE: Record<Build, Hardware> = {
  uno: UNO,
  'uno-spi': UNO,
  'uno-57600': UNO,
  'uno-115200': UNO,
  'uno-1.0.0': UNO,
  'uno-1.1.0': UNO,
  'uno-lockless': UNO,
  nano: { ...UNO, boardType: 'NANO' },
  pro16: { ...UNO, boardType: 'PRO', bootloader: BOOTLOADERS.atmegaBoot },
  pro8: { ...UNO, boardType: 'PRO', megahertz: 8, bootloader: BOOTLOADERS.atmegaBoot8MHz },
  mega: MEGA,
  'mega-spi': MEGA,
  leonardo: LEONARDO,
  feather: { ...LEONARDO, megahertz: 8 },
};
