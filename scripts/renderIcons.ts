import path from 'node:path';
import type { Sharp } from 'sharp';
import { type BirdDrawing, drawBird } from './illustration/drawBird';
import { readPlumage } from './illustration/drawingFiles';
import { drawScene } from './illustration/drawScene';
import type { Bounds } from './illustration/geometry';
import { rasterizeMarkup } from './illustration/raster';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const MASCOT_BIRD_ID = 'oriolus-oriolus';
/** Must equal android.adaptiveIcon.backgroundColor in the app config. */
const ICON_BACKGROUND_COLOR = '#1f5a43';
const ICON_SIZE = 1024;
const MASCOT_SIZE = 600;

// In the body template's coordinates.
const ICON_CROP: Bounds = { x: 198, y: 8, width: 192, height: 192 };
/** Head and bill lie within Android's safe zone, the central circle of 66/108; the body bleeds off. */
const ADAPTIVE_ICON_CROP: Bounds = { x: 146, y: -52, width: 304, height: 304 };

// In canvas coordinates.
const MASCOT_CROP: Bounds = { x: 100, y: 0, width: 400, height: 400 };
/** Small enough for bill and tail to stay within the circle inscribed in MASCOT_CROP. */
const MASCOT_BIRD_BOUNDS: Bounds = { x: 158, y: 62, width: 278, height: 278 };

function renderSquare(markup: string, crop: Bounds, size: number): Sharp {
  return rasterizeMarkup(markup, crop, size / crop.width);
}

function drawOpaqueIcon(bird: BirdDrawing): string {
  const { x, y, width, height } = ICON_CROP;
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${ICON_BACKGROUND_COLOR}"/>${bird.markup}`;
}

/** Android reads only the alpha channel. Deriving it from red cuts out the black lore and wing. */
function drawMonochromeIcon(bird: BirdDrawing): string {
  return `<filter id="redToAlpha" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  12 0 0 0 -5"/>
      <feComposite in2="SourceAlpha" operator="in"/>
    </filter>
    <g filter="url(#redToAlpha)">${bird.markup}</g>`;
}

/** The disc of backdrop keeps the black wing visible on a dark splash screen. */
function drawSplashIcon(scene: string): string {
  const radius = MASCOT_CROP.width / 2;
  return `<clipPath id="disc"><circle cx="${MASCOT_CROP.x + radius}" cy="${MASCOT_CROP.y + radius}" r="${radius}"/></clipPath>
    <g clip-path="url(#disc)">${scene}</g>`;
}

async function writePng(image: Sharp, fileName: string): Promise<void> {
  await image.png({ palette: true }).toFile(path.join(ASSETS_DIRECTORY, fileName));
}

async function renderIcons(): Promise<void> {
  const plumage = readPlumage(MASCOT_BIRD_ID);
  const bird = await drawBird(plumage, MASCOT_BIRD_ID);
  const scene = drawScene(plumage, bird, MASCOT_BIRD_BOUNDS);

  await writePng(renderSquare(drawOpaqueIcon(bird), ICON_CROP, ICON_SIZE).removeAlpha(), 'icon.png');
  await writePng(renderSquare(bird.markup, ADAPTIVE_ICON_CROP, ICON_SIZE), 'adaptive-icon.png');
  await writePng(
    renderSquare(drawMonochromeIcon(bird), ADAPTIVE_ICON_CROP, ICON_SIZE),
    'monochrome-icon.png',
  );
  await writePng(renderSquare(drawSplashIcon(scene), MASCOT_CROP, ICON_SIZE), 'splash-icon.png');
  await renderSquare(scene, MASCOT_CROP, MASCOT_SIZE)
    .removeAlpha()
    .webp({ quality: 88 })
    .toFile(path.join(ASSETS_DIRECTORY, 'mascot.webp'));
}

void renderIcons();
