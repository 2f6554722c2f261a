import AsyncStorage from '@react-native-async-storage/async-storage';
import { Shell } from './src/components/Shell';
import { DemoFrame } from './src/demo/DemoFrame';
import { Simulation } from './src/demo/simulation';
import { systemClock } from './src/services/clock';
import { createRuntime } from './src/store/runtime';

const simulation = new Simulation();
const runtime = createRuntime({ transport: simulation.transport, clock: systemClock, storage: AsyncStorage });

// For the browser's console, and for scripts that drive the demo.
Object.assign(window, { simulation });

export default function App() {
  return (
    <DemoFrame simulation={simulation}>
      <Shell runtime={runtime} />
    </DemoFrame>
  );
}
