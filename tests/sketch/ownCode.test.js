// The sketch beside its owner's code, with the app's link.
import { linkToSketch, settled } from '../support/link';
import { upload } from '../support/ownCode';
import { pulsesOn } from '../support/terminal';

// The reading of A5 picks what the code does.
const HABITS = {
  nothing: '',
  delay: 'delay(2000); noInterrupts(); delay(1); interrupts();',
  hang: 'for (;;) continue;',
  block: 'static long at; if (millis() - at >= 1000) { at = millis(); while (millis() - at < 30) continue; }',
  turnOn: 'for (int pin = 2; pin < 13; pin++) pins::turnOn(pin); delay(20);',
  slow: 'const long at = millis(); while (millis() - at < 300) continue;',
  digitalWrite: 'digitalWrite(13, HIGH);',
  turnOff: 'pins::turnOff(8);',
  wrongPins: `for (long pin : WRONG) { pins::turnOn(pin); pins::write(pin, 1); pins::turnOff(pin); }
    pins::write(13, 257); delay(20);`,
};
const CODE = {
  above: 'const long WRONG[] = {-243, -1, 0, 1, 5, 14, 255, 269, 65549};',
  setup: 'pinMode(5, OUTPUT); digitalWrite(5, HIGH); delay(100); pinMode(11, INPUT_PULLUP);',
  loop: `switch (analogRead(A5) / 100) {${Object.values(HABITS)
    .map((code, index) => `case ${index}: { ${code} } break;`)
    .join('\n')}}`,
};
const PINS = {
  D3: { mode: 'SERVO', failSafe: true },
  D4: { mode: 'OUTPUT', failSafe: true },
  D6: { mode: 'OUTPUT', behaviour: 'HOLD' },
  D7: { mode: 'OUTPUT', activeLow: true },
  D8: { mode: 'OUTPUT', behaviour: 'PULSE', pulseMs: 500 },
  D9: { mode: 'PWM', failSafe: true },
};

async function boardThatDoes(habit) {
  const link = linkToSketch({ build: 'pro8', pins: PINS, key: '0123456789ABCDEF0A1B' });
  const take = (next) => link.chip.apply('A5', 50 + 100 * Object.keys(HABITS).indexOf(next));
  await upload(link.chip, CODE);
  take(habit);
  link.chip.reset();
  return { ...(await settled(link)), take };
}

test('with delay(2000) in each loop, taps, pulses and counts work as ever', async () => {
  const link = await boardThatDoes('delay');
  const { app, chip } = link;
  await link.until(() => app.views.D2.tally);
  await link.run(520);
  link.tap('D13', 1);
  await link.run(64);
  expect(chip.drive('D13')).toBe('high');
  chip.apply('D2', 1);
  link.clock.wireAfter(2, () => chip.apply('D2', 0));
  await link.run(56);
  expect(app.views.D2.value).toBe(1);
  link.tap('D8', 1);
  await link.run(650);
  expect(Math.abs(pulsesOn('D8', link.changes)[0].width - 500_000)).toBeLessThan(2000);
  expect(app.views.D2.tally.count).toBe(1);
});

test('under a loop that never ends, a Pulse and the fail-safe pins stop, and the others hold', async () => {
  const link = await boardThatDoes('nothing');
  for (const [pinKey, value] of Object.entries({ D3: 90, D4: 1, D9: 128, D13: 1, D8: 1 }))
    link.tap(pinKey, value);
  await link.run(250);
  const stopped = ['D3', 'D4', 'D8', 'D9'];
  expect(stopped.filter((pinKey) => link.drivesOf(pinKey).includes('high'))).toEqual(stopped);
  link.take('hang');
  await link.run(950);
  expect(Math.abs(pulsesOn('D8', link.changes)[0].width - 500_000)).toBeLessThan(3000);
  link.changes.length = 0;
  await link.run(100);
  expect(link.changes).toEqual([]);
  expect([...stopped, 'D13'].map((pinKey) => link.chip.drive(pinKey))).toEqual([
    'released',
    'low',
    'low',
    'low',
    'high',
  ]);
});

