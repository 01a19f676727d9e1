import seedrandom from 'seedrandom';
import { readSvg } from './drawingFiles';
import { paintFeatherRows } from './featherRows';
import { type Bounds, parsePoint, type Point } from './geometry';
import { paintMarkings } from './markings';
import { applyAdjustments, applyColors, includeParts, insertExtraParts } from './parts';
import type { Plumage } from './plumageSchema';
import { measureSilhouette } from './raster';
import { paintSurfaces } from './surfaces';
import { getRequiredAttribute, serializeChildren } from './svgDocument';

/** In the body template's coordinates. `anchor` is where the bird touches its perch, the ground or the water. */
export type BirdDrawing = { markup: string; bounds: Bounds; anchor: Point };

export async function drawBird(plumage: Plumage, seed: string): Promise<BirdDrawing> {
  const random = seedrandom(seed);
  const root = readSvg(`bodyTemplates/${plumage.bodyTemplate}`);
  insertExtraParts(root, plumage.extraParts);
  includeParts(root, plumage.adjustments);
  applyAdjustments(root, plumage.adjustments);
  applyColors(root, plumage.colors);
  paintFeatherRows(root, plumage.feathers, random);
  await paintMarkings(root, plumage.markings, random);
  await paintSurfaces(root, random);
  const markup = serializeChildren(root);
  const { bounds } = await measureSilhouette(markup);
  return { markup, bounds, anchor: parsePoint(getRequiredAttribute(root, 'data-anchor')) };
}
