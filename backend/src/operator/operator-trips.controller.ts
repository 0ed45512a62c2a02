import type { CallerHistory, OperatorTrip, OperatorTripDetail, Page, Trip } from '@adey/core';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { TripBookingService } from '../trips/trip-booking.service';
import { CallerQueryDto, CallerTripDto, OpenTripQueryDto, PastTripQueryDto } from './operator.dto';
import { TripDetailService } from './trip-detail.service';
import { TripSearchService } from './trip-search.service';

@Controller('operator')
@Access('operator')
export class OperatorTripsController {
  constructor(
    private readonly search: TripSearchService,
    private readonly detail: TripDetailService,
    private readonly booking: TripBookingService,
  ) {}

  @Get('trips')
  listOpenTrips(@Query() query: OpenTripQueryDto): Promise<Page<OperatorTrip>> {
    return this.search.listOpenTrips(query);
  }

  @Get('past-trips')
  listPastTrips(@Query() query: PastTripQueryDto): Promise<Page<OperatorTrip>> {
    return this.search.listPastTrips(query);
  }

  @Get('trips/:id')
  getTripDetail(@UuidParam('id') tripId: string): Promise<OperatorTripDetail> {
    return this.detail.getTripDetail(tripId);
  }

  @Get('callers')
  getCallerHistory(@Query() { phone }: CallerQueryDto): Promise<CallerHistory> {
    return this.search.getCallerHistory(phone);
  }

  @Post('trips')
  bookCallerTrip(@CurrentUser() operator: UserRow, @Body() request: CallerTripDto): Promise<Trip> {
    return this.booking.createTrip(operator, request);
  }
}
