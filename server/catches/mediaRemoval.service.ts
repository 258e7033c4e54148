import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {JobRunnerService} from '../jobs/jobRunner.service';
import {MediaStore} from '../media/mediaStore';
import {CatchEntity} from './catch.entity';
import {REMOVE_MEDIA_JOB, type RemoveMediaPayload} from './mediaRemoval';

@Injectable()
export class MediaRemovalService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: MediaStore,
    private readonly jobRunner: JobRunnerService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler<RemoveMediaPayload>(
      REMOVE_MEDIA_JOB,
      ({mediaId}) => this.removeUnreferencedMedia(mediaId),
    );
  }

  async removeUnreferencedMedia(mediaId: string): Promise<void> {
    if (!(await this.dataSource.manager.existsBy(CatchEntity, {mediaId}))) {
      await this.store.removeMedia(mediaId);
    }
  }
}
