import { sessionBus } from '@jellybrick/dbus-next';
import type { Cancel } from '../../src/services/clock';
import type { RadioModule } from '../radio/radioModule';
import type { Rig } from '../rig';
import { Device } from './device';
import { flag, ObjectTree, text, texts } from './objectTree';
import { startPrivateBus } from './privateBus';
import { runInRealTime } from './realTime';

const ADAPTER = '/org/bluez/hci0';
const SCAN_MS = 200;

const accept = () => {};

function addAdapter(tree: ObjectTree, { clock, phone }: Rig): void {
  const devices = new Map<RadioModule, Device>();
  let cancelScan: Cancel = () => {};
  const scan = () => {
    for (const module of phone.modules) {
      if (!devices.has(module)) devices.set(module, new Device(module, tree, clock, ADAPTER));
      devices.get(module)?.advertise();
    }
    cancelScan = clock.radioAfter(SCAN_MS, scan);
  };
  const discover = (isOn: boolean) => {
    cancelScan();
    tree.change(ADAPTER, { Discovering: flag(isOn) });
    if (isOn) cancelScan = clock.radioAfter(SCAN_MS, scan);
  };
  tree.add(
    ADAPTER,
    'org.bluez.Adapter1',
    { Address: text('02:00:00:00:00:01'), UUIDs: texts([]), Powered: flag(true), Discovering: flag(false) },
    {
      SetDiscoveryFilter: accept,
      StartDiscovery: () => discover(true),
      StopDiscovery: () => discover(false),
    },
  );
}

/**
 * Stands in for BlueZ in front of the rig's modules, and runs the rig in real time.
 * A browser finds it when DBUS_SYSTEM_BUS_ADDRESS holds `address`.
 */
export async function startBluez(rig: Rig): Promise<{ address: string; stop(): Promise<void> }> {
  const daemon = await startPrivateBus();
  const bus = sessionBus({ busAddress: daemon.address });
  const tree = new ObjectTree(bus);
  // Chromium registers its pairing agent at start-up.
  tree.add(
    '/org/bluez',
    'org.bluez.AgentManager1',
    {},
    { RegisterAgent: accept, RequestDefaultAgent: accept },
  );
  addAdapter(tree, rig);
  await bus.requestName('org.bluez');
  const stopClock = runInRealTime(rig.clock);
  return {
    address: daemon.address,
    async stop() {
      await stopClock();
      tree.close();
      await daemon.stop();
    },
  };
}
