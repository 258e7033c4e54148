import {Controller, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {type NewReport, newReportSchema} from '@tailspan/core/posts/report';
import {CurrentUserId} from '../../auth/auth.decorators';
import {ValidBody} from '../../http/input.decorators';
import {ReportsService} from './reports.service';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @HttpCode(204)
  @ApiOperation({summary: 'Report a post or an angler to the operator'})
  createReport(
    @CurrentUserId() userId: string,
    @ValidBody(newReportSchema) report: NewReport,
  ): Promise<void> {
    return this.reports.createReport(userId, report);
  }
}
