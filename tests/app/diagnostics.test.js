import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { version } from '../../package.json';
import { onDashboard, sees } from '../support/app';

async function copied(app) {
  await app.press('Copy');
  return setStringAsync.mock.lastCall[0];
}

test('Diagnostics counts what went wrong, keeps a tap behind any number of polls, and copies it all', async () => {
  const { app, board, chip } = await onDashboard({ build: 'pro8', settings: { pollMs: 100 } });
  let damaged = 0;
  board.module.tamper = (packet) => [packet.replace(/\nK\n/, (reply) => (damaged++ ? reply : '\nJ\n'))];
  await app.press('D13', 'switch');
  await app.settle();
  chip.reset();
  await app.run(9000);
  await app.press('Diagnostics');
  expect(screen.getByTestId('traffic')).toHaveTextContent(/> \w{5} W,D13,1/);
  const report = await copied(app);
  expect(report).toContain(`App: ${version}`);
  expect(report).toMatch(
    /Sketch: Checks.*3\.3 V\nRound trip: \d\d ms\nRetries: 0\nLost commands: [1-9]\nFailed checks: [12]\nResets: 1/,
  );
  expect(report).toMatch(/< \w{5} J \(bad check\)/);
  expect(report).not.toMatch(/R,A0|Desk lamp|A8:10/);
  // Every line of the handshake is shown, a heartbeat too.
  expect(report.slice(report.indexOf('M,D2'))).not.toMatch(/> \w{5} B$/m);

  await app.press('Show polls and heartbeats', 'switch');
  const all = await copied(app);
  expect([all.match(/ > /g).length, all.match(/ < /g).length, /R,A0/.test(all)]).toEqual([200, 200, true]);
});

test('"Sketch not detected" tells nothing from garbage, and Diagnostics shows the stray bytes', async () => {
  const { app, board, chip } = await onDashboard({ module: { baud: 115_200 }, connects: false });
  await app.see('State: Handshaking');
  await app.run(100);
  board.module.notify('OK+CONN');
  await app.see('Sketch not detected');
  expect([sees(/Nothing came.*TX and RX/), sees(/baud rate/)]).toEqual([true, false]);
  chip.reset();
  await app.see(/Only garbage.*baud rate/);
  await app.press('See traffic');
  expect(screen.getByTestId('traffic')).toHaveTextContent(/< OK\+CONN(\\x00)+.*> H/s);
});

test('a damaged check line counts as a failed check', async () => {
  const { app, board } = await onDashboard();
  board.module.notify('\xff\xfe');
  await app.run(500);
  await app.press('Diagnostics');
  expect(await copied(app)).toContain('Failed checks: 1');
});

test('another sketch’s text is not taken for a wrong baud rate', async () => {
  const { app, board, chip } = await onDashboard({ connects: false });
  chip.powerOff();
  await app.see('State: Handshaking');
  await app.run(100);
  board.module.notify('Temp: 21.5\r\n');
  await app.see(/Another sketch is running/);
});

test('an Uno that is saved as a Mega is told truly in Diagnostics, the list and the scan', async () => {
  const { app } = await onDashboard({ build: 'fake', boardType: 'MEGA', connects: false });
  await app.see('This board says it is an Uno');
  await app.press('Diagnostics');
  expect(await copied(app)).toMatch(/State: Error\. This board says it is an Uno\nSketch: Checks/);
  await app.press('Back');
  await app.press('Back');
  expect(sees('Module connected: This board says it is an Uno')).toBe(true);
  await app.press('Add board');
  await app.see('No other module found', 11_000);
  expect([sees(/Desk lamp is saved and connected/), sees('Board not in range')]).toEqual([true, false]);
});

test('Diagnostics counts the retries of a board that is out of range', async () => {
  const { app } = await onDashboard({ connects: false, prepare: (_, board) => board.powerOff() });
  await app.see('Retry 3 of 5', 60_000);
  await app.press('Diagnostics');
  expect(await copied(app)).toMatch(/State: Connecting\. Board not in range\. Retry 3 of 5\n.*Retries: 3\n/s);
});
