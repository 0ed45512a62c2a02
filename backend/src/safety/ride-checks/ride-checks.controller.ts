import { RIDE_CHECK_ANSWERS, type RideCheck, type RideCheckAnswer } from '@adey/core';
import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../../auth/access';
import { EnumField } from '../../common/fields';
import { UuidParam } from '../../common/uuid-param';
import type { UserRow } from '../../database/schema/users';
import { RideChecksService } from './ride-checks.service';

class RideCheckAnswerDto {
  @EnumField(RIDE_CHECK_ANSWERS)
  answer!: RideCheckAnswer;
}

@Controller('trips/:id/check')
@Access('passenger', 'driver')
@AllowSuspendedOnTrip('id')
export class RideChecksController {
  constructor(private readonly rideChecks: RideChecksService) {}

  @Get()
  async findCheck(
    @CurrentUser() user: UserRow,
    @UuidParam('id') tripId: string,
  ): Promise<{ check: RideCheck | null }> {
    return { check: await this.rideChecks.findCheck(user.id, tripId) };
  }

  @Post()
  @HttpCode(204)
  answerCheck(
    @CurrentUser() user: UserRow,
    @UuidParam('id') tripId: string,
    @Body() { answer }: RideCheckAnswerDto,
  ): Promise<void> {
    return this.rideChecks.answerCheck(user, tripId, answer);
  }
}
