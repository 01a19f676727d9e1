import sharp from 'sharp';
import { convertImage } from './convertImage';
import { createSplitImage, writeImageFile } from './testing/mediaFixtures';
import { setUpTemporaryDirectory } from './testing/temporaryDirectory';

const ENTRY = {
  birdId: 'robin',
  file: 'input',
  label: 'input',
  author: 'Ada',
  license: 'CC0-1.0',
};

const resolvePath = setUpTemporaryDirectory();

async function convertInput(focusX = 0.5) {
  const { files } = await convertImage(
    { ...ENTRY, absolutePath: resolvePath('input'), focusX, focusY: 0.5 },
    'photo',
  );
  return { image: sharp(files[0]?.content), thumbnail: sharp(files[1]?.content) };
}

it('scales a large image to a WebP of 1280 px', async () => {
  await writeImageFile(resolvePath('input'), 1000, 2000);

  const { image } = await convertInput();

  expect(await image.metadata()).toMatchObject({ format: 'webp', width: 640, height: 1280 });
});

it('does not enlarge a small image', async () => {
  await writeImageFile(resolvePath('input'), 600, 400);

  const { image } = await convertInput();

  expect(await image.metadata()).toMatchObject({ width: 600, height: 400 });
});

it('applies the EXIF orientation', async () => {
  await createSplitImage(600, 400).withMetadata({ orientation: 6 }).jpeg().toFile(resolvePath('input'));

  const { image } = await convertInput();

  expect(await image.metadata()).toMatchObject({ width: 400, height: 600 });
});

it('makes a square thumbnail', async () => {
  await writeImageFile(resolvePath('input'), 600, 400);

  const { thumbnail } = await convertInput();

  expect(await thumbnail.metadata()).toMatchObject({ width: 320, height: 320 });
});

it.each([
  [0, { r: 248, g: 8, b: 8 }],
  [0.8, { r: 8, g: 8, b: 248 }],
])('crops the thumbnail around focusX=%d', async (focusX, expectedColor) => {
  await writeImageFile(resolvePath('input'), 800, 400);

  const { thumbnail } = await convertInput(focusX);

  expect((await thumbnail.stats()).dominant).toEqual(expectedColor);
});
