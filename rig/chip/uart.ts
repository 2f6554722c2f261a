import { AVRUSART, type CPU, type usart0Config } from 'avr8js';

const RECEIVE_COMPLETE = 0x80;
const DATA_REGISTER_EMPTY = 0x20;
// Two in the buffer and one in the shift register, which the next byte overwrites.
const FIFO_BYTES = 3;

/** The chip's UART, with the receive buffer that avr8js lacks. */
export class Uart extends AVRUSART {
  private readonly unread: number[] = [];
  private readonly flagUnread: () => void;

  constructor(cpu: CPU, config: typeof usart0Config, hertz: number) {
    super(cpu, config, hertz);
    const { UCSRA, UCSRB, UDR, rxCompleteInterrupt } = config;
    const interrupt = {
      address: rxCompleteInterrupt,
      flagRegister: UCSRA,
      flagMask: RECEIVE_COMPLETE,
      enableRegister: UCSRB,
      enableMask: RECEIVE_COMPLETE,
      constant: true,
    };
    this.flagUnread = () =>
      this.unread.length > 0 ? cpu.setInterruptFlag(interrupt) : cpu.clearInterrupt(interrupt);
    cpu.readHooks[UDR] = () => {
      const byte = this.unread.shift() ?? 0;
      this.flagUnread();
      return byte;
    };
    // avr8js clears read-only flags on a write to these. That loses bytes in full duplex, and
    // mutes a sketch that takes the UART over from a bootloader.
    for (const register of [UCSRA, UCSRB]) {
      const original = cpu.writeHooks[register];
      cpu.writeHooks[register] = (...args) => {
        const wasEmpty = (cpu.data[UCSRA] ?? 0) & DATA_REGISTER_EMPTY;
        const handled = original?.(...args);
        cpu.data[UCSRA] = (cpu.data[UCSRA] ?? 0) | wasEmpty;
        this.flagUnread();
        return handled;
      };
    }
  }

  receive(byte: number): void {
    this.unread[Math.min(this.unread.length, FIFO_BYTES - 1)] = byte;
    this.flagUnread();
  }
}
