import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { serverForTests } from './support/testServer';

const server = serverForTests();
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const download = (url) => fetch(server.url + url);

function upload(athlete, bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return athlete.post('/photos', form);
}

test('a sideways JPEG with GPS tags is stored upright, smaller and with no metadata', async () => {
  const sideways = await picture(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 32/1 51/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const { body } = await upload(await server.athlete(), sideways);
  const stored = await sharp(await (await download(body.url)).arrayBuffer()).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 640, height: 1280 });
  expect([stored.exif, stored.orientation, stored.xmp, stored.icc]).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
  ]);
});

test.each(['png', 'webp', 'avif', 'gif', 'tiff'])(
  'a %s is known by its content, whatever its name says',
  async (format) => {
    expect((await upload(await server.athlete(), await picture(32, 32).toFormat(format).toBuffer())).status).toBe(201);
  },
);

test('what is no photo, or too large, is refused with its cause', async () => {
  const rita = await server.athlete();
  const refusal = async (bytes) => (await upload(rita, bytes)).body.error.code;
  const jpeg = await picture(800, 800).jpeg().toBuffer();

  expect(await refusal('hello')).toBe('not_an_image');
  expect(await refusal('')).toBe('not_an_image');
  expect(await refusal('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe('not_an_image');
  expect(await refusal(jpeg.subarray(0, jpeg.length / 2))).toBe('not_an_image');
  expect(await refusal(Buffer.concat([jpeg, Buffer.alloc(15 * 2 ** 20)]))).toBe('photo_too_large');
  expect(await refusal(await picture(8000, 7600).jpeg().toBuffer())).toBe('photo_too_large');
  expect((await rita.post('/photos', {})).body.error.code).toBe('not_an_image');
});

test('only its owner can use a photo, and one that is replaced or never used goes away', async () => {
  const [rita, rui] = [await server.athlete(), await server.athlete()];
  const bytes = await picture(64, 64).png().toBuffer();
  const [first, second, unused] = (await Promise.all([1, 2, 3].map(() => upload(rita, bytes)))).map(({ body }) => body);

  expect((await rui.patch('/me', { photoId: first.id })).body.error.fields.photoId.code).toBe('unknown_photo');
  expect((await rita.patch('/me', { photoId: first.id })).body.photoUrl).toBe(first.url);
  await rita.patch('/me', { photoId: second.id });
  server.clock.advance(31 * DAY_MS);
  await server.sweep();
  expect(await Promise.all([first, second, unused].map(async ({ url }) => (await download(url)).status))).toEqual([
    404, 200, 404,
  ]);
});
