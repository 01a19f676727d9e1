/** Values by integer position. JavaScript enumerates integer keys in ascending order. */
export type Points = Record<string, number>;

/** A value over time: a constant, evenly spaced values, or values by percentage of the duration. */
export type Contour = number | number[] | Points;

type Curve = (position: number) => number;
type Point = { x: number; y: number };

/** The harmonic mean of the adjacent slopes keeps a cubic segment from overshooting its end points. */
function calculateTangent(previous: Point | undefined, point: Point, next: Point | undefined): number {
  const [firstSlope = 0, secondSlope = firstSlope] = [previous, next]
    .filter((neighbor) => neighbor !== undefined)
    .map((neighbor) => (neighbor.y - point.y) / (neighbor.x - point.x));
  return firstSlope * secondSlope > 0 ? (2 * firstSlope * secondSlope) / (firstSlope + secondSlope) : 0;
}

/** Monotone cubic Hermite interpolation, constant beyond the outer points. */
function createSpline(points: Point[]): Curve {
  const knots = points.map((point, index) => ({
    ...point,
    tangent: calculateTangent(points[index - 1], point, points[index + 1]),
  }));
  return (position) => {
    const start = knots.findLast((knot) => knot.x <= position);
    const end = knots.find((knot) => knot.x > position);
    if (!start || !end) return (start ?? end)?.y ?? 0;
    const width = end.x - start.x;
    const t = (position - start.x) / width;
    const tangentTerm = width * t * (1 - t) * (start.tangent * (1 - t) - end.tangent * t);
    return start.y + (end.y - start.y) * t * t * (3 - 2 * t) + tangentTerm;
  };
}

/** Returns a smooth curve through `points`, whose keys are the positions. */
export function interpolatePoints(points: Points): Curve {
  return createSpline(Object.entries(points).map(([key, y]) => ({ x: Number(key), y })));
}

/** Returns `contour` as a smooth curve over a progress from 0 to 1. */
export function interpolateContour(contour: Contour): Curve {
  if (typeof contour === 'number') return () => contour;
  if (Array.isArray(contour)) {
    return createSpline(contour.map((y, index) => ({ x: index / (contour.length - 1), y })));
  }
  const getValueAtPercentage = interpolatePoints(contour);
  return (progress) => getValueAtPercentage(progress * 100);
}
