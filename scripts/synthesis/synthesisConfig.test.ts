import { layerSchema } from './synthesisConfig';

describe('layerSchema', () => {
  it('rejects an unknown field', () => {
    expect(() => layerSchema.parse({ durationMs: 100, pitch: 3000 })).toThrow('Unrecognized key');
  });

  it('rejects a contour key above 100', () => {
    expect(() => layerSchema.parse({ durationMs: 100, pitchHz: { 0: 3000, 120: 4000 } })).toThrow(
      'Expected an integer from 0 to 100 as key',
    );
  });
});
