import { convolveSignal, filterSignal } from './filter';

describe('convolveSignal', () => {
  it('returns the linear convolution up to the length of the signal', () => {
    const output = convolveSignal(Float64Array.of(1, 2, 3, 4), Float64Array.of(1, 0, 10));

    expect([...output].map(Math.round)).toEqual([1, 2, 13, 24]);
  });
});

describe('filterSignal', () => {
  it('applies a flat gain without delay', () => {
    const output = filterSignal(Float64Array.of(10, -20, 40), () => 0.5);

    expect([...output].map(Math.round)).toEqual([5, -10, 20]);
  });
});
