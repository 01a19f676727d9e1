export type Point = { x: number; y: number };
type Segment = { start: Point; end: Point };
export type Bounds = Point & { width: number; height: number };

/** Parses "x y". */
export function parsePoint(text: string): Point {
  const [x, y] = text.trim().split(/\s+/).map(Number);
  if (x === undefined || y === undefined || Number.isNaN(x + y)) {
    throw new Error(`Expected "x y", received text=${text}`);
  }
  return { x, y };
}

/** Parses "x y, x y; x y, x y; …". */
export function parseSegments(text: string): Segment[] {
  return text.split(';').map((segment) => {
    const [start = '', end = ''] = segment.split(',');
    return { start: parsePoint(start), end: parsePoint(end) };
  });
}

/** Returns the length, and the angle in degrees clockwise from the x axis. */
export function measureSegment({ start, end }: Segment): { length: number; angle: number } {
  const [x, y] = [end.x - start.x, end.y - start.y];
  return { length: Math.hypot(x, y), angle: (Math.atan2(y, x) * 180) / Math.PI };
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: x + Math.cos(radians) * distance, y: y + Math.sin(radians) * distance };
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Interpolates piecewise from the first segment (`fraction` 0) to the last (`fraction` 1). */
export function interpolateSegments(segments: Segment[], fraction: number): Segment {
  const position = fraction * (segments.length - 1);
  const from = segments[Math.floor(position)];
  const to = segments[Math.ceil(position)];
  if (!from || !to) throw new Error(`Expected a value from 0 to 1, received fraction=${fraction}`);
  return {
    start: interpolatePoint(from.start, to.start, position % 1),
    end: interpolatePoint(from.end, to.end, position % 1),
  };
}

/** Returns the feather length and angle at `point`, by inverse distance weighting of the `flow` vectors. */
export function sampleFlow(flow: Segment[], point: Point): { length: number; angle: number } {
  const sum = { x: 0, y: 0 };
  let totalWeight = 0;
  for (const { start, end } of flow) {
    const weight = 1 / (1 + (start.x - point.x) ** 2 + (start.y - point.y) ** 2) ** 2;
    sum.x += (end.x - start.x) * weight;
    sum.y += (end.y - start.y) * weight;
    totalWeight += weight;
  }
  return measureSegment({ start: { x: 0, y: 0 }, end: { x: sum.x / totalWeight, y: sum.y / totalWeight } });
}

export function formatPlacement({ x, y }: Point, angle: number): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angle.toFixed(1)})`;
}

/** Returns uniformly distributed points; `density` is the count per square unit. */
export function scatterPoints(bounds: Bounds, density: number, random: () => number): Point[] {
  return Array.from({ length: Math.ceil(bounds.width * bounds.height * density) }, () => ({
    x: bounds.x + random() * bounds.width,
    y: bounds.y + random() * bounds.height,
  }));
}
