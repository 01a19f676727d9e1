import sharp from 'sharp';
import {
  type Bounds,
  formatPlacement,
  movePoint,
  parseSegments,
  type Point,
  sampleFlow,
  scatterPoints,
} from './geometry';
import { createPixelReader, measurePath, rasterizeMarkup } from './raster';
import {
  findByAttribute,
  getClassNames,
  getRequiredAttribute,
  replaceChildren,
  serializeChildren,
} from './svgDocument';

type Tuft = { center: Point; tip: Point; markup: string };

/** Four barbs of unit length that fan out along the x axis. */
const TUFT_PATH =
  'M-.5 0Q0-.07 .55-.03Q0 .03-.5 0M-.45 .03Q0 .03 .5 .09Q0 .12-.45 .03M-.4-.05Q0-.16 .4-.16Q0-.07-.4-.05M-.35 .09Q0 .13 .33 .21Q0 .2-.35 .09';
/** Shorter tufts get the same density as this length; longer ones are thinned to the same coverage. */
const MIN_TUFT_LENGTH = 4;
const MAX_TUFT_DENSITY = 0.5;
/** The shading filters read this far beyond the outline. */
const COLOR_MAP_PADDING = 40;

function padBounds({ x, y, width, height }: Bounds, padding: number): Bounds {
  return { x: x - padding, y: y - padding, width: width + 2 * padding, height: height + 2 * padding };
}

/** Renders the base colour, regions, markings and shading. Crisp shapes are left out, to be drawn last. */
function renderColorMap(surface: Element, outline: string, bounds: Bounds): Promise<Buffer> {
  const markup = `<style>[visibility="visible"] { display: none }</style>
    <g color="${getRequiredAttribute(surface, 'color')}">
      <path d="${outline}" fill="currentColor" stroke="currentColor" stroke-width="${2 * COLOR_MAP_PADDING}"/>
      ${serializeChildren(surface)}
    </g>
    <path d="${outline}" fill="#000" filter="url(#formShadow)" style="mix-blend-mode: multiply"/>
    <path d="${outline}" fill="#000" filter="url(#formLight)"/>`;
  return rasterizeMarkup(markup, bounds, 1).png().toBuffer();
}

async function createTufts(
  surface: Element,
  colorMap: Buffer,
  bounds: Bounds,
  random: () => number,
): Promise<Tuft[]> {
  const flow = parseSegments(getRequiredAttribute(surface, 'data-flow'));
  const readPixel = await createPixelReader(sharp(colorMap), bounds);
  return scatterPoints(bounds, MAX_TUFT_DENSITY, random).flatMap((center) => {
    const { length, angle } = sampleFlow(flow, center);
    if (random() > (MIN_TUFT_LENGTH / length) ** 2) return [];
    const { red, green, blue } = readPixel(center);
    const variation = random() - random();
    const color = [red, green, blue].map((channel) =>
      Math.round(channel + variation * (11 + channel * 0.04)),
    );
    const transform = `${formatPlacement(center, angle + (random() - 0.5) * 16)} scale(${length.toFixed(1)})`;
    return {
      center,
      tip: movePoint(center, angle, length / 3),
      markup: `<path d="${TUFT_PATH}" transform="${transform}" fill="rgb(${color.join()})"/>`,
    };
  });
}

function joinTufts(tufts: Tuft[]): string {
  return tufts.map(({ markup }) => markup).join('');
}

async function paintSurface(
  surface: Element,
  overlaps: Element[],
  id: string,
  random: () => number,
): Promise<void> {
  const outline = getRequiredAttribute(surface, 'data-outline');
  const silhouette = await measurePath(outline);
  const bounds = padBounds(silhouette.bounds, COLOR_MAP_PADDING);
  const colorMap = await renderColorMap(surface, outline, bounds);
  const tufts = (await createTufts(surface, colorMap, bounds, random)).filter(
    ({ center, tip }) => silhouette.containsPoint(center) && silhouette.containsPoint(tip),
  );
  replaceChildren(
    surface,
    `<clipPath id="${id}Clip"><path d="${outline}"/></clipPath>
    <image id="${id}" x="${bounds.x}" y="${bounds.y}" width="${bounds.width}" height="${bounds.height}"
      clip-path="url(#${id}Clip)" href="data:image/png;base64,${colorMap.toString('base64')}"/>
    ${joinTufts(tufts)}
    <g id="${id}Crisp" clip-path="url(#${id}Clip)"><g visibility="hidden">${serializeChildren(surface)}</g></g>
    <style>[visibility="hidden"] [filter] { display: none }</style>`,
  );
  for (const [index, overlap] of overlaps.entries()) {
    const overlapOutline = getRequiredAttribute(overlap, 'data-outline');
    const { containsPoint } = await measurePath(overlapOutline);
    replaceChildren(
      overlap,
      `<clipPath id="${id}Overlap${index}"><path d="${overlapOutline}"/></clipPath>
      <use href="#${id}" clip-path="url(#${id}Overlap${index})"/>
      ${joinTufts(tufts.filter(({ center }) => containsPoint(center)))}
      <use href="#${id}Crisp" clip-path="url(#${id}Overlap${index})"/>`,
    );
  }
}

/**
 * Shades each surface and covers it with tufts that take the colour beneath them, which feathers every edge.
 * A surface is a group whose children are its colour regions, with these attributes:
 * - `color`: the base colour, usually set by the plumage.
 * - `data-outline`: path data of the silhouette.
 * - `data-flow`: "start, end" vectors that give the direction and length of the tufts near each start.
 *
 * A child with `visibility="visible"` stays crisp. A later `<g data-overlap="className" data-outline="…">`
 * repeats that area of the surface, so that body feathers cover the base of a wing.
 */
export async function paintSurfaces(root: Element, random: () => number): Promise<void> {
  const overlaps = findByAttribute(root, 'data-overlap');
  for (const [index, surface] of findByAttribute(root, 'data-flow').entries()) {
    const ownOverlaps = overlaps.filter((overlap) =>
      getClassNames(surface).includes(getRequiredAttribute(overlap, 'data-overlap')),
    );
    await paintSurface(surface, ownOverlaps, `surface${index}`, random);
  }
}
