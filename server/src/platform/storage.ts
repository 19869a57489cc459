import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Settings } from './settings';

type StorageSettings = Pick<Settings, 'DATA_DIR' | Extract<keyof Settings, `S3_${string}`>>;

export async function openStorage(settings: StorageSettings): Promise<Disk> {
  if (!settings.S3_BUCKET) {
    return new Disk(
      new FSDriver({ location: resolve(settings.DATA_DIR, 'media'), visibility: 'private' }),
    );
  }
  // The AWS client is large, so only a server that uses it loads it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION ?? 'us-east-1',
      endpoint: settings.S3_ENDPOINT,
      forcePathStyle: settings.S3_ENDPOINT !== undefined,
      credentials: {
        accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
      },
      visibility: 'private',
      supportsACL: false,
    }),
  );
}
