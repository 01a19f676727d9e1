import { applyReverb } from './reverb';
import { calculateRms, createSignal } from './signal';

const impulse = createSignal(22_050, (_, index) => (index === 0 ? 1 : 0));

describe('applyReverb', () => {
  it('keeps the direct sound at its level', () => {
    expect(applyReverb(impulse)[0]).toBeCloseTo(1);
  });

  it('adds a tail that decays', () => {
    const response = applyReverb(impulse);

    expect(calculateRms(response.subarray(5000, 10_000))).toBeGreaterThan(
      calculateRms(response.subarray(15_000)),
    );
  });
});
