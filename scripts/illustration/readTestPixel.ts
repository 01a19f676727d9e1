import { createPixelReader, rasterizeMarkup } from './raster';
import { serializeChildren } from './svgDocument';

const BOUNDS = { x: 0, y: 0, width: 200, height: 200 };

export async function readTestPixel(root: Element, x: number, y: number) {
  const readPixel = await createPixelReader(rasterizeMarkup(serializeChildren(root), BOUNDS, 1), BOUNDS);
  return readPixel({ x, y });
}
