import { DOMParser, XMLSerializer } from '@xmldom/xmldom';

export function parseElement(markup: string): Element {
  const errorHandler = (message: string) => {
    throw new Error(`Invalid SVG in markup=${markup.slice(0, 200)}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(markup, 'text/xml').documentElement;
}

export function serializeChildren(element: Element): string {
  const serializer = new XMLSerializer();
  return Array.from(element.childNodes, (child) => serializer.serializeToString(child)).join('');
}

export function replaceChildren(element: Element, markup: string): void {
  Array.from(element.childNodes).forEach((child) => element.removeChild(child));
  element.appendChild(parseElement(`<g>${markup}</g>`));
}

export function getClassNames(element: Element): string[] {
  return element.getAttribute('class')?.split(' ') ?? [];
}

/** Returns the elements from the root down to `element`, inclusive. */
export function getAncestorChain(element: Element): Element[] {
  const parent = element.parentNode;
  return parent?.nodeType === element.ELEMENT_NODE
    ? [...getAncestorChain(parent as Element), element]
    : [element];
}

export function findByAttribute(root: Element, attributeName: string): Element[] {
  return Array.from(root.getElementsByTagName('*')).filter((element) => element.hasAttribute(attributeName));
}

/** Throws when nothing matches, so that a misspelt name in the drawing data fails the render. */
export function getByClassName(root: Element, className: string): Element[] {
  const elements = findByAttribute(root, 'class').filter((element) =>
    getClassNames(element).includes(className),
  );
  if (elements.length === 0) throw new Error(`No element has className=${className}`);
  return elements;
}

export function getRequiredAttribute(element: Element, attributeName: string): string {
  const value = element.getAttribute(attributeName);
  if (!value)
    throw new Error(
      `Missing attribute=${attributeName} on <${element.tagName} class="${element.getAttribute('class')}">`,
    );
  return value;
}
