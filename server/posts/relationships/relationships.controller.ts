import {Controller, Delete, Get, HttpCode, Put} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type RelatedAnglerPage,
  type Relationship,
  type RelationshipQuery,
  relationshipQuerySchema,
} from '@tailspan/core/posts/relationship';
import {CurrentUserId} from '../../auth/auth.decorators';
import {IdParam, ValidQuery} from '../../http/input.decorators';
import {RelationshipsService} from './relationships.service';

@Controller()
export class RelationshipsController {
  constructor(private readonly relationships: RelationshipsService) {}

  @Get('relationships')
  @ApiOperation({summary: 'List requests, followers, follows or blocks'})
  listRelatedAnglers(
    @CurrentUserId() userId: string,
    @ValidQuery(relationshipQuerySchema) query: RelationshipQuery,
  ): Promise<RelatedAnglerPage> {
    return this.relationships.listRelatedAnglers(userId, query);
  }

  @Get('relationships/:anglerId')
  @ApiOperation({summary: 'Get the relationship with one angler'})
  getRelationship(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<Relationship> {
    return this.relationships.getRelationship(userId, anglerId);
  }

  @Put('following/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Ask to follow a member of a shared contest'})
  requestFollow(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.relationships.requestFollow(userId, anglerId);
  }

  @Delete('following/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Unfollow an angler, or cancel the request'})
  unfollowAngler(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.relationships.deleteFollow({
      followerId: userId,
      followeeId: anglerId,
    });
  }

  @Put('followers/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Accept a follow request'})
  acceptFollower(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.relationships.acceptFollower(userId, anglerId);
  }

  @Delete('followers/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Remove a follower, or decline the request'})
  removeFollower(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.relationships.deleteFollow({
      followerId: anglerId,
      followeeId: userId,
    });
  }

  @Put('blocks/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Block an angler, ending both follows'})
  blockAngler(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.relationships.blockAngler(userId, anglerId);
  }

  @Delete('blocks/:anglerId')
  @HttpCode(204)
  @ApiOperation({summary: 'Unblock an angler; no follow is restored'})
  unblockAngler(
    @CurrentUserId() userId: string,
    @IdParam('anglerId') anglerId: string,
  ): Promise<void> {
    return this.relationships.unblockAngler(userId, anglerId);
  }
}
