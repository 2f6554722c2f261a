import { useSyncExternalStore } from 'react';
import { Obstacle, type ObstacleName } from './src/browser/Obstacle';
import { becomeOnlyTab } from './src/browser/onlyTab';
import { pressWithSpace } from './src/browser/spaceKey';
import { startOnBluetooth, startOnSimulator, type Started } from './src/browser/start';
import { Shell } from './src/components/Shell';
import { DemoFrame } from './src/demo/DemoFrame';
import './src/navigation/coveredScreens.css';
import { Listeners } from './src/services/listeners';

const changes = new Listeners<void>();
let page: Started | ObstacleName | null = null;

function show(next: Started | ObstacleName): void {
  page = next;
  changes.emit();
}

async function start(): Promise<Started | ObstacleName> {
  const isReal = new URLSearchParams(window.location.search).get('radio')?.toLowerCase() === 'bluetooth';
  if (isReal && !navigator.bluetooth) return window.isSecureContext ? 'noWebBluetooth' : 'insecure';
  await becomeOnlyTab(isReal ? 'bluetooth' : 'simulator', () => show('otherTab'));
  return isReal ? startOnBluetooth() : startOnSimulator();
}

document.addEventListener('keydown', pressWithSpace);
void start().then(show);

export default function App() {
  const shown = useSyncExternalStore(changes.add, () => page);
  if (shown === null) return null;
  if (typeof shown === 'string') return <Obstacle name={shown} />;
  const app = <Shell runtime={shown.runtime} />;
  return shown.simulation ? (
    <DemoFrame simulation={shown.simulation}>{app}</DemoFrame>
  ) : (
    <main style={FILL}>{app}</main>
  );
}

const FILL = { display: 'flex', flex: 1, minWidth: 0 };
