import type { DriverProfile, User } from '@adey/core';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import {
  ApproveDto,
  GrantOperatorDto,
  OptionalReasonDto,
  ReasonDto,
  RejectDto,
} from './operator.dto';
import { UserActionsService } from './user-actions.service';

@Controller('operator')
@Access('operator')
export class UserActionsController {
  constructor(private readonly actions: UserActionsService) {}

  @Post('applications/:userId/approve')
  @HttpCode(HttpStatus.OK)
  approveApplication(
    @CurrentUser() operator: UserRow,
    @UuidParam('userId') userId: string,
    @Body() body: ApproveDto,
  ): Promise<DriverProfile> {
    return this.actions.approveApplication({ ...body, userId, operatorId: operator.id });
  }

  @Post('applications/:userId/reject')
  @HttpCode(HttpStatus.OK)
  rejectApplication(
    @CurrentUser() operator: UserRow,
    @UuidParam('userId') userId: string,
    @Body() body: RejectDto,
  ): Promise<DriverProfile> {
    return this.actions.rejectApplication({ ...body, userId, operatorId: operator.id });
  }

  @Post('users/:id/suspend')
  @HttpCode(HttpStatus.OK)
  suspendUser(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') userId: string,
    @Body() body: ReasonDto,
  ): Promise<User> {
    return this.actions.suspendUser({ ...body, userId, operatorId: operator.id });
  }

  @Post('users/:id/reinstate')
  @HttpCode(HttpStatus.OK)
  reinstateUser(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') userId: string,
    @Body() body: OptionalReasonDto,
  ): Promise<User> {
    return this.actions.reinstateUser({ ...body, userId, operatorId: operator.id });
  }

  @Post('operators')
  grantOperator(@CurrentUser() operator: UserRow, @Body() grant: GrantOperatorDto): Promise<User> {
    return this.actions.grantOperator(operator, grant);
  }

  @Post('operators/:id/revoke')
  @HttpCode(HttpStatus.OK)
  revokeOperator(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') userId: string,
    @Body() body: ReasonDto,
  ): Promise<User> {
    return this.actions.revokeOperator({ ...body, userId, operatorId: operator.id });
  }
}
