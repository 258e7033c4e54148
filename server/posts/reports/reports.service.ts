import {Injectable} from '@nestjs/common';
import type {NewReport} from '@tailspan/core/posts/report';
import {DataSource, type EntityManager} from 'typeorm';
import {NotFoundApiException} from '../../http/api.exception';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {PostEntity} from '../entities/post.entity';
import {ReportEntity} from '../entities/report.entity';
import {assertAnglerKnown} from '../relationships/relationshipQueries';

const REPORTS_PER_ANGLER: RateLimit = {
  name: 'report',
  maxCount: 20,
  windowSeconds: 15 * 60,
};

const getCaption = async (
  manager: EntityManager,
  userId: string,
  postId: string,
): Promise<string> => {
  const post = await manager.findOneBy(PostEntity, {id: postId, userId});
  if (!post) {
    throw new NotFoundApiException();
  }
  return post.caption;
};

@Injectable()
export class ReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  /** Needs no current follow, so that removing a contest member does not prevent their report. */
  async createReport(reporterId: string, report: NewReport): Promise<void> {
    const {manager} = this.dataSource;
    const {anglerId, postId} = report;
    await this.rateLimiter.consume(REPORTS_PER_ANGLER, reporterId);
    await assertAnglerKnown(manager, reporterId, anglerId);
    const reportedCaption =
      postId === null ? null : await getCaption(manager, anglerId, postId);
    await manager
      .createQueryBuilder()
      .insert()
      .into(ReportEntity)
      .values({...report, reporterId, reportedCaption})
      .orIgnore()
      .execute();
  }
}
