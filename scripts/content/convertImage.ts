import sharp, { type Region } from 'sharp';
import type { MediaImageEntry } from '@/catalog/mediaIndex';
import { clampValue } from '@/clampValue';
import type { ConvertedMedia } from './mediaDirectory';
import type { Resolved } from './readSourceDirectory';
import type { SourceImage } from './sourceEntries';

const MAX_IMAGE_SIZE_PX = 1280;
const THUMBNAIL_SIZE_PX = 320;
/** Flat colours and sharp edges show compression artifacts sooner than photos do. */
const WEBP_QUALITY = { photo: 75, illustration: 85 };

/** Returns the largest square within the image whose centre is nearest to the focus point. */
function calculateSquareRegion(width: number, height: number, { focusX, focusY }: SourceImage): Region {
  const size = Math.min(width, height);
  return {
    left: Math.round(clampValue(focusX * width - size / 2, 0, width - size)),
    top: Math.round(clampValue(focusY * height - size / 2, 0, height - size)),
    width: size,
    height: size,
  };
}

export async function convertImage(
  source: Resolved<SourceImage>,
  origin: MediaImageEntry['imageOrigin'],
): Promise<ConvertedMedia> {
  const input = sharp(source.absolutePath, { autoOrient: true }).webp({
    quality: WEBP_QUALITY[origin],
    smartSubsample: true,
  });
  const { width, height } = (await input.metadata()).autoOrient;
  const fullSize = input
    .clone()
    .resize(MAX_IMAGE_SIZE_PX, MAX_IMAGE_SIZE_PX, { fit: 'inside', withoutEnlargement: true });
  const thumbnail = input
    .clone()
    .extract(calculateSquareRegion(width, height, source))
    .resize(THUMBNAIL_SIZE_PX);

  const image: MediaImageEntry = {
    birdId: source.birdId,
    imageFile: `${source.birdId}/image.webp`,
    thumbnailFile: `${source.birdId}/thumbnail.webp`,
    imageOrigin: origin,
    imageCredit: source.author,
    imageLicense: source.license,
    imageSourceUrl: source.sourcePageUrl ?? null,
    imageAspectRatio: Number((width / height).toFixed(4)),
    focusX: source.focusX,
    focusY: source.focusY,
  };
  const files = [
    { path: image.imageFile, content: await fullSize.toBuffer() },
    { path: image.thumbnailFile, content: await thumbnail.toBuffer() },
  ];
  return { images: [image], recordings: [], files };
}
