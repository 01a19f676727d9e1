import seedrandom from 'seedrandom';
import { paintFeatherRows } from './featherRows';
import { readTestPixel } from './readTestPixel';
import { parseElement } from './svgDocument';

const WING =
  '<svg><g class="wing"><g class="primaries" data-shafts="0 50, 100 50" data-count="1" data-width="20"/></g></svg>';

it('gives a row the colour of its enclosing group', async () => {
  const root = parseElement(WING);

  paintFeatherRows(root, { wing: { color: '#ff0000' }, primaries: { edge: '#000000' } }, seedrandom('test'));

  expect((await readTestPixel(root, 50, 50)).red).toBeGreaterThan(200);
});

it('paints a band only within its range', async () => {
  const root = parseElement(WING);
  const bands = [{ from: 0.4, to: 0.6, color: '#ff0000' }];

  paintFeatherRows(root, { primaries: { color: '#000000', bands } }, seedrandom('test'));

  expect((await readTestPixel(root, 50, 50)).red).toBeGreaterThan(200);
  expect((await readTestPixel(root, 75, 50)).red).toBe(0);
});
