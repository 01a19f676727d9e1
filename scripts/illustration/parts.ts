import { readSvg } from './drawingFiles';
import { parsePoint } from './geometry';
import type { Plumage } from './plumageSchema';
import {
  findByAttribute,
  getByClassName,
  getClassNames,
  getRequiredAttribute,
  parseElement,
  replaceChildren,
  serializeChildren,
} from './svgDocument';

export function insertExtraParts(root: Element, extraParts: Plumage['extraParts']): void {
  for (const { name, include, behind } of extraParts) {
    for (const sibling of getByClassName(root, behind)) {
      sibling.parentNode?.insertBefore(
        parseElement(`<g class="${name}" data-include="${include}"/>`),
        sibling,
      );
    }
  }
}

/** Fills each `<g data-include="name">` with parts/name.svg, recursively. */
export function includeParts(root: Element, adjustments: Plumage['adjustments'] = {}): void {
  for (const group of findByAttribute(root, 'data-include')) {
    const replacement = getClassNames(group)
      .map((name) => adjustments[name]?.include)
      .find(Boolean);
    const part = readSvg(`parts/${replacement ?? getRequiredAttribute(group, 'data-include')}`);
    includeParts(part, adjustments);
    replaceChildren(group, serializeChildren(part));
  }
}

export function applyAdjustments(root: Element, adjustments: Plumage['adjustments']): void {
  for (const [className, adjustment] of Object.entries(adjustments)) {
    const { translate = [0, 0], rotate = 0, scale = 1, attributes = {} } = adjustment;
    for (const element of getByClassName(root, className)) {
      Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
      const pivot = parsePoint(element.getAttribute('data-pivot') || '0 0');
      const transforms = [
        element.getAttribute('transform'),
        `translate(${pivot.x + translate[0]} ${pivot.y + translate[1]})`,
        `rotate(${rotate}) scale(${String(scale)})`,
        `translate(${-pivot.x} ${-pivot.y})`,
      ];
      element.setAttribute('transform', transforms.join(' ').trim());
    }
  }
}

export function applyColors(root: Element, colors: Plumage['colors']): void {
  for (const [className, color] of Object.entries(colors)) {
    for (const element of getByClassName(root, className)) {
      element.setAttribute(element.tagName === 'g' ? 'color' : 'fill', color);
    }
  }
}
