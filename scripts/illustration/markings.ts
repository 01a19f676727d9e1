import { formatPlacement, parseSegments, type Point, sampleFlow, scatterPoints } from './geometry';
import type { Marking, Pattern } from './plumageSchema';
import { measurePath } from './raster';
import {
  getAncestorChain,
  getByClassName,
  parseElement,
  replaceChildren,
  serializeChildren,
} from './svgDocument';

/** Unit-sized marks; the x axis points to the feather's tip. */
const MARK_PATHS: Record<Pattern['shape'], string> = {
  streak: 'M-.5 0Q.1-1 .5 0Q.1 1-.5 0',
  spot: 'M-.5 0A.5 .5 0 0 1 .5 0A.5 .5 0 0 1-.5 0',
  arrowhead: 'M-.5 0Q.1-.5 .35-.5Q.65 0 .35 .5Q.1 .5-.5 0',
  bar: 'M-.5-.5Q1.9 0-.5 .5Q-.1 0-.5-.5',
  crescent: 'M-.5-.5C.8-.5 .8 .5-.5 .5C.4 .4 .4-.4-.5-.5',
};
const LEFTWARD_FLOW = '0 0, -1 0';
const CANDIDATES_PER_MARK = 6;

async function drawPattern(
  pathData: string,
  pattern: Pattern,
  parent: Element,
  random: () => number,
): Promise<string> {
  const flow = parseSegments(parent.getAttribute('data-flow') || LEFTWARD_FLOW);
  const { bounds, containsPoint } = await measurePath(pathData);
  const centers: Point[] = [];
  for (const point of scatterPoints(bounds, CANDIDATES_PER_MARK / pattern.spacing ** 2, random)) {
    const isSpaced = centers.every(({ x, y }) => Math.hypot(x - point.x, y - point.y) >= pattern.spacing);
    if (isSpaced && containsPoint(point)) centers.push(point);
  }
  const marks = centers.map((center) => {
    const angle = (pattern.angle ?? sampleFlow(flow, center).angle) + (random() - 0.5) * 14;
    const sizeFactor = 0.7 + random() * 0.5;
    const scale = pattern.size.map((size) => size * sizeFactor).join(' ');
    return `<path d="${MARK_PATHS[pattern.shape]}" transform="${formatPlacement(center, angle)} scale(${scale})"/>`;
  });
  return marks.join('');
}

async function drawMarking(marking: Marking, parent: Element, random: () => number): Promise<string> {
  const { path, color, opacity, edge, strokeWidth, pattern } = marking;
  const paint = strokeWidth ? `stroke="${color}" stroke-width="${strokeWidth}"` : `fill="${color}"`;
  const edgeAttributes = {
    crisp: 'visibility="visible"',
    feathered: '',
    soft: 'filter="url(#soft)"',
    diffuse: 'filter="url(#diffuse)"',
  }[edge];
  const shapes = pattern ? await drawPattern(path, pattern, parent, random) : `<path d="${path}"/>`;
  return `<g ${paint} opacity="${opacity}" ${edgeAttributes}>${shapes}</g>`;
}

function appendMasked(group: Element, markup: string, id: string): void {
  replaceChildren(
    group,
    `<g id="${id}">${serializeChildren(group)}</g>
    <mask id="${id}Mask" mask-type="alpha"><use href="#${id}"/></mask><g mask="url(#${id}Mask)">${markup}</g>`,
  );
}

export async function paintMarkings(root: Element, markings: Marking[], random: () => number): Promise<void> {
  const lastMarkingByShape = new Map<Element, Element>();
  for (const [markingIndex, marking] of markings.entries()) {
    for (const [targetIndex, target] of getByClassName(root, marking.on).entries()) {
      const isShape = target.tagName !== 'g';
      const parent = isShape ? (target.parentNode as Element) : target;
      const markup = await drawMarking(marking, parent, random);
      const isOnSurface = getAncestorChain(target).some((element) => element.hasAttribute('data-flow'));
      if (isShape) {
        const previous = lastMarkingByShape.get(target) ?? target;
        lastMarkingByShape.set(target, parent.insertBefore(parseElement(markup), previous.nextSibling));
      } else if (isOnSurface || marking.overflow) {
        target.appendChild(parseElement(markup));
      } else {
        appendMasked(target, markup, `marking${markingIndex}Target${targetIndex}`);
      }
    }
  }
}
