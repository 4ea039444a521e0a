import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { InjectRepository } from '@nestjs/typeorm';
import dayjs from 'dayjs';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { LessThan, MoreThan, Repository } from 'typeorm';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
import { ApiError } from '../errors/api-error.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import type { UserStatus } from '../users/user.entity.js';
import type { AccessTokenDto, TokensDto } from './auth.schemas.js';
import type { AccountState, Caller } from './caller.js';
import { Session } from './session.entity.js';

const SESSION_IDLE_LIFETIME_DAYS = 90;

const SELECT_CALLER_SQL = `
  SELECT sessions.account_id AS "userId", users.status
  FROM sessions LEFT JOIN users ON users.id = sessions.account_id
  WHERE sessions.id = :sessionId`;

const getSessionExpiry = (): Date => dayjs().add(SESSION_IDLE_LIFETIME_DAYS, 'day').toDate();
const hashRefreshToken = (refreshToken: string): string => hash('sha256', refreshToken, 'base64url');

function getAccountState(status: UserStatus | null): AccountState {
  if (status === null) return 'onboarding';
  return status === 'active' ? 'active' : 'suspended';
}

@Injectable()
export class SessionsService {
  constructor(
    @InjectRepository(Session) private readonly sessions: Repository<Session>,
    private readonly jwt: JwtService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async createSession(accountId: string): Promise<TokensDto> {
    const refreshToken = randomBytes(32).toString('base64url');
    const session = { id: randomUUID(), accountId };
    await this.sessions.insert({
      ...session,
      refreshTokenHash: hashRefreshToken(refreshToken),
      expiresAt: getSessionExpiry(),
    });
    return { userId: accountId, accessToken: this.signAccessToken(session), refreshToken };
  }

  /** The refresh token does not rotate, so a client that lost the response can repeat the request. */
  async refreshSession(refreshToken: string): Promise<AccessTokenDto> {
    const session = await this.sessions.findOneBy({
      refreshTokenHash: hashRefreshToken(refreshToken),
      expiresAt: MoreThan(new Date()),
    });
    if (!session) throw new ApiError('refresh_token_invalid', 'refreshToken is unknown, revoked or expired');
    await this.sessions.update(session.id, { expiresAt: getSessionExpiry() });
    return { accessToken: this.signAccessToken(session) };
  }

  /** The session's device token is removed by a cascading foreign key. */
  async revokeSession(sessionId: string): Promise<void> {
    await this.sessions.delete(sessionId);
    this.realtime.disconnectSession(sessionId);
  }

  async authenticateToken(accessToken: unknown): Promise<Caller> {
    return this.getSessionCaller(this.verifyAccessToken(accessToken));
  }

  async getSessionCaller(sessionId: string): Promise<Caller> {
    const [row] = await runStatement<{ userId: string; status: UserStatus | null }>(
      this.sessions.manager,
      prepareStatement(SELECT_CALLER_SQL, { sessionId }),
    );
    if (!row || row.status === 'deletion_requested') {
      throw new ApiError('unauthorized', `Session ${sessionId} is revoked`);
    }
    return { userId: row.userId, sessionId, accountState: getAccountState(row.status) };
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.sessions.delete({ expiresAt: LessThan(new Date()) });
  }

  private signAccessToken(session: Pick<Session, 'id' | 'accountId'>): string {
    return this.jwt.sign({ sub: session.accountId, sid: session.id });
  }

  /** Returns the id of the token's session. */
  private verifyAccessToken(accessToken: unknown): string {
    try {
      return this.jwt.verify<{ sid: string }>(accessToken as string).sid;
    } catch {
      throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
    }
  }
}
