import { clampValue } from '@/clampValue';
import type { Bird } from './types';

/** A frame this much outside the safe aspect ratios is still filled: a thin blurred margin looks like a defect. */
const CROP_TOLERANCE = 1.08;

type ImageGeometry = Pick<Bird, 'imageAspectRatio' | 'focusX' | 'focusY'>;

/**
 * Fits an image into a frame without cutting into the square around its focus point.
 * Returns percentages: `width` and `height` of the frame to cover, and the content position within that area.
 */
export function calculateImageCrop(
  { imageAspectRatio, focusX, focusY }: ImageGeometry,
  frameAspectRatio: number,
) {
  const safeRatio = clampValue(
    frameAspectRatio,
    Math.min(1, imageAspectRatio),
    Math.max(1, imageAspectRatio),
  );
  const mismatch = Math.max(safeRatio / frameAspectRatio, frameAspectRatio / safeRatio);
  const cropRatio = mismatch <= CROP_TOLERANCE ? frameAspectRatio : safeRatio;
  return {
    width: 100 * Math.min(1, cropRatio / frameAspectRatio),
    height: 100 * Math.min(1, frameAspectRatio / cropRatio),
    left: calculatePosition(focusX, cropRatio / imageAspectRatio),
    top: calculatePosition(focusY, imageAspectRatio / cropRatio),
  };
}

/** Returns the position, as in CSS object-position, that centres `focus` in the visible part of one axis. */
function calculatePosition(focus: number, visibleFraction: number): number {
  if (visibleFraction >= 1) return 50;
  return 100 * clampValue((focus - visibleFraction / 2) / (1 - visibleFraction), 0, 1);
}
