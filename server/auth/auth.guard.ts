import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {UnauthenticatedApiException} from '../http/api.exception';
import {IS_PUBLIC, type SessionRequest} from './auth.decorators';
import {SessionsService} from './sessions.service';

export const parseBearerToken = (authorization = ''): string | undefined =>
  /^Bearer +(\S+)$/i.exec(authorization)?.[1];

/** Requires a session on every route that is not marked @Public(). */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(IS_PUBLIC, targets)) {
      return true;
    }
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = parseBearerToken(request.headers.authorization);
    const session = token ? await this.sessions.findSession(token) : null;
    if (!session) {
      throw new UnauthenticatedApiException();
    }
    request.session = session;
    return true;
  }
}
