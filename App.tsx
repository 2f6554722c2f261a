import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { Shell } from './src/components/Shell';
import { systemClock as clock } from './src/services/clock';
import { createPermissionCheck } from './src/services/platform/permissions';
import { watchPresence } from './src/services/platform/presence';
import { BleTransport } from './src/services/transport/ble/bleTransport';
import { PlxAdapter } from './src/services/transport/plx/plxAdapter';
import { createRuntime } from './src/store/runtime';

const transport = new BleTransport(new PlxAdapter(Platform.OS, createPermissionCheck(), clock), clock);
const runtime = createRuntime({ transport, clock, watchPresence, storage: AsyncStorage });

export default function App() {
  return <Shell runtime={runtime} />;
}
