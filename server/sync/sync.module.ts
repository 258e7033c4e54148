import {Global, Module} from '@nestjs/common';
import {SyncController} from './sync.controller';
import {SyncService} from './sync.service';

@Global()
@Module({
  controllers: [SyncController],
  providers: [SyncService],
  exports: [SyncService],
})
export class SyncModule {}
