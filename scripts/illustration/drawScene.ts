import type { BirdDrawing } from './drawBird';
import { readSvg } from './drawingFiles';
import type { Bounds, Point } from './geometry';
import { applyColors, includeParts } from './parts';
import type { Plumage } from './plumageSchema';
import { getByClassName, replaceChildren, serializeChildren } from './svgDocument';

export const CANVAS: Bounds = { x: 0, y: 0, width: 600, height: 400 };

/** Returns the scale and offset that centre `source` in `target` at the largest size that fits. */
export function fitBounds(source: Bounds, target: Bounds): Point & { scale: number } {
  const scale = Math.min(target.width / source.width, target.height / source.height);
  return {
    scale,
    x: target.x + target.width / 2 - (source.x + source.width / 2) * scale,
    y: target.y + target.height / 2 - (source.y + source.height / 2) * scale,
  };
}

/**
 * Fits the bird into `birdBounds` on its background. The background's `stage` group holds the perch and an
 * empty `bird` group; its origin moves to the bird's anchor, so the perch always meets the feet.
 */
export function drawScene(plumage: Plumage, bird: BirdDrawing, birdBounds: Bounds): string {
  const root = readSvg(`backgrounds/${plumage.background}`);
  includeParts(root);
  applyColors(root, plumage.backgroundColors);
  const { x, y, scale } = fitBounds(bird.bounds, birdBounds);
  for (const stage of getByClassName(root, 'stage')) {
    stage.setAttribute('transform', `translate(${x + bird.anchor.x * scale} ${y + bird.anchor.y * scale})`);
  }
  for (const slot of getByClassName(root, 'bird')) {
    slot.setAttribute('transform', `scale(${scale}) translate(${-bird.anchor.x} ${-bird.anchor.y})`);
    replaceChildren(slot, bird.markup);
  }
  const markup = serializeChildren(root);
  return plumage.facing === 'left'
    ? `<g transform="translate(${CANVAS.width}) scale(-1 1)">${markup}</g>`
    : markup;
}
