import { SAMPLE_RATE_HZ, type Signal } from './signal';

const HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** Encodes samples from -1 to 1 as a mono 16-bit PCM WAV file. */
export function encodeWav(signal: Signal): Buffer {
  const dataBytes = signal.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - CHUNK_HEADER_BYTES, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  wav.writeUInt16LE(PCM_FORMAT_TAG, 20);
  wav.writeUInt16LE(CHANNEL_COUNT, 22);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  signal.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * FULL_SCALE), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}
