import { createSignal, SAMPLE_RATE_HZ, type Signal } from './signal';
import { validateClip } from './validateClip';

function buildClip({ durationSec = 10, silenceStartSec = 0, silenceEndSec = 0 }): Signal {
  const clip = createSignal(durationSec * SAMPLE_RATE_HZ, () => 1);
  return clip.fill(0.001, silenceStartSec * SAMPLE_RATE_HZ, silenceEndSec * SAMPLE_RATE_HZ);
}

describe('validateClip', () => {
  it('accepts a silence of 2.5 s', () => {
    expect(() => validateClip(buildClip({ silenceStartSec: 1, silenceEndSec: 3.5 }), 'clip')).not.toThrow();
  });

  it.each([
    ['a short clip', { durationSec: 7.5 }, 'clip has durationSec=7.50, expected 8 to 15'],
    ['a long clip', { durationSec: 15.5 }, 'clip has durationSec=15.50, expected 8 to 15'],
    ['a late onset', { silenceEndSec: 0.5 }, 'clip has onsetSec=0.50, expected at most 0.3'],
    ['a long inner silence', { silenceStartSec: 1, silenceEndSec: 4 }, 'clip has silenceSec=3.00'],
    ['a long trailing silence', { silenceStartSec: 6, silenceEndSec: 10 }, 'clip has silenceSec=4.00'],
  ])('rejects %s', (_, clipOptions, expectedMessage) => {
    expect(() => validateClip(buildClip(clipOptions), 'clip')).toThrow(expectedMessage);
  });
});
