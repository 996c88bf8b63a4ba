import sharp from 'sharp';

/** An upload of one small, plain photo. */
export async function photoForm() {
  const jpeg = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } }).jpeg();
  const form = new FormData();
  form.append('photo', new Blob([await jpeg.toBuffer()], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
