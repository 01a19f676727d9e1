import { interpolateContour } from './contour';

describe('interpolateContour', () => {
  it('returns a number as a constant', () => {
    expect(interpolateContour(440)(0.7)).toBe(440);
  });

  it('spaces the values of an array evenly', () => {
    expect([0, 0.5, 1].map(interpolateContour([10, 40, 20]))).toEqual([10, 40, 20]);
  });

  it('reads the keys of an object as percentages', () => {
    expect(interpolateContour({ 0: 10, 25: 40, 100: 20 })(0.25)).toBe(40);
  });

  it('is linear between two points', () => {
    expect(interpolateContour([100, 200])(0.25)).toBeCloseTo(125);
  });

  it('does not overshoot a plateau after a steep rise', () => {
    expect(interpolateContour([0, 100, 100])(0.6)).toBe(100);
  });

  it('is constant beyond the outer points', () => {
    expect([0, 1].map(interpolateContour({ 20: 5, 80: 9 }))).toEqual([5, 9]);
  });
});
