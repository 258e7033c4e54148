import {Controller, Get, StreamableFile} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {PageQuery} from '@tailspan/core/api/paging';
import type {
  CountedEntries,
  Leaderboard,
} from '@tailspan/core/contests/leaderboard';
import {leaderboardQuerySchema} from '@tailspan/core/contests/schemas';
import {CurrentUserId} from '../../auth/auth.decorators';
import {IdParam, ValidQuery} from '../../http/input.decorators';
import {LeaderboardService} from './leaderboard.service';

@Controller('contests/:id')
export class LeaderboardController {
  constructor(private readonly leaderboard: LeaderboardService) {}

  @Get('leaderboard')
  @ApiOperation({
    summary: "Get a page of the leaderboard and the angler's own row",
  })
  getLeaderboard(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @ValidQuery(leaderboardQuerySchema) query: PageQuery,
  ): Promise<Leaderboard> {
    return this.leaderboard.getLeaderboard(userId, contestId, query);
  }

  @Get('leaderboard/:anglerId')
  @ApiOperation({summary: "List an angler's counted entries, best first"})
  getCountedEntries(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<CountedEntries> {
    return this.leaderboard.getCountedEntries(userId, contestId, anglerId);
  }

  @Get('results.csv')
  @ApiOperation({summary: 'Download the results as CSV (organizer)'})
  async exportResults(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<StreamableFile> {
    const csv = await this.leaderboard.exportResults(userId, contestId);
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="results.csv"',
    });
  }
}
