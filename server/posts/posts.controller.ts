import {Controller, Delete, Get, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@tailspan/core/api/paging';
import {
  type NewPost,
  newPostSchema,
  type Post as PostResponse,
  type PostedCatchDetails,
} from '@tailspan/core/posts/post';
import {CurrentUserId} from '../auth/auth.decorators';
import {IdParam, ValidBody, ValidQuery} from '../http/input.decorators';
import {PostsService} from './posts.service';

@Controller('posts')
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Get()
  @ApiOperation({summary: 'List own and followed posts, newest first'})
  getFeed(
    @CurrentUserId() userId: string,
    @ValidQuery(pageQuerySchema) query: PageQuery,
  ): Promise<Page<PostResponse>> {
    return this.posts.getFeed(userId, query);
  }

  @Post()
  @ApiOperation({summary: 'Publish a post to accepted followers'})
  publishPost(
    @CurrentUserId() userId: string,
    @ValidBody(newPostSchema) post: NewPost,
  ): Promise<PostResponse> {
    return this.posts.publishPost(userId, post);
  }

  @Get(':id/catches/:catchId')
  @ApiOperation({summary: 'Get a posted catch with its full-size picture'})
  getPostedCatch(
    @CurrentUserId() userId: string,
    @IdParam() postId: string,
    @IdParam('catchId') catchId: string,
  ): Promise<PostedCatchDetails> {
    return this.posts.getPostedCatch(userId, postId, catchId);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({summary: 'Delete a post; its catches are kept'})
  deletePost(
    @CurrentUserId() userId: string,
    @IdParam() postId: string,
  ): Promise<void> {
    return this.posts.deletePost(userId, postId);
  }
}
