import {Controller, Delete, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type DeletionRequest,
  deletionRequestSchema,
  type DeletionResult,
  type LookupRequest,
  lookupRequestSchema,
  type LookupResult,
  type RecordRequest,
  recordRequestSchema,
  type RecordResult,
} from '@tailspan/core/science/recordRequests';
import {CurrentUserId, Public} from '../../auth/auth.decorators';
import {ValidBody} from '../../http/input.decorators';
import {ClientAddress} from '../../rate-limits/clientAddress.decorator';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {RecordsService} from './records.service';

const ANONYMOUS_REQUESTS_PER_CALLER: RateLimit = {
  name: 'science-secrets',
  maxCount: 600,
  windowSeconds: 60,
};

/** Lookup and deletion take no session, which would tie a list of records to an account. */
@Controller('science-records')
export class RecordsController {
  constructor(
    private readonly records: RecordsService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  @Post()
  @ApiOperation({summary: 'Make the anonymous record of an own catch'})
  createRecord(
    @CurrentUserId() userId: string,
    @ValidBody(recordRequestSchema) request: RecordRequest,
  ): Promise<RecordResult> {
    return this.records.createRecord(userId, request);
  }

  @Public()
  @Post('lookup')
  @HttpCode(200)
  @ApiOperation({summary: 'Find which secret hashes have a record'})
  async findUsedHashes(
    @ValidBody(lookupRequestSchema) {secretHashes}: LookupRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<LookupResult> {
    await this.rateLimiter.consume(
      ANONYMOUS_REQUESTS_PER_CALLER,
      clientAddress,
    );
    return this.records.findUsedHashes(secretHashes);
  }

  @Public()
  @Delete()
  @ApiOperation({summary: 'Delete records by their secrets'})
  async deleteRecords(
    @ValidBody(deletionRequestSchema) {secrets}: DeletionRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<DeletionResult> {
    await this.rateLimiter.consume(
      ANONYMOUS_REQUESTS_PER_CALLER,
      clientAddress,
    );
    return this.records.deleteRecords(secrets);
  }
}
