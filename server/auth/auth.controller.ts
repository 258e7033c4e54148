import {Controller, Delete, Get, HttpCode, Post} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type EmailLinkRequest,
  emailLinkRequestSchema,
  linkTokenSchema,
  type SignInResult,
  type VerifyRequest,
  verifyRequestSchema,
} from '@tailspan/core/auth/auth';
import {object, string} from 'yup';
import {ValidBody, ValidParam, ValidQuery} from '../http/input.decorators';
import {type Language, RequestLanguage} from '../http/language.decorator';
import {ClientAddress} from '../rate-limits/clientAddress.decorator';
import {
  CurrentSession,
  CurrentUserId,
  Public,
  type Session,
} from './auth.decorators';
import {EMAIL_LINK_PURPOSES, type EmailLinkPurpose} from './emailLink.entity';
import {EmailLinksService} from './emailLinks.service';
import {SessionsService} from './sessions.service';
import {SignInService} from './signIn.service';

const purposeSchema = string().oneOf(EMAIL_LINK_PURPOSES, 'invalid_choice');
const linkQuerySchema = object({token: linkTokenSchema});

@Controller('auth')
export class AuthController {
  constructor(
    private readonly emailLinks: EmailLinksService,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @Post('email-link')
  @HttpCode(204)
  @ApiOperation({summary: 'Email a one-time sign-in link'})
  sendEmailLink(
    @ValidBody(emailLinkRequestSchema) {email}: EmailLinkRequest,
    @ClientAddress() clientAddress: string,
    @RequestLanguage() language: Language,
  ): Promise<void> {
    return this.emailLinks.sendLink({
      email,
      purpose: 'sign-in',
      userId: null,
      clientAddress,
      language,
    });
  }

  @Public()
  @Get('link/:purpose')
  @ApiOperation({
    summary: 'Show the page that opens the app; the token stays valid',
  })
  getLinkPage(
    @ValidParam('purpose', purposeSchema) purpose: EmailLinkPurpose,
    @ValidQuery(linkQuerySchema) {token}: {token: string},
    @RequestLanguage() language: Language,
  ): string {
    return this.emailLinks.renderLinkPage(purpose, language, token);
  }

  @Public()
  @Post('verify')
  @HttpCode(200)
  @ApiOperation({summary: 'Exchange a link’s token for a session'})
  verifyEmailLink(
    @ValidBody(verifyRequestSchema) request: VerifyRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<SignInResult> {
    return this.signIn.signInByLink(request, clientAddress);
  }

  @Delete('session')
  @HttpCode(204)
  @ApiOperation({summary: 'Sign out on this phone'})
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.revokeSession(session);
  }

  @Delete('sessions')
  @HttpCode(204)
  @ApiOperation({summary: 'Sign out everywhere'})
  signOutEverywhere(@CurrentUserId() userId: string): Promise<void> {
    return this.sessions.revokeAllSessions(userId);
  }
}
