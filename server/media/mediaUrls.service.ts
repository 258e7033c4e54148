import {timingSafeEqual} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import type {CatchMedia} from '@tailspan/core/catches/catch';
import {SETTINGS, type Settings} from '../settings/settings';
import {signText} from '../settings/signing';
import type {MediaKey, MediaVariant} from './mediaStore';

const WINDOW_SECONDS = 60 * 60;

/** Constant within a clock hour, so that image caches hit, and always at least an hour away. */
const getExpiryEpochSeconds = (): number =>
  (Math.floor(Date.now() / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS;

@Injectable()
export class MediaUrlsService {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** Includes the original, which can hold GPS tags: for the catch's owner only. */
  getOwnerUrls(mediaId: string): CatchMedia {
    const expires = getExpiryEpochSeconds();
    const createUrl = (variant: MediaVariant) =>
      this.createSignedUrl({mediaId, variant}, expires);
    return {
      originalUrl: createUrl('original'),
      pictureUrl: createUrl('picture'),
      overlayUrl: createUrl('overlay'),
      thumbnailUrl: createUrl('thumbnail'),
      expiresAt: new Date(expires * 1000).toISOString(),
    };
  }

  /** A re-encoded picture without metadata, which another angler may be given. */
  getSharedUrl(
    mediaId: string,
    variant: Exclude<MediaVariant, 'original'>,
  ): string {
    return this.createSignedUrl({mediaId, variant}, getExpiryEpochSeconds());
  }

  isSignatureValid(key: MediaKey, expires: number, signature: string): boolean {
    const expected = Buffer.from(this.createSignature(key, expires));
    const received = Buffer.from(signature);
    return (
      expires * 1000 > Date.now() &&
      received.length === expected.length &&
      timingSafeEqual(received, expected)
    );
  }

  private createSignedUrl(key: MediaKey, expires: number): string {
    const query = `expires=${expires}&signature=${this.createSignature(key, expires)}`;
    return `${this.settings.PUBLIC_URL}/media/${key.mediaId}/${key.variant}?${query}`;
  }

  private createSignature(
    {mediaId, variant}: MediaKey,
    expires: number,
  ): string {
    return signText(this.settings, 'media', `${mediaId}/${variant}/${expires}`);
  }
}
