import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import S3rver from 's3rver';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { refused } from './support/client';
import { createCompany } from './support/company';
import { picture } from './support/pictures';
import { startServer } from './support/server';

test('photos go to an S3 bucket, and an upload gets 503 while the bucket is away', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'tallyrun-s3-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const simulator = new S3rver({
    address: '127.0.0.1',
    port: 0,
    silent: true,
    directory,
    configureBuckets: [{ name: 'photos' }],
  });
  const { port } = await simulator.run();
  const server = await startServer({
    settings: {
      S3_ENDPOINT: `http://127.0.0.1:${port}`,
      S3_BUCKET: 'photos',
      S3_ACCESS_KEY_ID: 'S3RVER',
      S3_SECRET_ACCESS_KEY: 'S3RVER',
    },
    log: { write: () => undefined },
  });
  onTestFinished(server.stop);
  const owner = await createCompany(server);
  const photo = await picture(320, 200).jpeg().toBuffer();

  const { fileKey } = await owner.upload(photo);

  expect(await sharp(await owner.get(`/media/${fileKey}`)).metadata()).toMatchObject({
    width: 320,
  });
  expect(await readdir(join(directory, 'photos'))).toContain(owner.company.id);
  expect(await readdir(server.settings.DATA_DIR)).not.toContain('media');

  await simulator.close();
  expect(await owner.try.upload(photo)).toMatchObject(refused(503, 'unavailable'));
});
