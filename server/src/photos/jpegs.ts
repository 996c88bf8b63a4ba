import sharp, { type Sharp } from 'sharp';

const LARGE_PIXELS = 1280;
const SMALL_PIXELS = 192;
export const DECODE_SECONDS = 30;

export type Jpegs = [large: Buffer, small: Buffer];

// Only photo formats reach a decoder; an SVG, for one, could name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif', 'Tiff'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

export const openImage = (bytes: Buffer) =>
  sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });

export async function toJpegs(image: Sharp): Promise<Jpegs> {
  const large = await image
    .resize(LARGE_PIXELS, LARGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: DECODE_SECONDS })
    .toBuffer();
  return [large, await sharp(large).resize(SMALL_PIXELS, SMALL_PIXELS).jpeg({ quality: 80 }).toBuffer()];
}
