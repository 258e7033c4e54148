import {Controller, Delete, Get, HttpCode, Put} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@tailspan/core/api/paging';
import type {Trip, TripPoints} from '@tailspan/core/trips/trip';
import {
  batchIndexSchema,
  pointBatchSchema,
  type TripUpload,
  tripUploadSchema,
} from '@tailspan/core/trips/tripSchemas';
import {CurrentUserId} from '../auth/auth.decorators';
import {
  IdParam,
  ValidBody,
  ValidParam,
  ValidQuery,
} from '../http/input.decorators';
import {TripsService} from './trips.service';

@Controller('trips')
export class TripsController {
  constructor(private readonly trips: TripsService) {}

  @Get()
  @ApiOperation({summary: 'List own trips, newest first'})
  listTrips(
    @CurrentUserId() userId: string,
    @ValidQuery(pageQuerySchema) query: PageQuery,
  ): Promise<Page<Trip>> {
    return this.trips.listTrips(userId, query);
  }

  @Get(':id')
  @ApiOperation({summary: 'Get the summary of an own trip'})
  getTrip(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<Trip> {
    return this.trips.getTrip(userId, id);
  }

  @Put(':id')
  @ApiOperation({summary: 'Store the summary of an ended trip'})
  storeTrip(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @ValidBody(tripUploadSchema) upload: TripUpload,
  ): Promise<Trip> {
    return this.trips.storeTrip(userId, id, upload);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({summary: 'Delete a trip and its points; its catches are kept'})
  deleteTrip(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<void> {
    return this.trips.deleteTrip(userId, id);
  }

  @Get(':id/points')
  @ApiOperation({summary: 'Get every stored point of an own trip'})
  getPoints(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<TripPoints> {
    return this.trips.getPoints(userId, id);
  }

  @Put(':id/points/:batchIndex')
  @HttpCode(204)
  @ApiOperation({summary: 'Store one batch of the points of a trip'})
  storePointBatch(
    @CurrentUserId() userId: string,
    @IdParam() tripId: string,
    @ValidParam('batchIndex', batchIndexSchema) batchIndex: number,
    @ValidBody(pointBatchSchema) {points}: TripPoints,
  ): Promise<void> {
    return this.trips.storePointBatch({userId, tripId, batchIndex, points});
  }
}
