import { findsAllChanged, moduleSighted, scanCleared, scanStatusChanged } from '../reducers/scan';
import type { Cancel } from '../services/clock';
import type { Presence } from '../services/connection/machine';
import { startScan } from '../services/scanner';
import { isRadioProblem } from '../services/transport/types';
import type { Environment, StoreAccess } from './environment';

/** Runs scans for the scan screen, and starts again by itself once an obstacle is gone. */
export class ScanControl {
  private isAway = false;
  private stopScan: Cancel = () => {};
  private stopListening: Cancel = () => {};

  constructor(
    private readonly environment: Environment,
    private readonly store: StoreAccess,
  ) {}

  start(ask: boolean): void {
    const { transport, clock } = this.environment;
    this.cancel();
    this.stopListening = transport.onState(({ type }) => {
      if (type === 'radioOn') this.recover();
      if (type !== 'radioOff') return;
      this.stopScan();
      this.store.dispatch(scanStatusChanged('bluetoothOff'));
    });
    this.stopScan = startScan(
      transport,
      clock,
      { ask, findsAll: this.store.getState().scan.findsAll },
      {
        onStatus: (status) => this.store.dispatch(scanStatusChanged(status)),
        onSighting: (sighting) => this.store.dispatch(moduleSighted(sighting)),
      },
    );
  }

  private recover(): void {
    const { status } = this.store.getState().scan;
    if (!this.isAway && status && isRadioProblem(status)) this.start(false);
  }

  stop(): void {
    this.cancel();
    if (this.store.getState().scan.status) this.store.dispatch(scanStatusChanged('stopped'));
  }

  setPresence(presence: Presence): void {
    this.isAway = presence === 'background';
    // The user may have been to the system's settings.
    if (!this.isAway) return this.recover();
    // No timer would end a scan in the background.
    this.environment.transport.endScans();
    if (this.store.getState().scan.status === 'scanning') this.stop();
  }

  setFindsAll(findsAll: boolean): void {
    this.store.dispatch(findsAllChanged(findsAll));
    // Narrowing needs no new scan, since the wider one's results include the serial modules.
    if (findsAll) this.start(false);
  }

  leave(): void {
    this.cancel();
    this.store.dispatch(scanCleared());
  }

  private cancel(): void {
    this.stopScan();
    this.stopListening();
  }
}
