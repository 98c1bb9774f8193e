import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, PHOTO_EDGE } from '@home-safety/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from './refusal';

// Photos are decoded one at a time, with no cache, so that memory does not grow with the number of uploads.
sharp.cache(false);
sharp.concurrency(1);
const inTurn = pLimit(1);

// Uploads never reach the decoders of other formats, such as SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

export const photoTooLarge = (): Refusal =>
  new Refusal(
    413,
    'photo_too_large',
    `That photo is too large. The most is ${MAX_PHOTO_BYTES / 1e6} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
  );

export const notAPhoto = (): Refusal =>
  new Refusal(415, 'not_a_photo', "That file isn't a photo we can read. Please use a JPEG, PNG or WebP.");

/** Draws the photo again as an upright JPEG, which leaves its location and all other metadata behind. */
export function cleanPhoto(file: string): Promise<Buffer> {
  return inTurn(async () => {
    try {
      const photo = sharp(file, { limitInputPixels: false, failOn: 'error' });
      const { width, height } = await photo.metadata();
      if (width * height > MAX_PHOTO_PIXELS) throw photoTooLarge();
      // Optimized coding saves few bytes, and holds the whole picture in memory.
      return await photo
        .autoOrient()
        .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82, optimiseCoding: false })
        .toBuffer();
    } catch (error) {
      throw error instanceof Refusal ? error : notAPhoto();
    }
  });
}
