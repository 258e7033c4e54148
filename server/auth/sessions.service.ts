import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {
  type PreparedStatement,
  queryPrepared,
} from '../database/preparedStatement';
import {ExpiredRowsService} from '../jobs/expiredRows.service';
import type {Session} from './auth.decorators';
import {SessionEntity} from './session.entity';
import {generateToken, hashToken} from './tokens';

const DAY_MS = 24 * 60 * 60 * 1000;
// Longer than a year, so that an angler who fishes one trip a season stays signed in.
const IDLE_LIFETIME_MS = 400 * DAY_MS;

const SELECT_SESSION: PreparedStatement = {
  name: 'select_session',
  text: `SELECT user_id AS "userId", expires_at AS "expiresAt" FROM sessions
       WHERE token_hash = $1 AND expires_at > now()`,
};

const getNewExpiry = (): Date => new Date(Date.now() + IDLE_LIFETIME_MS);

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly expiredRows: ExpiredRowsService,
  ) {}

  onModuleInit(): void {
    this.expiredRows.registerEntity(SessionEntity);
  }

  /** Returns the session token, of which only the hash is stored. */
  async createSession(manager: EntityManager, userId: string): Promise<string> {
    const token = generateToken();
    await manager.insert(SessionEntity, {
      tokenHash: hashToken(token),
      userId,
      expiresAt: getNewExpiry(),
    });
    return token;
  }

  /** Costs one indexed read, plus one write a day to extend the session. */
  async findSession(token: string): Promise<Session | null> {
    const tokenHash = hashToken(token);
    const [row] = await queryPrepared<
      Pick<SessionEntity, 'userId' | 'expiresAt'>
    >(this.dataSource.manager, SELECT_SESSION, [tokenHash]);
    if (!row) {
      return null;
    }
    const expiresAt = getNewExpiry();
    if (expiresAt.getTime() - row.expiresAt.getTime() > DAY_MS) {
      await this.dataSource.manager.update(
        SessionEntity,
        {tokenHash},
        {expiresAt},
      );
    }
    return {userId: row.userId, tokenHash};
  }

  async revokeSession({tokenHash}: Session): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, {tokenHash});
  }

  async revokeAllSessions(userId: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, {userId});
  }
}
