import {Global, Module} from '@nestjs/common';
import {RateLimiterService} from './rateLimiter.service';

@Global()
@Module({providers: [RateLimiterService], exports: [RateLimiterService]})
export class RateLimitsModule {}
