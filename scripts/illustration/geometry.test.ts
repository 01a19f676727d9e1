import { interpolateSegments, parseSegments, sampleFlow } from './geometry';

it('parses segments that semicolons separate', () => {
  expect(parseSegments('0 1, 2 3; -4 5, 6 7.5')).toEqual([
    { start: { x: 0, y: 1 }, end: { x: 2, y: 3 } },
    { start: { x: -4, y: 5 }, end: { x: 6, y: 7.5 } },
  ]);
});

it('rejects a point with one coordinate', () => {
  expect(() => parseSegments('0 1,2')).toThrow('Expected "x y", received text=2');
});

it('interpolates between the two neighbouring segments', () => {
  const segments = parseSegments('0 0, 10 0; 0 10, 20 10; 0 20, 60 20');

  expect(interpolateSegments(segments, 0.75)).toEqual({ start: { x: 0, y: 15 }, end: { x: 40, y: 15 } });
});

it('averages two flow vectors at equal distance', () => {
  const flow = parseSegments('0 0, 10 0; 100 0, 100 10');

  expect(sampleFlow(flow, { x: 50, y: 0 }).angle).toBeCloseTo(45);
});
