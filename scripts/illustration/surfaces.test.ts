import seedrandom from 'seedrandom';
import { readTestPixel } from './readTestPixel';
import { paintSurfaces } from './surfaces';
import { parseElement } from './svgDocument';

const root = parseElement(`<svg>
  <g class="body" color="#0000ff" data-outline="M0 0H150V150H0Z" data-flow="0 0, 10 0">
    <path d="M100 0H200V40H100Z" fill="#00ff00"/>
    <path d="M20 20H22V22H20Z" fill="#ff0000" visibility="visible"/>
  </g>
  <path d="M40 60H120V100H40Z" fill="#000"/>
  <g data-overlap="body" data-outline="M80 50H130V110H80Z"/>
</svg>`);

beforeAll(() => paintSurfaces(root, seedrandom('test')));

it('clips a region to the outline', async () => {
  expect((await readTestPixel(root, 125, 20)).green).toBeGreaterThan(200);
  expect((await readTestPixel(root, 175, 20)).alpha).toBe(0);
});

it('draws a crisp shape above the tufts', async () => {
  expect(await readTestPixel(root, 21, 21)).toEqual({ red: 255, green: 0, blue: 0, alpha: 255 });
});

it('repeats the surface above later parts only within an overlap', async () => {
  expect((await readTestPixel(root, 100, 80)).blue).toBeGreaterThan(200);
  expect((await readTestPixel(root, 50, 80)).blue).toBe(0);
});
