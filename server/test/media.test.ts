import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@tallyrun/contract';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { apiClient, refused } from './support/client';
import { addWorker, createCompany } from './support/company';
import { picture } from './support/pictures';
import { useServer } from './support/server';

const server = useServer();
let owner, worker, colleague, small;
beforeAll(async () => {
  owner = await createCompany(server);
  [worker, colleague] = await Promise.all([addWorker(owner), addWorker(owner)]);
  small = await picture(320, 200).jpeg().toBuffer();
});

const FUEL = { type: 'expense', category: 'fuel', amount: 30 };
const stored = async (bytes, query = '') =>
  sharp(await worker.get(`/media/${(await worker.upload(bytes)).fileKey}${query}`));

test('a 4000 px photo taken sideways is stored upright at 1600 px, with a thumbnail', async () => {
  const leftEdge = { input: await picture(400, 3000, 'white').jpeg().toBuffer(), left: 0, top: 0 };
  const photo = await picture(4000, 3000, 'black')
    .composite([leftEdge])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { data, info } = await (
    await stored(photo)
  )
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect(info).toMatchObject({ width: 1200, height: 1600 });
  const [topRight, bottomLeft] = [data[1199], data.at(-1200)];
  expect([topRight > 240, bottomLeft < 15]).toEqual([true, true]);
  expect(await (await stored(photo, '?size=thumbnail')).metadata()).toMatchObject({ height: 240 });
});

test.each(['jpeg', 'png', 'webp'])(
  'a small %s is not enlarged, and loses its location',
  async (format) => {
    const located = await picture(320, 200)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 46/1 30/1' } })
      .toFormat(format)
      .toBuffer();
    expect((await sharp(located).metadata()).exif).toBeDefined();
    const { width, height, exif } = await (await stored(located)).metadata();
    expect([width, height, exif]).toEqual([320, 200, undefined]);
  },
);

test.each([
  ['an empty file', () => ''],
  ['a page', () => '<html><script>alert(1)</script></html>'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a PDF', () => '%PDF-1.7'],
  ['a JPEG that was cut short', () => small.subarray(0, -200)],
])('%s is refused as a photo', async (_, bytes) => {
  expect(await worker.try.upload(bytes())).toMatchObject(refused(400, 'unsupported_file'));
});

test('a file of 10 MB is taken, and one byte more is not', async () => {
  const padded = (size) => Buffer.concat([small], size);
  expect((await worker.try.upload(padded(LIMITS.uploadBytes))).status).toBe(200);
  expect(await worker.try.upload(padded(LIMITS.uploadBytes + 1))).toMatchObject(
    refused(413, 'too_large'),
  );
});

test('a tiny file that would unpack to 900 megapixels is refused', async () => {
  const png = await picture(8, 8).png().toBuffer();
  // The header's width, height and checksum.
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect(await worker.try.upload(png)).toMatchObject(refused(413, 'too_many_pixels'));
});

test.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', 'no parts'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nno end',
  ],
])('%s with %j gets a 400 that names the file', async (type, body) => {
  const answer = await worker.try.post('/media', body, { 'content-type': type });
  expect(answer).toMatchObject(refused(400, 'invalid_input', { file: expect.any(String) }));
});

test('a receipt is as private as its entry', async () => {
  const { fileKey } = await worker.upload(small);
  await worker.post('/ledger', { ...FUEL, receiptKey: fileKey });
  const readers = [worker, owner, colleague, await createCompany(server), apiClient(server.url)];

  const answers = await Promise.all(readers.map((reader) => reader.try.get(`/media/${fileKey}`)));

  expect(answers.map(({ status }) => status)).toEqual([200, 200, 403, 403, 401]);
  for (const receiptKey of [fileKey, randomUUID()]) {
    expect(await colleague.try.post('/ledger', { ...FUEL, receiptKey })).toMatchObject(
      refused(403, 'access_denied'),
    );
  }
});

test("the owner's photo opens to a worker once it is on that worker's entry", async () => {
  const { fileKey } = await owner.upload(small);
  const entry = await worker.post('/ledger', FUEL);
  expect((await worker.try.get(`/media/${fileKey}`)).status).toBe(403);
  await owner.patch(`/ledger/${entry.id}`, { receiptKey: fileKey });
  expect((await worker.try.get(`/media/${fileKey}`)).status).toBe(200);
});