test('a block of 30 ms each second leaves the link up, and counts say that they may have missed some', async () => {
  const link = await boardThatDoes('nothing');
  const { app, chip } = link;
  await link.until(() => app.views.D2.tally);
  link.take('block');
  link.tap('D4', 1);
  await link.run(2100);
  chip.apply('D2', 1);
  await link.until(() => app.views.D2.tally.count === 1);
  expect([link.drivesOf('D4').at(-1), app.views.D4.status, app.views.D2.tally.isLowerBound]).toEqual([
    'high',
    'confirmed',
    true,
  ]);
});

test('a block of 300 ms in every loop delays an off by little more than that', async () => {
  const link = await boardThatDoes('digitalWrite');
  await link.until(() => link.app.views.D13.value === 1, 8000);
  link.take('slow');
  await link.run(2000);
  link.tap('D13', 0);
  await link.until(() => link.chip.drive('D13') === 'low', 450);
});

test('pins that own set-up code has taken are left alone, also if the app had them before', async () => {
  const link = await settled(linkToSketch({ build: 'pro8', pins: { ...PINS, D5: { mode: 'OUTPUT' } } }));
  const { app, chip } = link;
  await link.run(500);
  await upload(chip, CODE);
  chip.reset();
  await link.run(20);
  expect(chip.drive('D7')).toBe('high');
  await link.run(120);
  link.changes.length = 0;
  await link.until(() => app.resets.length === 1);
  await link.until(() => app.views.D13.status === 'confirmed');
  app.allOff();
  await link.run(200);
  expect(app.profile.abilities.ownCodePins).toEqual(['D5', 'D11']);
  expect([link.changes, app.errors, chip.drive('D5'), chip.drive('D11')]).toEqual([
    [],
    [],
    'high',
    'pulledUp',
  ]);
});

test('turnOn follows Active low, and spares a Hold, a Pulse and a fail-safe pin with no link', async () => {
  const link = await boardThatDoes('wrongPins');
  const drives = () => ['D4', 'D6', 'D7', 'D8', 'D9'].map((pinKey) => link.chip.drive(pinKey));
  expect([link.drivesOf('D13'), link.chip.drive('D5')]).toEqual([['low'], 'high']);
  link.take('turnOn');
  await link.run(50);
  expect(drives()).toEqual(['high', 'low', 'low', 'low', 'high']);
  link.app.disconnect();
  await link.run(200);
  expect(drives()).toEqual(['low', 'low', 'low', 'low', 'low']);
});

test('a Pulse that own code has ended is not given again by the retry of its tap', async () => {
  const link = await boardThatDoes('turnOff');
  link.block('toPhone');
  link.tap('D8', 1);
  await link.run(120);
  link.block(null);
  await link.run(800);
  expect(pulsesOn('D8', link.changes)).toHaveLength(1);
});

test('an SPI radio keeps off the bus while a library waits in mid-transfer', async () => {
  const link = linkToSketch({ build: 'feather' });
  await upload(link.chip, {
    setup: 'for (int pin = 5; pin <= 6; pin++) { digitalWrite(pin, HIGH); pinMode(pin, OUTPUT); }',
    loop: 'digitalWrite(6, LOW); digitalWrite(5, LOW); delay(10); digitalWrite(5, HIGH); delay(40);',
  });
  link.chip.reset();
  const clashes = [];
  link.chip.changes.add(({ pinKey, drive, at }) => {
    if (pinKey === 'D8' && drive === 'low' && link.chip.drive('D5') === 'low') clashes.push(at);
  });
  await link.until(() => link.app.phase.name === 'connected');
  expect([clashes, link.app.profile.abilities.ownCodePins]).toEqual([[], ['D5', 'D6']]);
});
