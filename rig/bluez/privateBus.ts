import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dbusDaemonPath } from '../../scripts/lib/tools';

const config = (address: string) => `<busconfig>
  <listen>${address}</listen>
  <auth>EXTERNAL</auth>
  <policy context="default">
    <allow own="*"/>
    <allow send_destination="*"/>
    <allow receive_sender="*"/>
  </policy>
</busconfig>`;

/** A D-Bus of its own in a scratch folder, so that the computer's real Bluetooth is never touched. */
export async function startPrivateBus(): Promise<{ address: string; stop(): Promise<void> }> {
  const program = dbusDaemonPath();
  const folder = await mkdtemp(path.join(tmpdir(), 'pin-control-bus-'));
  const address = `unix:path=${path.join(folder, 'socket')}`;
  const configFile = path.join(folder, 'bus.conf');
  await writeFile(configFile, config(address));

  const daemon = spawn(program, ['--nofork', '--print-address', '--config-file', configFile]);
  let complaints = '';
  daemon.stderr.on('data', (chunk) => (complaints += chunk));
  const closed = once(daemon, 'close').finally(() => rm(folder, { recursive: true }));
  // It prints its address once it listens.
  await Promise.race([
    once(daemon.stdout, 'data'),
    closed.then(() => Promise.reject(new Error(`dbus-daemon did not start:\n${complaints}`))),
  ]);
  return {
    address,
    async stop() {
      daemon.kill();
      await closed;
    },
  };
}
