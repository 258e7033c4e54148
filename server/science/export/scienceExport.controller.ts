import {pipeline} from 'node:stream/promises';
import {Controller, Get, Res, UseGuards} from '@nestjs/common';
import {ApiOperation, ApiProduces} from '@nestjs/swagger';
import {
  type ExportQuery,
  exportQuerySchema,
} from '@tailspan/core/science/exportQuery';
import type {Response} from 'express';
import {Public} from '../../auth/auth.decorators';
import {createCsvStream} from '../../csv/csvWriter';
import {ignoreClientDisconnect} from '../../http/ignoreClientDisconnect';
import {ValidQuery} from '../../http/input.decorators';
import {OrganizationKeyGuard} from '../organizations/organizationKey.guard';
import {DARWIN_CORE_COLUMNS} from './darwinCore';
import {ScienceExportService} from './scienceExport.service';

@Controller('science-records')
export class ScienceExportController {
  constructor(private readonly scienceExport: ScienceExportService) {}

  @Public()
  @UseGuards(OrganizationKeyGuard)
  @Get()
  @ApiOperation({
    summary:
      "Stream the records as Darwin Core CSV; the bearer token is an organization's key",
  })
  @ApiProduces('text/csv')
  async exportRecords(
    @ValidQuery(exportQuerySchema) query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    const rows = await this.scienceExport.openRows(query);
    response.attachment('tailspan-occurrences.csv');
    await pipeline(rows, createCsvStream(DARWIN_CORE_COLUMNS), response).catch(
      ignoreClientDisconnect,
    );
  }
}
