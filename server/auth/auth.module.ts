import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {AuthController} from './auth.controller';
import {AuthGuard} from './auth.guard';
import {EmailLinksService} from './emailLinks.service';
import {SessionsService} from './sessions.service';
import {SignInService} from './signIn.service';

@Module({
  controllers: [AuthController],
  providers: [
    EmailLinksService,
    SessionsService,
    SignInService,
    {provide: APP_GUARD, useClass: AuthGuard},
  ],
  exports: [EmailLinksService, SessionsService, SignInService],
})
export class AuthModule {}
