import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';

import { ApiError } from '../http/errors';

const LARGE_PIXELS = 1280;
const SMALL_PIXELS = 192;

// Only photo formats reach a decoder; an SVG, for one, could name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif', 'Tiff'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

const notAnImage = () =>
  new ApiError(422, 'not_an_image', 'Send one JPEG, PNG, WebP, AVIF, GIF or TIFF image as a multipart file.');

function tooLarge(): ApiError {
  const values = { megabytes: LIMITS.photoBytes / 2 ** 20, megapixels: LIMITS.photoPixels / 1e6 };
  return new ApiError(
    413,
    'photo_too_large',
    `A photo may have at most ${values.megabytes} MB and ${values.megapixels} megapixels.`,
    { values },
  );
}

async function readFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5 } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  throw notAnImage();
}

/** The upload as a large and a small JPEG, upright and without metadata. */
export async function readPhoto(request: FastifyRequest): Promise<Buffer[]> {
  const bytes = await readFile(request);
  try {
    const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
    const { width, height } = await image.metadata();
    if (width * height > LIMITS.photoPixels) throw tooLarge();

    const large = await image
      .resize(LARGE_PIXELS, LARGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
    return [large, await sharp(large).resize(SMALL_PIXELS, SMALL_PIXELS).jpeg({ quality: 80 }).toBuffer()];
  } catch (error) {
    throw error instanceof ApiError ? error : notAnImage();
  }
}
