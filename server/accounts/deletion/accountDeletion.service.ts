import {Injectable} from '@nestjs/common';
import type {Account} from '@tailspan/core/accounts/account';
import {DataSource, type EntityManager, In} from 'typeorm';
import {EmailLinkEntity} from '../../auth/emailLink.entity';
import {scheduleUserMediaRemoval} from '../../catches/mediaRemoval';
import {leaveAllContests} from '../../contests/members/membership';
import type {Language} from '../../http/language.decorator';
import {MailService} from '../../mail/mail.service';
import {RateLimiterService} from '../../rate-limits/rateLimiter.service';
import {lockAccount} from '../accountQueries';
import {DELETION_NOTICES} from '../notices/noticeText';
import {UserEntity} from '../user.entity';

/** Two anglers' cascades share rows, such as mutual follows, and would deadlock on them. */
const serializeDeletions = async (manager: EntityManager): Promise<void> => {
  await manager.query(
    "SELECT pg_advisory_xact_lock(hashtext('tailspan account deletion'))",
  );
};

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rateLimiter: RateLimiterService,
    private readonly mail: MailService,
  ) {}

  /** Rows and sessions are gone when this resolves. Files follow, by jobs of the same transaction. */
  async deleteAccount(userId: string, language: Language): Promise<void> {
    const {emails} = await this.dataSource.transaction(async manager => {
      await serializeDeletions(manager);
      const account = await lockAccount(manager, userId);
      await this.deleteRows(manager, account);
      return account;
    });
    // Sent once and allowed to fail, because a retry would have to store the address.
    await Promise.allSettled(
      emails.map(to => this.mail.sendMail({...DELETION_NOTICES[language], to})),
    );
  }

  private async deleteRows(
    manager: EntityManager,
    {id, emails, phone}: Account,
  ): Promise<void> {
    await leaveAllContests(manager, id);
    await scheduleUserMediaRemoval(manager, id);
    // Sign-in links and rate limits have no foreign key to users; every other table cascades.
    await manager.delete(EmailLinkEntity, {email: In(emails)});
    await this.rateLimiter.deleteCounters(
      manager,
      [id, ...emails].concat(phone ?? []),
    );
    await manager.delete(UserEntity, {id});
  }
}
