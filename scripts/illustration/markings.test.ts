import seedrandom from 'seedrandom';
import { paintMarkings } from './markings';
import type { Marking } from './plumageSchema';
import { readTestPixel } from './readTestPixel';
import { parseElement } from './svgDocument';

const BILL = '<svg><g class="bill"><path d="M0 0H50V50H0Z" fill="#000"/></g></svg>';
const MARKING: Marking = {
  on: 'bill',
  path: 'M25 0H100V50H25Z',
  color: '#ff0000',
  opacity: 1,
  edge: 'crisp',
  overflow: false,
};

it('clips a marking to its part', async () => {
  const root = parseElement(BILL);

  await paintMarkings(root, [MARKING], seedrandom('test'));

  expect(await readTestPixel(root, 40, 25)).toEqual({ red: 255, green: 0, blue: 0, alpha: 255 });
  expect((await readTestPixel(root, 75, 25)).alpha).toBe(0);
});

it('paints beyond the part with overflow', async () => {
  const root = parseElement(BILL);

  await paintMarkings(root, [{ ...MARKING, overflow: true }], seedrandom('test'));

  expect(await readTestPixel(root, 75, 25)).toEqual({ red: 255, green: 0, blue: 0, alpha: 255 });
});
