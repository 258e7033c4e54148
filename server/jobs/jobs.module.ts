import {Global, Module} from '@nestjs/common';
import {ExpiredRowsService} from './expiredRows.service';
import {JobLeasesService} from './jobLeases.service';
import {JobRunnerService} from './jobRunner.service';

@Global()
@Module({
  providers: [JobRunnerService, JobLeasesService, ExpiredRowsService],
  exports: [JobRunnerService, ExpiredRowsService],
})
export class JobsModule {}
