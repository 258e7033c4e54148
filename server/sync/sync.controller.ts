import {Controller, Get} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type SyncPage,
  type SyncQuery,
  syncQuerySchema,
} from '@tailspan/core/sync/sync';
import {CurrentUserId} from '../auth/auth.decorators';
import {ValidQuery} from '../http/input.decorators';
import {SyncService} from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @ApiOperation({summary: 'List the records that changed after a cursor'})
  getChanges(
    @CurrentUserId() userId: string,
    @ValidQuery(syncQuerySchema) {cursor}: SyncQuery,
  ): Promise<SyncPage> {
    return this.sync.getPage(userId, cursor || '0');
  }
}
