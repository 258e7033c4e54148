import {Injectable} from '@nestjs/common';
import type {Account} from '@tailspan/core/accounts/account';
import {MAX_EMAIL_COUNT} from '@tailspan/core/accounts/signInMethods';
import {DataSource, type EntityManager} from 'typeorm';
import {EmailLinksService} from '../../auth/emailLinks.service';
import type {Language} from '../../http/language.decorator';
import {findEmailOwnerId, lockAccount, lockEmail} from '../accountQueries';
import {UserEmailEntity} from '../userEmail.entity';
import type {Caller} from './caller';
import {publishMethodChanges} from './publishMethodChanges';
import {SignInMethodException} from './signInMethod.exception';

/** Does nothing if the account already has the email. */
const addEmail = async (
  manager: EntityManager,
  {id: userId, emails}: Account,
  email: string,
): Promise<void> => {
  if (emails.includes(email)) {
    return;
  }
  if (emails.length >= MAX_EMAIL_COUNT) {
    throw new SignInMethodException('too_many_emails');
  }
  await lockEmail(manager, email);
  if ((await findEmailOwnerId(manager, email)) !== null) {
    throw new SignInMethodException('email_in_use');
  }
  await manager.insert(UserEmailEntity, {email, userId, createdAt: new Date()});
};

@Injectable()
export class EmailMethodService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly emailLinks: EmailLinksService,
  ) {}

  sendLink(userId: string, email: string, caller: Caller): Promise<void> {
    return this.emailLinks.sendLink({
      ...caller,
      purpose: 'link-email',
      userId,
      email,
    });
  }

  /** Only a caller who reads the address learns that it is in use. */
  linkEmail(
    userId: string,
    token: string,
    {clientAddress, language}: Caller,
  ): Promise<Account> {
    return this.emailLinks.redeemLink(
      {token, purpose: 'link-email', userId, clientAddress},
      async (manager, email) => {
        const previousAccount = await lockAccount(manager, userId);
        await addEmail(manager, previousAccount, email);
        return publishMethodChanges(manager, previousAccount, language);
      },
    );
  }

  /** Does nothing if the account does not have the email. */
  removeEmail(
    userId: string,
    email: string,
    language: Language,
  ): Promise<Account> {
    return this.dataSource.transaction(async manager => {
      const previousAccount = await lockAccount(manager, userId);
      if (previousAccount.emails.every(ownEmail => ownEmail === email)) {
        throw new SignInMethodException('last_email');
      }
      await manager.delete(UserEmailEntity, {email, userId});
      return publishMethodChanges(manager, previousAccount, language);
    });
  }
}
