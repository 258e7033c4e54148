import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {ExpiredRowsService} from '../../jobs/expiredRows.service';
import {JobRunnerService} from '../../jobs/jobRunner.service';
import {MailService} from '../../mail/mail.service';
import {NoticeEntity} from './notice.entity';
import {NOTICE_JOB, type NoticePayload} from './noticeQueue';

@Injectable()
export class NoticeSenderService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mail: MailService,
    private readonly jobRunner: JobRunnerService,
    private readonly expiredRows: ExpiredRowsService,
  ) {}

  onModuleInit(): void {
    this.expiredRows.registerEntity(NoticeEntity);
    this.jobRunner.registerHandler<NoticePayload>(NOTICE_JOB, ({noticeId}) =>
      this.sendNotice(noticeId),
    );
  }

  private async sendNotice(id: string): Promise<void> {
    const {manager} = this.dataSource;
    const notice = await manager.findOneBy(NoticeEntity, {id});
    if (notice) {
      const {recipient, subject, text} = notice;
      await this.mail.sendMail({to: recipient, subject, text});
      await manager.delete(NoticeEntity, {id});
    }
  }
}
