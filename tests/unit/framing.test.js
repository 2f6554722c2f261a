import * as fc from 'fast-check';
import { checkLineFor } from '../../src/services/protocol/checks';
import { LineSplitter } from '../../src/services/transport/lineSplitter';
import { WriteQueue } from '../../src/services/transport/writeQueue';

const SEEDED = { seed: 1, numRuns: 200 };
const lines = fc.array(fc.stringMatching(/^[A-Z0-9,]{1,45}$/), { maxLength: 12 });

test('the check is CRC-16/CCITT-FALSE, whose standard check value is 29B1', () => {
  expect(checkLineFor('1', '23456789')).toBe('129B1');
});

test('lines come out the same however the packets cut them', () => {
  fc.assert(
    fc.property(lines, fc.integer({ min: 1, max: 20 }), (sent, size) => {
      const splitter = new LineSplitter();
      const packets =
        sent
          .map((line) => `${line}\r\n`)
          .join('')
          .match(new RegExp(`.{1,${size}}`, 'gs')) ?? [];
      expect(packets.flatMap((packet) => splitter.split(packet))).toEqual(sent);
    }),
    SEEDED,
  );
});

test('field case 3: bytes with no line end take no memory, and their tail is not taken for a line', () => {
  const splitter = new LineSplitter();
  for (let count = 0; count < 50_000; count++) splitter.split('\xff\x00\xf8\x80');
  expect(JSON.stringify(splitter).length).toBeLessThan(400);
  splitter.split('x'.repeat(200));
  expect(splitter.split('D,D2,1\nD,D3,1\n')).toEqual(['D,D3,1']);
});

test('slow writes go one at a time, in order, in packets of 20 bytes at most', async () => {
  await fc.assert(
    fc.asyncProperty(lines, async (sent) => {
      const packets = [];
      const finishes = [];
      const queue = new WriteQueue(
        (packet) => new Promise((finish) => packets.push(packet) && finishes.push(finish)),
        jest.fn(),
        jest.fn(),
      );
      sent.forEach((line) => queue.add([line]));
      while (finishes.length > 0) {
        expect(finishes).toHaveLength(1);
        await finishes.pop()();
      }
      expect(packets.join('')).toBe(sent.map((line) => `${line}\n`).join(''));
      expect(packets.filter((packet) => packet.length > 20)).toEqual([]);
    }),
    SEEDED,
  );
});
