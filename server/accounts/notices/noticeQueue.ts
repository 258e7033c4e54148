import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';
import {enqueueJob} from '../../jobs/jobQueue';
import {NoticeEntity} from './notice.entity';
import type {Notice} from './noticeText';

export const NOTICE_JOB = 'send_account_notice';

const RETRY_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export interface NoticePayload {
  noticeId: string;
}

/** Sends the notice once the transaction commits, retrying through an SMTP outage. */
export const enqueueNotice = async (
  manager: EntityManager,
  userId: string,
  recipient: string,
  notice: Notice,
): Promise<void> => {
  const noticeId = randomUUID();
  await manager.insert(NoticeEntity, {
    ...notice,
    id: noticeId,
    userId,
    recipient,
    expiresAt: new Date(Date.now() + RETRY_PERIOD_MS),
  });
  await enqueueJob(manager, NOTICE_JOB, {noticeId} satisfies NoticePayload);
};
