import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Req,
} from '@nestjs/common';
import {ApiBody, ApiConsumes, ApiOperation} from '@nestjs/swagger';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@tailspan/core/api/paging';
import type {Catch} from '@tailspan/core/catches/catch';
import {
  type CatchEdit,
  catchEditSchema,
  catchUploadSchema,
  UPLOAD_MEDIA_FIELD,
  UPLOAD_METADATA_FIELD,
} from '@tailspan/core/catches/catchSchemas';
import type {Request} from 'express';
import {CurrentUserId} from '../auth/auth.decorators';
import {IdParam, ValidBody, ValidQuery} from '../http/input.decorators';
import {toOpenApiSchema} from '../http/openApi';
import {CatchesService} from './catches.service';
import {CatchUploadService} from './catchUpload.service';
import {CatchWeatherService} from './catchWeather.service';
import {MeasurementWaiterService} from './measurementWaiter.service';

@Controller('catches')
export class CatchesController {
  constructor(
    private readonly catches: CatchesService,
    private readonly uploads: CatchUploadService,
    private readonly waiter: MeasurementWaiterService,
    private readonly catchWeather: CatchWeatherService,
  ) {}

  @Post()
  @ApiOperation({summary: 'Upload a photo or video and measure it'})
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: [UPLOAD_METADATA_FIELD, UPLOAD_MEDIA_FIELD],
      properties: {
        [UPLOAD_METADATA_FIELD]: toOpenApiSchema(catchUploadSchema),
        [UPLOAD_MEDIA_FIELD]: {type: 'string', format: 'binary'},
      },
    },
  })
  async uploadCatch(
    @CurrentUserId() userId: string,
    @Req() request: Request,
  ): Promise<Catch> {
    const id = await this.uploads.uploadCatch(userId, request);
    await this.waiter.waitForMeasurement(id);
    return this.catches.getCatch(userId, id);
  }

  @Get()
  @ApiOperation({summary: 'List catches, newest capture first'})
  listCatches(
    @CurrentUserId() userId: string,
    @ValidQuery(pageQuerySchema) query: PageQuery,
  ): Promise<Page<Catch>> {
    return this.catches.listCatches(userId, query);
  }

  @Get(':id')
  @ApiOperation({summary: 'Get a catch, with current media URLs'})
  getCatch(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<Catch> {
    return this.catches.getCatch(userId, id);
  }

  @Patch(':id')
  @ApiOperation({summary: 'Change the given fields of a catch'})
  editCatch(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @ValidBody(catchEditSchema) edit: CatchEdit,
  ): Promise<Catch> {
    return this.catches.editCatch(userId, id, edit);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({summary: 'Delete a catch permanently'})
  deleteCatch(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<void> {
    return this.catches.deleteCatch(userId, id);
  }

  @Post(':id/weather')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Look up the weather at the time and location of a catch',
  })
  async lookUpWeather(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<Catch> {
    await this.catchWeather.lookUpWeather(userId, id);
    return this.catches.getCatch(userId, id);
  }
}
