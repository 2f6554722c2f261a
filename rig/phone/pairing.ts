import type { Phone } from './phone';

export interface PinEntry {
  /** How long the user looks at the system's dialog. */
  afterMs: number;
  cancels?: boolean;
}

/** The system's dialog for a module that demands a PIN. Tells whether it paired, unless the link ends first. */
export function showPairingDialog(phone: Phone, onAnswer: (isPaired: boolean) => void): () => void {
  const { afterMs, cancels = false } = phone.pinEntry;
  let isOpen = true;
  const close = () => {
    cancelTyping();
    if (isOpen) phone.clock.radioAfter(50, () => phone.moveTo('active'));
    isOpen = false;
  };
  phone.pairingDialogs++;
  // Android reports any pause as the background.
  phone.clock.radioAfter(50, () => phone.moveTo(phone.os === 'android' ? 'background' : 'inactive'));
  const cancelTyping = phone.clock.radioAfter(afterMs, () => {
    close();
    onAnswer(!cancels);
  });
  return close;
}
