import {Controller, Get, Res} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {CatchErrorCode} from '@tailspan/core/catches/catch';
import type {Response} from 'express';
import {DataSource} from 'typeorm';
import {type InferType, number, object, string} from 'yup';
import {Public} from '../auth/auth.decorators';
import {ApiException, NotFoundApiException} from '../http/api.exception';
import {IdParam, ValidParam, ValidQuery} from '../http/input.decorators';
import {
  MEDIA_VARIANTS,
  MediaStore,
  type MediaVariant,
} from '../media/mediaStore';
import {MediaUrlsService} from '../media/mediaUrls.service';
import {sendMedia} from '../media/sendMedia';
import {CatchEntity} from './catch.entity';

const variantSchema = string().oneOf(MEDIA_VARIANTS, 'invalid_choice');

const signatureQuerySchema = object({
  expires: number().default(0),
  signature: string().default(''),
});

type SignatureQuery = InferType<typeof signatureQuerySchema>;

@Controller('media')
export class CatchMediaController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: MediaStore,
    private readonly mediaUrls: MediaUrlsService,
  ) {}

  @Public()
  @Get(':mediaId/:variant')
  @ApiOperation({summary: 'Download a picture or video by its signed URL'})
  async getMedia(
    @IdParam('mediaId') mediaId: string,
    @ValidParam('variant', variantSchema) variant: MediaVariant,
    @ValidQuery(signatureQuerySchema) {expires, signature}: SignatureQuery,
    @Res() response: Response,
  ): Promise<void> {
    const key = {mediaId, variant};
    if (!this.mediaUrls.isSignatureValid(key, expires, signature)) {
      throw new ApiException<CatchErrorCode>(
        403,
        'media_url_invalid',
        'This URL has expired or has been altered',
      );
    }
    // A URL stops working when its catch is deleted, before the files are removed.
    const row = await this.dataSource.manager.findOne(CatchEntity, {
      select: {id: true, mediaContentType: true},
      where: {mediaId},
    });
    if (!row) {
      throw new NotFoundApiException();
    }
    const maxAgeSeconds = Math.floor(expires - Date.now() / 1000);
    response
      .type(variant === 'original' ? row.mediaContentType : 'image/jpeg')
      .set('Cache-Control', `private, max-age=${maxAgeSeconds}, immutable`);
    await sendMedia(response, this.store, key);
  }
}
