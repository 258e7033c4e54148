import {Global, Module} from '@nestjs/common';
import {SETTINGS, type Settings} from '../settings/settings';
import {createPrivateDirectory} from './createPrivateDirectory';
import {DirectoryMediaStore} from './directoryMediaStore';
import {MediaStore} from './mediaStore';
import {MediaUrlsService} from './mediaUrls.service';
import {createS3Client, S3MediaStore} from './s3MediaStore';
import {TemporaryFilesService} from './temporaryFiles.service';

const openMediaStore = async (settings: Settings): Promise<MediaStore> => {
  if (settings.S3_BUCKET) {
    return new S3MediaStore(createS3Client(settings), settings.S3_BUCKET);
  }
  await createPrivateDirectory(settings.MEDIA_DIRECTORY);
  return new DirectoryMediaStore(settings.MEDIA_DIRECTORY);
};

@Global()
@Module({
  providers: [
    {provide: MediaStore, useFactory: openMediaStore, inject: [SETTINGS]},
    MediaUrlsService,
    TemporaryFilesService,
  ],
  exports: [MediaStore, MediaUrlsService, TemporaryFilesService],
})
export class MediaModule {}
