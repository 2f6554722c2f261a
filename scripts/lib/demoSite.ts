import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { expo, ROOT } from './shell';

const DEMO_DIR = path.join(ROOT, 'build', 'web');

export const buildDemo = (folder = DEMO_DIR) => expo(['export', '--platform', 'web', '--output-dir', folder]);

/** Serves on this computer alone. Port 0 takes any free one. */
export async function serveDemo(port = 0): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(DEMO_DIR, { etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
