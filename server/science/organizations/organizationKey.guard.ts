import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type {Request} from 'express';
import {DataSource} from 'typeorm';
import {parseBearerToken} from '../../auth/auth.guard';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {ScienceException} from '../science.exception';
import {findOrganizationByKey} from './organizationQueries';

/** Low, because comparing frequent exports would reveal when each record arrived. */
export const EXPORTS_PER_ORGANIZATION: RateLimit = {
  name: 'science-export',
  maxCount: 100,
  windowSeconds: 24 * 60 * 60,
};

/** Requires an organization's key as the bearer token, and counts the request against its limit. */
@Injectable()
export class OrganizationKeyGuard implements CanActivate {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const {headers} = context.switchToHttp().getRequest<Request>();
    const key = parseBearerToken(headers.authorization);
    const organization = key
      ? await findOrganizationByKey(this.dataSource.manager, key)
      : null;
    if (!organization) {
      throw new ScienceException('organization_key_invalid');
    }
    await this.rateLimiter.consume(EXPORTS_PER_ORGANIZATION, organization.id);
    return true;
  }
}
