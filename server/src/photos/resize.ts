import { fork } from 'node:child_process';
import { once } from 'node:events';
import { totalmem } from 'node:os';

import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { FastifyRequest } from 'fastify';
import type { Metadata } from 'sharp';

import { ApiError } from '../http/errors';
import { withUploadedFile } from '../http/uploads';
import { createQueues } from '../http/waiting';
import { builtFile } from '../paths';
import { DECODE_SECONDS, openImage, toJpegs, type Jpegs } from './jpegs';

const MB = 2 ** 20;
/** Enough for the JPEG that most phones take. A photo that needs more gets a process of its own. */
const EVERYDAY_BYTES = 16 * MB;
const EMPTY_PROCESS_BYTES = 96 * MB;
/** For the uploads that arrive while a photo is being decoded, and for the other decoder. */
const SPARE_BYTES = 128 * MB;
const LINES_HELD = 1000;

// One everyday photo and one larger are all that is decoded at once.
const inDecodersTurn = createQueues(1, 20_000);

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

const needsMemory = () =>
  new ApiError(413, 'photo_needs_memory', 'The server lacks the memory for this photo. Send a smaller one.');

/** About what resizing holds. A plain JPEG or PNG is read some lines at a time, and any other photo whole. */
function bytesToDecode({ format, isProgressive, width, height, channels, depth }: Metadata): number {
  const pixels = width * height;
  const sampleBytes = depth === 'uchar' ? 1 : 2;
  const lines = width * Math.min(height, LINES_HELD) * channels * sampleBytes;
  if ((format === 'jpeg' || format === 'png') && !isProgressive) return Math.max(lines, pixels);
  if (format === 'heif') return pixels * 12;
  return lines + pixels * channels * (format === 'png' ? sampleBytes : 2);
}

/** Refuses to take the server past the memory of its container or machine, which would end it. */
function requireMemory(bytes: number): void {
  const limit = Math.min(process.constrainedMemory() || Infinity, totalmem());
  if (process.memoryUsage.rss() + bytes + SPARE_BYTES > limit) throw needsMemory();
}

async function resizeInOwnProcess(bytes: Buffer): Promise<Jpegs> {
  const child = fork(builtFile('large-photo-worker.js'), {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    timeout: DECODE_SECONDS * 1000,
  });
  let jpegs: Jpegs | undefined;
  child.once('message', (message) => (jpegs = message as Jpegs));
  // A broken pipe means that the process has ended, which is handled below.
  child.stdin?.on('error', () => {}).end(bytes);
  await once(child, 'close');
  if (!jpegs) throw child.signalCode === 'SIGKILL' ? needsMemory() : notAnImage();
  return jpegs;
}

async function resize(bytes: Buffer): Promise<Jpegs> {
  const image = openImage(bytes);
  const metadata = await image.metadata();
  if (metadata.width * metadata.height > LIMITS.photoPixels) throw tooLarge();

  const needed = bytesToDecode(metadata);
  if (needed <= EVERYDAY_BYTES && metadata.compression !== 'hevc') {
    return inDecodersTurn('everyday', () => {
      requireMemory(needed);
      return toJpegs(image);
    });
  }
  return inDecodersTurn('large', () => {
    requireMemory(EMPTY_PROCESS_BYTES + needed);
    return resizeInOwnProcess(bytes);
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
