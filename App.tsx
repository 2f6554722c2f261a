import AsyncStorage from '@react-native-async-storage/async-storage';
import { Shell } from './src/components/Shell';
import { systemClock } from './src/services/clock';
import { createPermissionCheck } from './src/services/platform/permissions';
import { BleTransport } from './src/services/transport/ble/bleTransport';
import { PlxAdapter } from './src/services/transport/plx/plxAdapter';
import { createRuntime } from './src/store/runtime';

const transport = new BleTransport(new PlxAdapter(createPermissionCheck()), systemClock);
const runtime = createRuntime({ transport, clock: systemClock, storage: AsyncStorage });

export default function App() {
  return <Shell runtime={runtime} />;
}
