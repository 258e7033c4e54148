import {Controller, Delete, Get, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {Page, PageQuery} from '@tailspan/core/api/paging';
import type {Entry, FlaggedEntry} from '@tailspan/core/contests/entry';
import {
  type EntryRequest,
  entryRequestSchema,
  offsetPageQuerySchema,
  type Rejection,
  rejectionSchema,
} from '@tailspan/core/contests/schemas';
import {CurrentUserId} from '../../auth/auth.decorators';
import {IdParam, ValidBody, ValidQuery} from '../../http/input.decorators';
import {EntriesService} from './entries.service';
import {ReviewService} from './review.service';

@Controller('contests/:id/entries')
export class EntriesController {
  constructor(
    private readonly entries: EntriesService,
    private readonly review: ReviewService,
  ) {}

  @Get()
  @ApiOperation({summary: "List the angler's own entries"})
  listOwnEntries(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<Entry[]> {
    return this.entries.listOwnEntries(userId, contestId);
  }

  @Post()
  @ApiOperation({summary: 'Enter a catch'})
  submitEntry(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @ValidBody(entryRequestSchema) {catchId}: EntryRequest,
  ): Promise<Entry> {
    return this.entries.submitEntry(userId, contestId, catchId);
  }

  @Delete(':entryId')
  @HttpCode(204)
  @ApiOperation({summary: 'Withdraw an own entry'})
  withdrawEntry(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @IdParam('entryId') entryId: string,
  ): Promise<void> {
    return this.entries.withdrawEntry(userId, contestId, entryId);
  }

  @Get('flagged')
  @ApiOperation({summary: 'List the entries that await review (organizer)'})
  listFlaggedEntries(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @ValidQuery(offsetPageQuerySchema) query: PageQuery,
  ): Promise<Page<FlaggedEntry>> {
    return this.review.listFlaggedEntries(userId, contestId, query);
  }

  @Post(':entryId/approval')
  @HttpCode(204)
  @ApiOperation({summary: 'Approve a flagged entry (organizer)'})
  approveEntry(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @IdParam('entryId') entryId: string,
  ): Promise<void> {
    return this.review.approveEntry(userId, contestId, entryId);
  }

  @Post(':entryId/rejection')
  @HttpCode(204)
  @ApiOperation({summary: 'Reject an entry permanently (organizer)'})
  rejectEntry(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @IdParam('entryId') entryId: string,
    @ValidBody(rejectionSchema) {reason}: Rejection,
  ): Promise<void> {
    return this.review.rejectEntry(userId, contestId, entryId, reason);
  }
}
