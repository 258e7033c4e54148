import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {NotFound, S3} from '@aws-sdk/client-s3';
import type {Settings} from '../settings/settings';
import {
  type ByteRange,
  getMediaPath,
  MEDIA_VARIANTS,
  type MediaKey,
  MediaStore,
} from './mediaStore';

const CONNECT_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 60_000;

type S3Settings = Pick<
  Settings,
  'S3_ENDPOINT' | 'S3_REGION' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY'
>;

export const createS3Client = (settings: S3Settings): S3 =>
  new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    },
    forcePathStyle: true,
    // Many S3-compatible stores reject the SDK's default checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      // Each download by a slow phone holds a socket, and the default is 50.
      httpAgent: {maxSockets: Infinity},
      httpsAgent: {maxSockets: Infinity},
    },
  });

export class S3MediaStore extends MediaStore {
  constructor(
    private readonly client: S3,
    private readonly bucket: string,
  ) {
    super();
  }

  async writeFile(key: MediaKey, sourcePath: string): Promise<void> {
    const {size} = await stat(sourcePath);
    const body = createReadStream(sourcePath);
    await this.client
      .putObject({...this.locateObject(key), Body: body, ContentLength: size})
      .finally(() => body.destroy());
  }

  async writeBytes(key: MediaKey, bytes: Uint8Array): Promise<void> {
    await this.client.putObject({...this.locateObject(key), Body: bytes});
  }

  async getByteCount(key: MediaKey): Promise<number | null> {
    try {
      const head = await this.client.headObject(this.locateObject(key));
      return head.ContentLength ?? null;
    } catch (error) {
      if (error instanceof NotFound) {
        return null;
      }
      throw error;
    }
  }

  async openReadStream(key: MediaKey, range?: ByteRange): Promise<Readable> {
    const {Body} = await this.client.getObject({
      ...this.locateObject(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    return Body as Readable;
  }

  async removeMedia(mediaId: string): Promise<void> {
    await Promise.all(
      MEDIA_VARIANTS.map(variant =>
        this.client.deleteObject(this.locateObject({mediaId, variant})),
      ),
    );
  }

  async checkAccess(): Promise<void> {
    await this.client.headBucket({Bucket: this.bucket});
  }

  private locateObject(key: MediaKey): {Bucket: string; Key: string} {
    return {Bucket: this.bucket, Key: getMediaPath(key)};
  }
}
