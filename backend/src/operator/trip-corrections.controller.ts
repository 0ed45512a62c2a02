import type { OperatorTrip } from '@adey/core';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { FareCorrectionDto, TripCorrectionDto } from './operator.dto';
import { TripCorrectionService } from './trip-correction.service';

@Controller('operator/trips/:id')
@Access('operator')
export class TripCorrectionsController {
  constructor(private readonly corrections: TripCorrectionService) {}

  @Post('cancel')
  @HttpCode(HttpStatus.OK)
  cancelTrip(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') tripId: string,
    @Body() body: TripCorrectionDto,
  ): Promise<OperatorTrip> {
    return this.corrections.correctTrip({
      ...body,
      correction: 'cancel',
      tripId,
      operatorId: operator.id,
    });
  }

  @Post('return-to-search')
  @HttpCode(HttpStatus.OK)
  returnToSearch(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') tripId: string,
    @Body() body: TripCorrectionDto,
  ): Promise<OperatorTrip> {
    return this.corrections.correctTrip({
      ...body,
      correction: 'return-to-search',
      tripId,
      operatorId: operator.id,
    });
  }

  @Post('end')
  @HttpCode(HttpStatus.OK)
  endTrip(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') tripId: string,
    @Body() body: TripCorrectionDto,
  ): Promise<OperatorTrip> {
    return this.corrections.correctTrip({
      ...body,
      correction: 'end',
      tripId,
      operatorId: operator.id,
    });
  }

  @Post('fare')
  @HttpCode(HttpStatus.OK)
  correctFare(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') tripId: string,
    @Body() body: FareCorrectionDto,
  ): Promise<OperatorTrip> {
    return this.corrections.correctTrip({
      ...body,
      correction: 'fare',
      tripId,
      operatorId: operator.id,
    });
  }

  @Post('review')
  @HttpCode(HttpStatus.OK)
  markReviewed(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') tripId: string,
    @Body() body: TripCorrectionDto,
  ): Promise<OperatorTrip> {
    return this.corrections.correctTrip({
      ...body,
      correction: 'review',
      tripId,
      operatorId: operator.id,
    });
  }
}
