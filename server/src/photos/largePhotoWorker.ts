// The process that resizes one HEIC or large photo. Their decoders give memory back only when their process ends.
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import sharp, { type Sharp } from 'sharp';

import { openImage, toJpegs } from './jpegs';

/** sharp reads a HEIC file's size, but is built without its codec. */
async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

// If memory runs out, Linux then ends this process and not the server. Other systems have no such file.
await writeFile('/proc/self/oom_score_adj', '1000').catch(() => {});

const bytes = await buffer(process.stdin);
const image = openImage(bytes);
const { compression } = await image.metadata();
process.send?.(await toJpegs(compression === 'hevc' ? await decodeHeic(bytes) : image));
