import { formatPlacement, interpolateSegments, measureSegment, parseSegments } from './geometry';
import type { FeatherStyle, Plumage } from './plumageSchema';
import {
  findByAttribute,
  getAncestorChain,
  getByClassName,
  getRequiredAttribute,
  replaceChildren,
} from './svgDocument';

type FeatherShape = { length: number; width: number; bend: number; taper: number };

/** Returns path data of a feather from the origin along the x axis. */
function buildFeatherPath({ length, width, bend, taper }: FeatherShape): string {
  const half = width / 2;
  const taperStart = Math.max(length * 0.35, length - width * taper);
  const taperControl = taperStart + (length - taperStart) * Math.min(1, 0.4 + 0.7 / taper);
  const offset = bend * (1 - taperStart / length) * 1.5;
  return `M0 ${-half * 0.6}Q${taperStart / 2} ${-half - bend} ${taperStart} ${-half - offset}
    Q${taperControl} ${-half * 0.85} ${length} 0Q${taperControl} ${half * 0.85 - offset} ${taperStart} ${half - offset}
    Q${taperStart / 2} ${half - bend} 0 ${half * 0.6}`;
}

function drawBandGradient(id: string, { bands = [], bars }: FeatherStyle): string {
  const barBands = bars
    ? Array.from({ length: bars.count }, (_, index) => ({
        from: (index + 0.35) / bars.count,
        to: (index + 0.72) / bars.count,
        color: bars.color,
      }))
    : [];
  const stops = [...bands, ...barBands]
    .sort((first, second) => first.from - second.from)
    .map(
      ({ from, to, color }) => `<stop offset="${from - 0.012}" stop-color="${color}" stop-opacity="0"/>
      <stop offset="${from}" stop-color="${color}"/><stop offset="${to}" stop-color="${color}"/>
      <stop offset="${to + 0.012}" stop-color="${color}" stop-opacity="0"/>`,
    );
  return `<linearGradient id="${id}">${stops.join('')}</linearGradient>`;
}

function drawFeather(shape: FeatherShape, style: FeatherStyle, gradientId: string): string {
  const { color = 'currentColor', edge = color, edgeWidth = 0.9, tip, tipLength = 6 } = style;
  const outline = buildFeatherPath(shape);
  const vane = tip ? buildFeatherPath({ ...shape, length: shape.length - tipLength }) : outline;
  return `<path d="${outline}" stroke="#140c04" stroke-opacity=".13" stroke-width="${edgeWidth + 1.6}"/>
    <path d="${outline}" fill="${tip ?? 'none'}"/>
    <path d="${vane}" fill="${color}" stroke="${edge}" stroke-width="${edgeWidth}" stroke-opacity=".85"/>
    <path d="${vane}" fill="url(#${gradientId})"/>
    <path d="${outline}" fill="url(#featherSheen)"/>`;
}

function drawFeatherRow(row: Element, style: FeatherStyle, gradientId: string, random: () => number): string {
  const shafts = parseSegments(getRequiredAttribute(row, 'data-shafts'));
  const count = Number(getRequiredAttribute(row, 'data-count'));
  const width = Number(getRequiredAttribute(row, 'data-width'));
  const bend = Number(row.getAttribute('data-bend') || 0);
  const taper = Number(row.getAttribute('data-taper') || 1);
  const feathers = Array.from({ length: count }, (_, index) => {
    const shaft = interpolateSegments(shafts, index / Math.max(1, count - 1));
    const { length, angle } = measureSegment(shaft);
    const shape = { length: length + (random() - 0.5) * 2, width, bend, taper };
    return `<g transform="${formatPlacement(shaft.start, angle)}">${drawFeather(shape, style, gradientId)}</g>`;
  });
  return drawBandGradient(gradientId, style) + feathers.join('');
}

/**
 * Fills each feather row, a group with these attributes:
 * - `data-shafts`: "base, tip" guides that the feathers are interpolated between; the last lies on top.
 * - `data-count` and `data-width`: the number of feathers and the width of one.
 * - `data-bend` (optional): sideways bow; positive bows a feather that points left downwards.
 * - `data-taper` (optional): length of the narrowing tip in widths; 0.5 is blunt, 3 is pointed.
 */
export function paintFeatherRows(root: Element, styles: Plumage['feathers'], random: () => number): void {
  const styleByElement = new Map<Element, FeatherStyle>();
  for (const [className, style] of Object.entries(styles)) {
    getByClassName(root, className).forEach((element) => styleByElement.set(element, style));
  }
  for (const [index, row] of findByAttribute(root, 'data-shafts').entries()) {
    const style = getAncestorChain(row).reduce<FeatherStyle>(
      (inherited, element) => ({ ...inherited, ...styleByElement.get(element) }),
      {},
    );
    replaceChildren(row, drawFeatherRow(row, style, `bands${index}`, random));
  }
}
