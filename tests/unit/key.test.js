import { codeOf, keyIn } from '../../src/model/key';

describe('a key’s code', () => {
  const key = '6545AD8C7221C7A5F4B3';
  const code = 'CN2T-V33J-473T-BX5K-Z4TG';

  test('gives the key back however it is spaced, cased or keyed in', () => {
    expect(codeOf(key)).toBe(code);
    const typings = [
      code.toLowerCase(),
      ` ${code.replaceAll('-', ' ')}\n`,
      code.replaceAll('-', '–'),
      'ＣＮ２ＴV33J473TBX5KZ4TG',
    ];
    expect(typings.map(keyIn)).toEqual(typings.map(() => key));
  });

  test('catches every slip of one character, and every swap of two', () => {
    const plain = code.replaceAll('-', '');
    const slips = [...plain].flatMap((own, at) => [
      ...[...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ', ''].map(
        (other) => plain.slice(0, at) + other + plain.slice(at + 1),
      ),
      plain.slice(0, at) + plain.charAt(at + 1) + own + plain.slice(at + 2),
    ]);
    expect(slips.filter((typed) => typed !== plain && keyIn(typed) !== null)).toEqual([]);
  });
});
