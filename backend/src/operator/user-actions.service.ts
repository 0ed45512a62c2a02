import type { AuditAction, DriverProfile, User } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { OperatorRoleService } from '../account/operator-role.service';
import { SuspensionService } from '../account/suspension.service';
import { AuditService } from '../audit/audit.service';
import { toUserView } from '../auth/user.view';
import { DatabaseService, type Transaction } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import { ApprovalService, type Review } from '../drivers/approval.service';
import type { GrantOperatorDto } from './operator.dto';

interface UserAction {
  operatorId: string;
  userId: string;
  reason?: string;
}

/** Runs each action of an operator on an account in one transaction with its audit entry. */
@Injectable()
export class UserActionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly approval: ApprovalService,
    private readonly suspension: SuspensionService,
    private readonly operatorRole: OperatorRoleService,
    private readonly audit: AuditService,
  ) {}

  approveApplication(review: Review): Promise<DriverProfile> {
    return this.runAudited('application_approved', review, (tx) =>
      this.approval.approveApplication(tx, review),
    );
  }

  rejectApplication(review: Review & { reason: string }): Promise<DriverProfile> {
    return this.runAudited('application_rejected', review, (tx) =>
      this.approval.rejectApplication(tx, review),
    );
  }

  suspendUser(action: UserAction): Promise<User> {
    return this.runAudited('user_suspended', action, (tx) =>
      this.suspension.suspendUser(tx, action.userId).then(toUserView),
    );
  }

  reinstateUser(action: UserAction): Promise<User> {
    return this.runAudited('user_reinstated', action, (tx) =>
      this.suspension.reinstateUser(tx, action.userId).then(toUserView),
    );
  }

  revokeOperator(action: UserAction): Promise<User> {
    return this.runAudited('operator_revoked', action, (tx) =>
      this.operatorRole.revokeOperator(tx, action.userId).then(toUserView),
    );
  }

  grantOperator({ id: operatorId, language }: UserRow, grant: GrantOperatorDto): Promise<User> {
    return this.database.runTransaction(async (tx) => {
      const user = await this.operatorRole.grantOperator(tx, { ...grant, language });
      await this.audit.recordEntry(tx, {
        action: 'operator_granted',
        operatorId,
        subjectUserId: user.id,
      });
      return toUserView(user);
    });
  }

  private runAudited<Result>(
    action: AuditAction,
    { operatorId, userId, reason }: UserAction,
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (tx) => {
      const result = await work(tx);
      await this.audit.recordEntry(tx, { action, operatorId, subjectUserId: userId, reason });
      return result;
    });
  }
}
