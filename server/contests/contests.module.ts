import {Module} from '@nestjs/common';
import {ContestsController} from './contests.controller';
import {ContestsService} from './contests.service';
import {ContestSyncService} from './contestSync.service';
import {EntriesController} from './entries/entries.controller';
import {EntriesService} from './entries/entries.service';
import {ReviewService} from './entries/review.service';
import {LeaderboardController} from './leaderboard/leaderboard.controller';
import {LeaderboardService} from './leaderboard/leaderboard.service';
import {RankingCacheService} from './leaderboard/rankingCache.service';
import {MembersController} from './members/members.controller';
import {MembersService} from './members/members.service';

@Module({
  controllers: [
    ContestsController,
    EntriesController,
    LeaderboardController,
    MembersController,
  ],
  providers: [
    ContestsService,
    ContestSyncService,
    EntriesService,
    LeaderboardService,
    MembersService,
    RankingCacheService,
    ReviewService,
  ],
})
export class ContestsModule {}
