import type {Readable} from 'node:stream';

/** Only `original` can hold metadata; the others are JPEGs that the measurer encodes. */
export const MEDIA_VARIANTS = [
  'original',
  'picture',
  'overlay',
  'thumbnail',
] as const;

export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export interface MediaKey {
  /** A random UUID for each upload, unrelated to the angler and the catch. */
  mediaId: string;
  variant: MediaVariant;
}

/** Both ends are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** The same in both stores, so that a directory can be copied into a bucket. */
export const getMediaPath = ({mediaId, variant}: MediaKey): string =>
  `${mediaId.slice(0, 2)}/${mediaId}/${variant}`;

/** A write is atomic, and durable once it resolves. */
export abstract class MediaStore {
  abstract writeFile(key: MediaKey, sourcePath: string): Promise<void>;
  abstract writeBytes(key: MediaKey, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file does not exist. */
  abstract getByteCount(key: MediaKey): Promise<number | null>;
  abstract openReadStream(key: MediaKey, range?: ByteRange): Promise<Readable>;
  /** Removes every variant; succeeds if there is none. */
  abstract removeMedia(mediaId: string): Promise<void>;
  abstract checkAccess(): Promise<void>;
}
