import AsyncStorage from '@react-native-async-storage/async-storage';
import { Simulation } from '../demo/simulation';
import { systemClock as clock } from '../services/clock';
import { watchPresence } from '../services/platform/presence';
import type { KeyValueStore } from '../services/storage/archive';
import { BleTransport } from '../services/transport/ble/bleTransport';
import { WebAdapter } from '../services/transport/web/webAdapter';
import { createRuntime, type Runtime } from '../store/runtime';

export interface Started {
  runtime: Runtime;
  simulation?: Simulation;
}

/** A part of the page's storage, so that real boards and simulated ones never meet. */
function storageUnder(prefix: string): KeyValueStore {
  const outer = (key: string) => prefix + key;
  const inner = (key: string) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(inner),
    multiGet: async (keys) =>
      (await AsyncStorage.multiGet(keys.map(outer))).map(([key, text]) => [inner(key), text]),
    multiSet: (entries) => AsyncStorage.multiSet(entries.map(([key, text]) => [outer(key), text])),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(outer)),
  };
}

export function startOnBluetooth(): Started {
  const adapter = new WebAdapter(navigator.bluetooth);
  const transport = new BleTransport(adapter, clock);
  return {
    runtime: createRuntime({
      transport,
      chooser: adapter,
      clock,
      watchPresence,
      storage: storageUnder('bluetooth/'),
    }),
  };
}

export function startOnSimulator(): Started {
  const simulation = new Simulation();
  // For the browser's console, and for scripts that drive the demo.
  Object.assign(window, { simulation });
  return {
    simulation,
    runtime: createRuntime({ transport: simulation.transport, clock, watchPresence, storage: AsyncStorage }),
  };
}
