import {Injectable} from '@nestjs/common';
import type {Account} from '@tailspan/core/accounts/account';
import type {PhoneVerification} from '@tailspan/core/accounts/signInMethods';
import type {SignInResult} from '@tailspan/core/auth/auth';
import {DataSource} from 'typeorm';
import {SignInService} from '../../auth/signIn.service';
import {isUniqueViolation} from '../../database/databaseErrors';
import type {Language} from '../../http/language.decorator';
import {findPhoneOwnerId, lockAccount} from '../accountQueries';
import {UserEntity} from '../user.entity';
import type {Caller} from './caller';
import {PhoneCodesService} from './phoneCodes.service';
import {publishMethodChanges} from './publishMethodChanges';
import {SignInMethodException} from './signInMethod.exception';

@Injectable()
export class PhoneMethodService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly codes: PhoneCodesService,
    private readonly signIn: SignInService,
  ) {}

  sendLinkCode(userId: string, phone: string, caller: Caller): Promise<void> {
    return this.codes.sendCode({purpose: 'link-phone', phone, userId}, caller);
  }

  /** Replaces the account's number. Only a caller who holds the number learns that it is in use. */
  async linkPhone(
    userId: string,
    {phone, code}: PhoneVerification,
    language: Language,
  ): Promise<Account> {
    await this.codes.redeemCode({purpose: 'link-phone', phone, userId}, code);
    try {
      return await this.setPhone(userId, phone, language);
    } catch (error) {
      throw isUniqueViolation(error)
        ? new SignInMethodException('phone_in_use')
        : error;
    }
  }

  removePhone(userId: string, language: Language): Promise<Account> {
    return this.setPhone(userId, null, language);
  }

  async sendSignInCode(phone: string, caller: Caller): Promise<void> {
    const userId = await findPhoneOwnerId(this.dataSource.manager, phone);
    await this.codes.sendCode({purpose: 'sign-in', phone, userId}, caller);
  }

  /** The scope names the number's current owner, so a code is invalidated when the number is removed. */
  async signInByCode({phone, code}: PhoneVerification): Promise<SignInResult> {
    const {manager} = this.dataSource;
    const userId = await findPhoneOwnerId(manager, phone);
    await this.codes.redeemCode({purpose: 'sign-in', phone, userId}, code);
    if (userId === null) {
      // The caller guessed a code that was never sent.
      throw new SignInMethodException('code_expired');
    }
    return this.signIn.signInUser(manager, userId);
  }

  private setPhone(
    userId: string,
    phone: string | null,
    language: Language,
  ): Promise<Account> {
    return this.dataSource.transaction(async manager => {
      const previousAccount = await lockAccount(manager, userId);
      await manager.update(UserEntity, {id: userId}, {phone});
      return publishMethodChanges(manager, previousAccount, language);
    });
  }
}
