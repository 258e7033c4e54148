import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import {ApiSecurity} from '@nestjs/swagger';
import type {Request} from 'express';

export const IS_PUBLIC = Symbol('IS_PUBLIC');

export interface Session {
  userId: string;
  tokenHash: string;
}

export interface SessionRequest extends Request {
  session?: Session;
}

/** Opens a route, or a whole controller, to callers without a session. */
export const Public = () =>
  applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

const getSession = (context: ExecutionContext): Session => {
  const {session} = context.switchToHttp().getRequest<SessionRequest>();
  if (!session) {
    throw new Error('A @Public() route has no session');
  }
  return session;
};

export const CurrentSession = createParamDecorator((_data, context) =>
  getSession(context),
);

export const CurrentUserId = createParamDecorator(
  (_data, context) => getSession(context).userId,
);
