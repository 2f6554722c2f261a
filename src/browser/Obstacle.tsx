import type { CSSProperties } from 'react';
import { Colors } from '../constants/Colors';

const OBSTACLES = {
  otherTab: {
    title: 'Open in another tab',
    advice:
      'Carry on there, or close it and this tab takes over. Two at once would overwrite each other’s boards.',
  },
  insecure: {
    title: 'This address cannot use Bluetooth',
    advice: 'Browsers allow it only on localhost and over https. Open the page that way, in Chrome or Edge.',
  },
  noWebBluetooth: {
    title: 'This browser has no Web Bluetooth',
    advice:
      'Use Chrome or Edge, on a computer or on Android. On an iPhone or iPad, use the phone app. On Linux, start the browser with:',
  },
};

export type ObstacleName = keyof typeof OBSTACLES;

/** Stands in for the whole app where it cannot start. */
export function Obstacle({ name }: { name: ObstacleName }) {
  const { title, advice } = OBSTACLES[name];
  return (
    <main style={styles.page}>
      <header style={styles.header}>Arduino Pin Control</header>
      <div role="alert" style={styles.message}>
        <h1 style={styles.title}>{title}</h1>
        <p>{advice}</p>
        {name === 'noWebBluetooth' && <pre>--enable-features=WebBluetooth</pre>}
        {name !== 'otherTab' && (
          <a href="?" style={styles.link}>
            Use the simulated board
          </a>
        )}
      </div>
    </main>
  );
}

const styles = {
  page: { flex: 1, overflowY: 'auto', font: '16px/1.4 system-ui', color: Colors.text, textAlign: 'center' },
  header: { padding: 20, background: Colors.header, color: Colors.onHeader, fontWeight: 700, fontSize: 18 },
  message: { maxWidth: 420, margin: '0 auto', padding: 24 },
  title: { fontSize: 19 },
  link: { display: 'inline-block', padding: 12, color: Colors.action, fontWeight: 600 },
} satisfies Record<string, CSSProperties>;
