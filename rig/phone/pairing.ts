import type { Phone } from './phone';

export interface PinEntry {
  /** How long the user looks at the system's dialog. */
  afterMs: number;
  cancels?: boolean;
  /** Android may ask in a notification, which leaves the app active. */
  isNotification?: boolean;
  /** The module asks as the link opens, not at the first write, and discovery waits for the answer. */
  holdsUpDiscovery?: boolean;
}

/** The system's dialog for a module that demands a PIN. Tells whether it paired, unless the link ends first. */
export function showPairingDialog(phone: Phone, onAnswer: (isPaired: boolean) => void): () => void {
  const { afterMs, cancels = false, isNotification } = phone.pinEntry;
  let coversApp = !isNotification;
  const close = () => {
    cancelTyping();
    if (coversApp) phone.clock.radioAfter(50, () => phone.moveTo('active'));
    coversApp = false;
  };
  phone.pairingDialogs++;
  // Android reports any pause as the background.
  if (coversApp)
    phone.clock.radioAfter(50, () => phone.moveTo(phone.os === 'android' ? 'background' : 'inactive'));
  const cancelTyping = phone.clock.radioAfter(afterMs, () => {
    close();
    onAnswer(!cancels);
  });
  return close;
}
