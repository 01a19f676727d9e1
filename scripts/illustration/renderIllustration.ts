import { drawBird } from './drawBird';
import { readPlumage } from './drawingFiles';
import { CANVAS, drawScene } from './drawScene';
import type { Bounds } from './geometry';
import { rasterizeMarkup } from './raster';

/** Thumbnails crop to the central square of the canvas; this is that square less a margin of 12. */
const BIRD_BOUNDS: Bounds = { x: 112, y: 12, width: 376, height: 376 };
const PIXELS_PER_UNIT = 2;
/** A blur fades out at the edge of the rasterized area, so that edge is cropped away. */
const BLEED = 16;
const BLEED_BOUNDS: Bounds = {
  x: -BLEED,
  y: -BLEED,
  width: CANVAS.width + 2 * BLEED,
  height: CANVAS.height + 2 * BLEED,
};

/** Returns a 1200×800 PNG. The same drawing data always gives the same image. */
export async function renderIllustration(birdId: string): Promise<Buffer> {
  const plumage = readPlumage(birdId);
  const scene = drawScene(plumage, await drawBird(plumage, birdId), BIRD_BOUNDS);
  const offset = BLEED * PIXELS_PER_UNIT;
  return rasterizeMarkup(scene, BLEED_BOUNDS, PIXELS_PER_UNIT)
    .extract({
      left: offset,
      top: offset,
      width: CANVAS.width * PIXELS_PER_UNIT,
      height: CANVAS.height * PIXELS_PER_UNIT,
    })
    .removeAlpha()
    .png()
    .toBuffer();
}
