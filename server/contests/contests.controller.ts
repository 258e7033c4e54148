import {Controller, Delete, Get, HttpCode, Post, Put} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {Page} from '@tailspan/core/api/paging';
import type {
  ContestDetails,
  ContestSettings,
} from '@tailspan/core/contests/contest';
import {
  contestSettingsSchema,
  type NewContest,
  newContestSchema,
  type SearchPageQuery,
  searchPageQuerySchema,
} from '@tailspan/core/contests/schemas';
import {CurrentUserId} from '../auth/auth.decorators';
import {IdParam, ValidBody, ValidQuery} from '../http/input.decorators';
import {ContestsService} from './contests.service';

@Controller('contests')
export class ContestsController {
  constructor(private readonly contests: ContestsService) {}

  @Get()
  @ApiOperation({
    summary: 'List the contests that the angler organizes or has joined',
  })
  listOwnContests(@CurrentUserId() userId: string): Promise<ContestDetails[]> {
    return this.contests.listOwnContests(userId);
  }

  @Get('public')
  @ApiOperation({
    summary: 'List public contests that have not ended, ending soonest first',
  })
  listPublicContests(
    @CurrentUserId() userId: string,
    @ValidQuery(searchPageQuerySchema) query: SearchPageQuery,
  ): Promise<Page<ContestDetails>> {
    return this.contests.listPublicContests(userId, query);
  }

  @Post()
  @ApiOperation({summary: 'Create a contest'})
  createContest(
    @CurrentUserId() userId: string,
    @ValidBody(newContestSchema) contest: NewContest,
  ): Promise<ContestDetails> {
    return this.contests.createContest(userId, contest);
  }

  @Get(':id')
  @ApiOperation({summary: 'Get a contest'})
  getContest(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<ContestDetails> {
    return this.contests.getContest(userId, contestId);
  }

  @Put(':id')
  @ApiOperation({summary: 'Replace the settings of a contest (organizer)'})
  editContest(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @ValidBody(contestSettingsSchema) settings: ContestSettings,
  ): Promise<ContestDetails> {
    return this.contests.editContest(userId, contestId, settings);
  }

  @Post(':id/invite-code')
  @HttpCode(200)
  @ApiOperation({summary: 'Replace the invite code (organizer)'})
  replaceInviteCode(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<ContestDetails> {
    return this.contests.replaceInviteCode(userId, contestId);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({summary: 'Delete a contest and its entries (organizer)'})
  deleteContest(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<void> {
    return this.contests.deleteContest(userId, contestId);
  }
}
