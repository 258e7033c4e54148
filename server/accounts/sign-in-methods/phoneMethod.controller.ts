import {Controller, Delete, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {Account} from '@tailspan/core/accounts/account';
import {
  type PhoneCodeRequest,
  phoneCodeRequestSchema,
  type PhoneVerification,
  phoneVerificationSchema,
} from '@tailspan/core/accounts/signInMethods';
import type {SignInResult} from '@tailspan/core/auth/auth';
import {CurrentUserId, Public} from '../../auth/auth.decorators';
import {ValidBody} from '../../http/input.decorators';
import {type Language, RequestLanguage} from '../../http/language.decorator';
import {ClientAddress} from '../../rate-limits/clientAddress.decorator';
import {PhoneMethodService} from './phoneMethod.service';

@Controller('auth/phone')
export class PhoneMethodController {
  constructor(private readonly phoneMethod: PhoneMethodService) {}

  @Post('send')
  @HttpCode(204)
  @ApiOperation({summary: 'Send a code to a number that is to be linked'})
  sendLinkCode(
    @CurrentUserId() userId: string,
    @ValidBody(phoneCodeRequestSchema) {phone}: PhoneCodeRequest,
    @ClientAddress() clientAddress: string,
    @RequestLanguage() language: Language,
  ): Promise<void> {
    return this.phoneMethod.sendLinkCode(userId, phone, {
      clientAddress,
      language,
    });
  }

  @Post('verify')
  @HttpCode(200)
  @ApiOperation({summary: 'Link a number by its code'})
  linkPhone(
    @CurrentUserId() userId: string,
    @ValidBody(phoneVerificationSchema) verification: PhoneVerification,
    @RequestLanguage() language: Language,
  ): Promise<Account> {
    return this.phoneMethod.linkPhone(userId, verification, language);
  }

  @Delete()
  @ApiOperation({summary: 'Remove the linked number'})
  removePhone(
    @CurrentUserId() userId: string,
    @RequestLanguage() language: Language,
  ): Promise<Account> {
    return this.phoneMethod.removePhone(userId, language);
  }

  @Public()
  @Post('sign-in/send')
  @HttpCode(204)
  @ApiOperation({
    summary: 'Send a sign-in code, or a notice that no account has the number',
  })
  sendSignInCode(
    @ValidBody(phoneCodeRequestSchema) {phone}: PhoneCodeRequest,
    @ClientAddress() clientAddress: string,
    @RequestLanguage() language: Language,
  ): Promise<void> {
    return this.phoneMethod.sendSignInCode(phone, {clientAddress, language});
  }

  @Public()
  @Post('sign-in/verify')
  @HttpCode(200)
  @ApiOperation({summary: 'Exchange a sign-in code for a session'})
  signInByCode(
    @ValidBody(phoneVerificationSchema) verification: PhoneVerification,
  ): Promise<SignInResult> {
    return this.phoneMethod.signInByCode(verification);
  }
}
