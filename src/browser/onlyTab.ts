/**
 * Resolves once no other tab holds the name, and holds it until this one closes. Each tab saves
 * whole records from what it read at its start, so two at once would undo each other's changes.
 */
export function becomeOnlyTab(name: string, onWaiting: () => void): Promise<void> {
  return new Promise((resolve) => {
    const hold = () => new Promise(() => resolve());
    // An address that is not secure has no locks, and no Bluetooth either.
    if (!window.isSecureContext) return resolve();
    void navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWaiting();
      return navigator.locks.request(name, hold);
    });
  });
}
