import { encodeWav } from './encodeWav';

describe('encodeWav', () => {
  it('writes the header of mono 16-bit PCM at 44,100 Hz', () => {
    expect(encodeWav(Float64Array.of(0, 0)).toString('hex', 0, 44)).toBe(
      '524946462800000057415645666d7420100000000100010044ac000088580100020010006461746104000000',
    );
  });

  it('writes samples as little-endian signed integers', () => {
    expect(encodeWav(Float64Array.of(0, 1, -1)).toString('hex', 44)).toBe('0000ff7f0180');
  });
});
