import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import {
  ACCESS_RULE_KEY,
  NEEDS_SESSION_KEY,
  SUSPENSION_EXCEPTION_KEY,
  type AccessRule,
  type AuthenticatedRequest,
  type SuspensionException,
} from './access';
import { IdentityCacheService } from './identity-cache.service';
import { getBearerToken, SessionService } from './session.service';
import { createSuspendedRefusal, findFinishableTripIds } from './user.queries';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
    private readonly identityCache: IdentityCacheService,
    private readonly database: DatabaseService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.getMetadata<AccessRule>(ACCESS_RULE_KEY, context) ?? [];
    if (rule === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = getBearerToken(request.headers.authorization) ?? '';
    if (rule === 'session') {
      request.session = await this.sessions.authenticateToken(token);
      return true;
    }

    const needsSession = this.reflector.get<boolean>(NEEDS_SESSION_KEY, context.getHandler());
    const cachedIdentity = needsSession ? undefined : this.identityCache.findIdentity(token);
    request.identity = cachedIdentity ?? (await this.loadAdmittedUser(token, request, context));
    if (!rule.includes(request.identity.role)) {
      throw new Refusal('wrong_role', `The route does not admit the role ${request.identity.role}`);
    }
    return true;
  }

  /** Also sets `request.session`. */
  private async loadAdmittedUser(
    token: string,
    request: AuthenticatedRequest,
    context: ExecutionContext,
  ): Promise<UserRow> {
    const { generation } = this.identityCache;
    request.session = await this.sessions.authenticateToken(token);
    const { user, renewalDueAt } = request.session;
    if (!user) throw new Refusal('sign_up_required', 'The session has no account yet');
    if (user.status === 'suspended' && !(await this.hasSuspensionException(user, context))) {
      throw createSuspendedRefusal();
    }
    this.identityCache.addIdentity(token, user, renewalDueAt, generation);
    return user;
  }

  private async hasSuspensionException(user: UserRow, context: ExecutionContext): Promise<boolean> {
    const exception = this.getMetadata<SuspensionException>(SUSPENSION_EXCEPTION_KEY, context);
    if (!exception) return false;
    const tripIds = await findFinishableTripIds(this.database.db, user);
    if (!exception.tripIdParam) return tripIds.length > 0;
    const { params } = context.switchToHttp().getRequest<AuthenticatedRequest>();
    return tripIds.includes(String(params[exception.tripIdParam]).toLowerCase());
  }

  private getMetadata<Value>(key: string, context: ExecutionContext): Value | undefined {
    return this.reflector.getAllAndOverride(key, [context.getHandler(), context.getClass()]);
  }
}
