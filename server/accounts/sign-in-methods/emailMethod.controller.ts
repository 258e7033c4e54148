import {Controller, Delete, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import type {Account} from '@tailspan/core/accounts/account';
import {
  type EmailVerification,
  emailVerificationSchema,
} from '@tailspan/core/accounts/signInMethods';
import {
  type EmailLinkRequest,
  emailLinkRequestSchema,
} from '@tailspan/core/auth/auth';
import {CurrentUserId} from '../../auth/auth.decorators';
import {ValidBody, ValidQuery} from '../../http/input.decorators';
import {type Language, RequestLanguage} from '../../http/language.decorator';
import {ClientAddress} from '../../rate-limits/clientAddress.decorator';
import {EmailMethodService} from './emailMethod.service';

@Controller('auth/email')
export class EmailMethodController {
  constructor(private readonly emailMethod: EmailMethodService) {}

  @Post('send')
  @HttpCode(204)
  @ApiOperation({summary: 'Send a link to an email that is to be linked'})
  sendLink(
    @CurrentUserId() userId: string,
    @ValidBody(emailLinkRequestSchema) {email}: EmailLinkRequest,
    @ClientAddress() clientAddress: string,
    @RequestLanguage() language: Language,
  ): Promise<void> {
    return this.emailMethod.sendLink(userId, email, {clientAddress, language});
  }

  @Post('verify')
  @HttpCode(200)
  @ApiOperation({summary: 'Link an email by its link’s token'})
  linkEmail(
    @CurrentUserId() userId: string,
    @ValidBody(emailVerificationSchema) {token}: EmailVerification,
    @ClientAddress() clientAddress: string,
    @RequestLanguage() language: Language,
  ): Promise<Account> {
    return this.emailMethod.linkEmail(userId, token, {clientAddress, language});
  }

  @Delete()
  @ApiOperation({summary: 'Remove an email other than the last'})
  removeEmail(
    @CurrentUserId() userId: string,
    @ValidQuery(emailLinkRequestSchema) {email}: EmailLinkRequest,
    @RequestLanguage() language: Language,
  ): Promise<Account> {
    return this.emailMethod.removeEmail(userId, email, language);
  }
}
