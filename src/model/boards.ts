import { BOARD_TYPES, type BoardType } from './types';

interface BoardSpec {
  title: string;
  /** Boards with the same chip can run each other's profiles. */
  chip: string;
  lastDigital: number;
  analogCount: number;
  pwm: number[];
}

export interface CataloguePin {
  pinKey: string;
  kind: 'DIGITAL' | 'ANALOG';
  pwmCapable: boolean;
}

// D0 and D1 carry the serial port.
const FIRST_DIGITAL = 2;

const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

const ATMEGA328 = { chip: 'ATmega328P', lastDigital: 13, analogCount: 6, pwm: [3, 5, 6, 9, 10, 11] };

export const BOARDS: Record<BoardType, BoardSpec> = {
  UNO: { ...ATMEGA328, title: 'Uno' },
  MEGA: {
    title: 'Mega',
    chip: 'ATmega2560',
    lastDigital: 53,
    analogCount: 16,
    pwm: [...range(2, 13), 44, 45, 46],
  },
  LEONARDO: { ...ATMEGA328, title: 'Leonardo', chip: 'ATmega32U4', pwm: [...ATMEGA328.pwm, 13] },
  NANO: { ...ATMEGA328, title: 'Nano', analogCount: 8 },
  PRO: { ...ATMEGA328, title: 'Pro' },
};

export function catalogueOf(boardType: BoardType): CataloguePin[] {
  const { lastDigital, analogCount, pwm } = BOARDS[boardType];
  return [
    ...range(FIRST_DIGITAL, lastDigital).map((n): CataloguePin => ({
      pinKey: `D${n}`,
      kind: 'DIGITAL',
      pwmCapable: pwm.includes(n),
    })),
    ...range(0, analogCount - 1).map((n): CataloguePin => ({
      pinKey: `A${n}`,
      kind: 'ANALOG',
      pwmCapable: false,
    })),
  ];
}

export const boardTypeNamed = (name: string) => BOARD_TYPES.find((type) => type === name.toUpperCase());

export function isSameChip(boardType: BoardType, reportedName: string): boolean {
  const reported = boardTypeNamed(reportedName);
  return reported !== undefined && BOARDS[reported].chip === BOARDS[boardType].chip;
}

/** "My Uno", numbered if that is taken. */
export function suggestedName(boardType: BoardType, taken: string[]): string {
  const plain = `My ${BOARDS[boardType].title}`;
  let name = plain;
  for (let number = 2; taken.includes(name); number++) name = `${plain} ${number}`;
  return name;
}
