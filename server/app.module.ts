import {type DynamicModule, Module} from '@nestjs/common';
import {APP_FILTER} from '@nestjs/core';
import {AccountsModule} from './accounts/accounts.module';
import {AuthModule} from './auth/auth.module';
import {CatchesModule} from './catches/catches.module';
import {MEASURER} from './catches/measuring.service';
import {ContestsModule} from './contests/contests.module';
import {DatabaseModule} from './database/database.module';
import {HealthModule} from './health/health.module';
import {ApiExceptionFilter} from './http/apiException.filter';
import {JobsModule} from './jobs/jobs.module';
import {LoggingModule} from './logging/logging.module';
import {MailModule} from './mail/mail.module';
import {MediaModule} from './media/media.module';
import {PostsModule} from './posts/posts.module';
import {ProductsModule} from './products/products.module';
import {RateLimitsModule} from './rate-limits/rateLimits.module';
import {ScienceModule} from './science/science.module';
import {SETTINGS, type Settings} from './settings/settings';
import {SpeciesModule} from './species/species.module';
import {SyncModule} from './sync/sync.module';
import {TripsModule} from './trips/trips.module';
import type {Measurer} from './vision/measurer';

@Module({
  imports: [
    LoggingModule,
    DatabaseModule,
    JobsModule,
    MailModule,
    MediaModule,
    RateLimitsModule,
    SyncModule,
    HealthModule,
    AuthModule,
    AccountsModule,
    ProductsModule,
    SpeciesModule,
    CatchesModule,
    TripsModule,
    ContestsModule,
    PostsModule,
    ScienceModule,
  ],
  providers: [{provide: APP_FILTER, useClass: ApiExceptionFilter}],
})
export class AppModule {
  static register(settings: Settings, measurer: Measurer): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        {provide: SETTINGS, useValue: settings},
        {provide: MEASURER, useValue: measurer},
      ],
      exports: [SETTINGS, MEASURER],
    };
  }
}
