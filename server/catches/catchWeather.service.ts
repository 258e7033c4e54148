import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {CatchErrorCode} from '@tailspan/core/catches/catch';
import {isWeatherLookupAutomatic} from '@tailspan/core/catches/weather';
import {DataSource, type EntityManager} from 'typeorm';
import {ApiException} from '../http/api.exception';
import {enqueueJob} from '../jobs/jobQueue';
import {JobRunnerService} from '../jobs/jobRunner.service';
import {
  type RateLimit,
  RateLimiterService,
} from '../rate-limits/rateLimiter.service';
import {lockUsers} from '../sync/changeLog';
import {WeatherService} from '../weather/weather.service';
import {CatchEntity} from './catch.entity';
import {getOwnCatch, updateCatch} from './catchQueries';

const WEATHER_JOB = 'add_catch_weather';
const MAX_AUTOMATIC_ATTEMPTS = 5;

const LOOKUPS_PER_USER: RateLimit = {
  name: 'weather-lookup',
  maxCount: 120,
  windowSeconds: 60 * 60,
};

interface WeatherPayload {
  catchId: string;
}

const createUnavailableException = () =>
  new ApiException<CatchErrorCode>(
    503,
    'weather_unavailable',
    'The weather for this catch is not available',
  );

/** Adds weather in a job of its own, so that a weather fault cannot delay or fail a measurement. */
@Injectable()
export class CatchWeatherService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly weather: WeatherService,
    private readonly rateLimiter: RateLimiterService,
    private readonly jobRunner: JobRunnerService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler<WeatherPayload>(
      WEATHER_JOB,
      ({catchId}, attemptNumber) => this.runLookupJob(catchId, attemptNumber),
    );
  }

  /** Schedules a lookup if the catch has a location and was captured within the last hour. */
  async scheduleLookup(
    manager: EntityManager,
    row: CatchEntity,
  ): Promise<void> {
    const phoneTime = new Date(Date.now() + row.clockOffsetMs);
    if (
      this.weather.isConfigured() &&
      row.lat !== null &&
      isWeatherLookupAutomatic(
        row.capturedAt.toISOString(),
        phoneTime.toISOString(),
      )
    ) {
      const payload: WeatherPayload = {catchId: row.id};
      await enqueueJob(manager, WEATHER_JOB, payload);
    }
  }

  /** "Look up weather": applies to a catch of any age. */
  async lookUpWeather(userId: string, catchId: string): Promise<void> {
    const row = await getOwnCatch(this.dataSource.manager, userId, catchId);
    if (row.lat === null) {
      throw new ApiException<CatchErrorCode>(
        422,
        'location_missing',
        'This catch has no location',
      );
    }
    await this.rateLimiter.consume(LOOKUPS_PER_USER, userId);
    await this.addMissingWeather(row);
  }

  private async runLookupJob(id: string, attemptNumber: number): Promise<void> {
    const row = await this.dataSource.manager.findOneBy(CatchEntity, {id});
    if (row && attemptNumber <= MAX_AUTOMATIC_ATTEMPTS) {
      await this.addMissingWeather(row);
    }
  }

  private async addMissingWeather(row: CatchEntity): Promise<void> {
    const {id, userId, lat, lon, capturedAt} = row;
    if (row.weather || lat === null || lon === null) {
      return;
    }
    const weather = await this.weather.findWeather(lat, lon, capturedAt);
    if (!weather) {
      throw createUnavailableException();
    }
    await this.dataSource.transaction(async manager => {
      await lockUsers(manager, [userId]);
      // No match if the catch was moved, deleted or failed during the lookup.
      const current = await manager.findOneBy(CatchEntity, {id, lat, lon});
      if (current) {
        await updateCatch(manager, current, {weather});
      }
    });
  }
}
