import {setTimeout as sleep} from 'node:timers/promises';
import {Controller, Get, type OnModuleDestroy} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {DataSource} from 'typeorm';
import {Public} from '../auth/auth.decorators';
import {ApiException} from '../http/api.exception';
import {JobRunnerService} from '../jobs/jobRunner.service';
import {MediaStore} from '../media/mediaStore';

const CHECK_TIMEOUT_MS = 3000;
const HEALTHY = {status: 'ok'} as const;

const assertHealthy = (isHealthy: boolean, message: string): void => {
  if (!isHealthy) {
    throw new ApiException(503, 'service_unavailable', message);
  }
};

const isResolvedInTime = (check: Promise<unknown>): Promise<boolean> =>
  Promise.race([
    check.then(
      () => true,
      () => false,
    ),
    sleep(CHECK_TIMEOUT_MS, false, {ref: false}),
  ]);

@Public()
@Controller('health')
export class HealthController implements OnModuleDestroy {
  private isShuttingDown = false;

  constructor(
    private readonly dataSource: DataSource,
    private readonly store: MediaStore,
    private readonly jobRunner: JobRunnerService,
  ) {}

  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  @Get('live')
  @ApiOperation({summary: 'Check that the process needs no restart'})
  checkLiveness(): typeof HEALTHY {
    assertHealthy(
      this.isShuttingDown || this.jobRunner.isHealthy(),
      'The job runner has exited',
    );
    return HEALTHY;
  }

  @Get('ready')
  @ApiOperation({summary: 'Check that the process can serve requests'})
  async checkReadiness(): Promise<typeof HEALTHY> {
    assertHealthy(!this.isShuttingDown, 'The server is shutting down');
    const [isDatabaseUp, isStoreUp] = await Promise.all([
      isResolvedInTime(this.dataSource.query('SELECT 1')),
      isResolvedInTime(this.store.checkAccess()),
    ]);
    assertHealthy(isDatabaseUp, 'The database is unreachable');
    assertHealthy(isStoreUp, 'The media store is unreachable');
    return HEALTHY;
  }
}
