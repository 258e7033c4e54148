import {Controller, Delete, Get, HttpCode, Post, Put} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {Page} from '@tailspan/core/api/paging';
import type {
  ContestDetails,
  ContestMember,
} from '@tailspan/core/contests/contest';
import {
  type JoinRequest,
  joinRequestSchema,
  type SearchPageQuery,
  searchPageQuerySchema,
} from '@tailspan/core/contests/schemas';
import {CurrentUserId} from '../../auth/auth.decorators';
import {IdParam, ValidBody, ValidQuery} from '../../http/input.decorators';
import {ClientAddress} from '../../rate-limits/clientAddress.decorator';
import {MembersService} from './members.service';

@Controller('contests')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Post('join')
  @HttpCode(200)
  @ApiOperation({summary: 'Join a private contest by its invite code'})
  joinByInviteCode(
    @CurrentUserId() userId: string,
    @ClientAddress() clientAddress: string,
    @ValidBody(joinRequestSchema) {inviteCode}: JoinRequest,
  ): Promise<ContestDetails> {
    return this.members.joinByInviteCode(userId, clientAddress, inviteCode);
  }

  @Put(':id/membership')
  @ApiOperation({summary: 'Join a public contest'})
  joinPublicContest(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<ContestDetails> {
    return this.members.joinPublicContest(userId, contestId);
  }

  @Delete(':id/membership')
  @HttpCode(204)
  @ApiOperation({summary: 'Leave a contest, withdrawing all entries'})
  leaveContest(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
  ): Promise<void> {
    return this.members.leaveContest(userId, contestId);
  }

  @Get(':id/members')
  @ApiOperation({summary: 'List the members, earliest first (organizer)'})
  listMembers(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @ValidQuery(searchPageQuerySchema) query: SearchPageQuery,
  ): Promise<Page<ContestMember>> {
    return this.members.listMembers(userId, contestId, query);
  }

  @Delete(':id/members/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Remove a member permanently (organizer)'})
  removeMember(
    @CurrentUserId() userId: string,
    @IdParam() contestId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.members.removeMember(userId, contestId, anglerId);
  }
}
