import sharp, { type Sharp } from 'sharp';
import { readSvg } from './drawingFiles';
import type { Bounds, Point } from './geometry';
import { serializeChildren } from './svgDocument';

type Rgba = { red: number; green: number; blue: number; alpha: number };
type Silhouette = { bounds: Bounds; containsPoint: (point: Point) => boolean };

/** Every coordinate of a body template or a part lies within these bounds. */
const DRAWING_BOUNDS: Bounds = { x: -300, y: -200, width: 900, height: 800 };
const CHANNEL_COUNT = 4;
const ALPHA_THRESHOLD = 127;
const SHARED_DEFINITIONS = serializeChildren(readSvg('definitions'));

/** Rasterizes the part of `markup` within `bounds`, at `scale` pixels per unit. */
export function rasterizeMarkup(markup: string, { x, y, width, height }: Bounds, scale: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}"
    width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${SHARED_DEFINITIONS}${markup}</svg>`;
  return sharp(Buffer.from(svg));
}

export async function createPixelReader(image: Sharp, bounds: Bounds): Promise<(point: Point) => Rgba> {
  const pixels = await image.raw().toBuffer();
  return ({ x, y }) => {
    const offset = (Math.floor(y - bounds.y) * bounds.width + Math.floor(x - bounds.x)) * CHANNEL_COUNT;
    return {
      red: pixels[offset] ?? 0,
      green: pixels[offset + 1] ?? 0,
      blue: pixels[offset + 2] ?? 0,
      alpha: pixels[offset + 3] ?? 0,
    };
  };
}

export async function measureSilhouette(markup: string): Promise<Silhouette> {
  const readPixel = await createPixelReader(rasterizeMarkup(markup, DRAWING_BOUNDS, 1), DRAWING_BOUNDS);
  const containsPoint = (point: Point) => readPixel(point).alpha > ALPHA_THRESHOLD;
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let y = DRAWING_BOUNDS.y; y < DRAWING_BOUNDS.y + DRAWING_BOUNDS.height; y++) {
    for (let x = DRAWING_BOUNDS.x; x < DRAWING_BOUNDS.x + DRAWING_BOUNDS.width; x++) {
      if (!containsPoint({ x, y })) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
  }
  if (left === Infinity) throw new Error(`No opaque pixel in markup=${markup.slice(0, 200)}`);
  return { bounds: { x: left, y: top, width: right - left, height: bottom - top }, containsPoint };
}

export function measurePath(pathData: string): Promise<Silhouette> {
  return measureSilhouette(`<path d="${pathData}" fill="#000"/>`);
}
