import {Injectable} from '@nestjs/common';
import type {SignInResult, VerifyRequest} from '@tailspan/core/auth/auth';
import type {EntityManager} from 'typeorm';
import {
  createAccount,
  findEmailOwnerId,
  getAccount,
  lockEmail,
} from '../accounts/accountQueries';
import {EmailLinksService} from './emailLinks.service';
import {SessionsService} from './sessions.service';

@Injectable()
export class SignInService {
  constructor(
    private readonly emailLinks: EmailLinksService,
    private readonly sessions: SessionsService,
  ) {}

  /** The first sign-in of an email creates its account. */
  signInByLink(
    {token, units = 'metric'}: VerifyRequest,
    clientAddress: string,
  ): Promise<SignInResult> {
    return this.emailLinks.redeemLink(
      {token, purpose: 'sign-in', userId: null, clientAddress},
      async (manager, email) => {
        await lockEmail(manager, email);
        const ownerId = await findEmailOwnerId(manager, email);
        const userId = ownerId ?? (await createAccount(manager, email, units));
        const result = await this.signInUser(manager, userId);
        return {...result, isNewAccount: ownerId === null};
      },
    );
  }

  /** Starts a session for an existing account whose owner has proved a sign-in method. */
  async signInUser(
    manager: EntityManager,
    userId: string,
  ): Promise<SignInResult> {
    return {
      sessionToken: await this.sessions.createSession(manager, userId),
      account: await getAccount(manager, userId),
      isNewAccount: false,
    };
  }
}
