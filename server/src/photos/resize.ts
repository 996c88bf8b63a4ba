import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { FastifyRequest } from 'fastify';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { ApiError } from '../http/errors';
import { withUploadedFile } from '../http/uploads';
import { createQueues } from '../http/waiting';
import { builtFile } from '../paths';

const LARGE_PIXELS = 1280;
const SMALL_PIXELS = 192;
const DECODE_SECONDS = 30;
/** What most phones take. */
const EVERYDAY_PIXELS = 13_000_000;

const SPARE_BYTES = 128 * 2 ** 20;

// A decoder can hold hundreds of megabytes, so one everyday photo and one larger are all that is decoded at once.
const inDecodersTurn = createQueues(1, 20_000);

// Only photo formats reach a decoder; an SVG, for one, could name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif', 'Tiff'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

const notAnImage = () =>
  new ApiError(422, 'not_an_image', 'Send one JPEG, PNG, HEIC, WebP, AVIF, GIF or TIFF image as a multipart file.');

function tooLarge(): ApiError {
  const values = { megabytes: LIMITS.photoBytes / 2 ** 20, megapixels: LIMITS.photoPixels / 1e6 };
  return new ApiError(
    413,
    'photo_too_large',
    `A photo may have at most ${values.megabytes} MB and ${values.megapixels} megapixels.`,
    { values },
  );
}

/** About what decoding holds. A plain JPEG or PNG is read a few lines at a time. */
function bytesPerPixel({ format, isProgressive, channels, depth }: Metadata): number {
  if (format === 'heif') return 12;
  if ((format === 'jpeg' || format === 'png') && !isProgressive) return 1;
  return channels * (format === 'png' && depth === 'uchar' ? 1 : 2);
}

/** Refuses a photo whose decoding would take the process past its container's memory limit, which would end it. */
function requireMemoryFor(photo: Metadata): void {
  const limit = process.constrainedMemory() || Infinity;
  if (process.memoryUsage.rss() + photo.width * photo.height * bytesPerPixel(photo) + SPARE_BYTES > limit) {
    throw new ApiError(413, 'photo_needs_memory', 'The server lacks the memory for this photo. Send a smaller one.');
  }
}

/** sharp reads a HEIC file's size, but is built without its codec. */
async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  const worker = new Worker(builtFile('heic-worker.js'), { workerData: bytes, execArgv: [], stdout: true });
  try {
    const [decoded] = await once(worker, 'message', { signal: AbortSignal.timeout(DECODE_SECONDS * 1000) });
    const { width, height, data } = decoded as { width: number; height: number; data: Uint8ClampedArray };
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

async function resize(bytes: Buffer): Promise<[large: Buffer, small: Buffer]> {
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata();
  const { width, height, compression } = metadata;
  if (width * height > LIMITS.photoPixels) throw tooLarge();

  return inDecodersTurn(width * height > EVERYDAY_PIXELS ? 'large' : 'everyday', async () => {
    requireMemoryFor(metadata);
    const large = await (compression === 'hevc' ? await decodeHeic(bytes) : image)
      .resize(LARGE_PIXELS, LARGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .timeout({ seconds: DECODE_SECONDS })
      .toBuffer();
    return [large, await sharp(large).resize(SMALL_PIXELS, SMALL_PIXELS).jpeg({ quality: 80 }).toBuffer()];
  });
}

/** The upload as a large and a small JPEG, upright and without metadata. */
export function readPhoto(request: FastifyRequest) {
  return withUploadedFile(request, { maxBytes: LIMITS.photoBytes, tooLarge, notAFile: notAnImage }, (bytes) =>
    resize(bytes).catch((error: unknown) => {
      throw error instanceof ApiError ? error : notAnImage();
    }),
  );
}
