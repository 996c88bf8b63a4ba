import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { UPLOAD_LIMITS } from '../src/http/uploads';
import { createQueues } from '../src/http/waiting';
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

test("an iPhone's HEIC file is stored as any other photo", async () => {
  // A teal picture of 96 by 64 pixels, made with libheif's heif-enc.
  const heic = readFileSync(new URL('fixtures/teal.heic', import.meta.url));
  const rita = await server.athlete();
  const stored = sharp(await (await download((await upload(rita, heic)).body.url)).arrayBuffer());
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
  const colour = (await stored.stats()).channels.map(({ mean }) => mean);
  expect(colour).toEqual([0, 128, 128].map((value) => expect.closeTo(value, -1)));
  expect((await upload(rita, heic.subarray(0, -20))).body.error.code).toBe('not_an_image');
});

test('stalled uploads hold a bounded memory for a bounded time', async () => {
  const before = { ...UPLOAD_LIMITS };
  onTestFinished(() => void Object.assign(UPLOAD_LIMITS, before));
  Object.assign(UPLOAD_LIMITS, { bytesInMemory: 2 ** 20, silenceMs: 2000 });
  const rita = await server.athlete();
  async function stall() {
    const headers = { authorization: `Bearer ${rita.token}`, 'content-type': 'multipart/form-data; boundary=x' };
    const sending = request(`${server.url}/api/v1/photos`, { method: 'POST', headers });
    sending.write(`--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n${'a'.repeat(700_000)}`);
    const [response] = await once(sending, 'response');
    return (await json(response).finally(() => sending.destroy())).error.code;
  }
  expect((await Promise.all([stall(), stall()])).sort()).toEqual(['server_busy', 'upload_stalled']);

  const padded = Buffer.concat([await picture(8, 8).jpeg().toBuffer(), Buffer.alloc(700_000)]);
  expect((await upload(rita, padded)).status).toBe(201);
});

test("a photo that would not fit in the container's memory is refused, and one that is read by line is not", async () => {
  const rita = await server.athlete();
  const spies = [
    vi.spyOn(process, 'constrainedMemory').mockReturnValue(2 ** 30),
    vi.spyOn(process.memoryUsage, 'rss').mockReturnValue(890 * 2 ** 20),
  ];
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  const send = async (progressive) => upload(rita, await picture(2000, 2000).png({ progressive }).toBuffer());
  expect([(await send(true)).body.error.code, (await send(false)).status]).toEqual(['photo_needs_memory', 201]);
});

test('a queue runs one job of a key at a time, and never starts one that waited too long', async () => {
  const inTurn = createQueues(1, 20);
  const started = [];
  let finishFirst;
  const first = inTurn('large', () => new Promise((resolve) => (finishFirst = resolve)));
  await expect(inTurn('large', async () => started.push('late'))).rejects.toMatchObject({ status: 503 });
  await inTurn('everyday', async () => started.push('other key'));
  finishFirst();
  await first;
  await inTurn('large', async () => started.push('next'));
  expect(started).toEqual(['other key', 'next']);
});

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
