import {
  ROLES,
  type Page,
  type ReleasedTrip,
  type Trip,
  type TripPoint,
  type TripPosition,
} from '@adey/core';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentIdentity, CurrentUser } from '../auth/access';
import type { Identity } from '../auth/identity-cache.service';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { TripBookingService } from './trip-booking.service';
import { TripListService } from './trip-list.service';
import { TripPositionService } from './trip-position.service';
import { TripStatusService } from './trip-status.service';
import { TripTrackService } from './trip-track.service';
import { CreateTripDto, StatusChangeDto, TripListQueryDto, TripPointsDto } from './trips.dto';

@Controller('trips')
@Access(...ROLES)
export class TripsController {
  constructor(
    private readonly booking: TripBookingService,
    private readonly tripList: TripListService,
    private readonly tripStatus: TripStatusService,
    private readonly tripPosition: TripPositionService,
    private readonly tripTrack: TripTrackService,
  ) {}

  @Post()
  @Access('passenger')
  createTrip(@CurrentIdentity() passenger: Identity, @Body() body: CreateTripDto): Promise<Trip> {
    return this.booking.createTrip(passenger, body);
  }

  @Get()
  @AllowSuspendedOnTrip()
  listTrips(@CurrentUser() user: UserRow, @Query() query: TripListQueryDto): Promise<Page<Trip>> {
    // A suspended user sees only the trip that she is finishing.
    return this.tripList.listTrips(user, user.status === 'suspended' ? { scope: 'open' } : query);
  }

  @Get(':id')
  @AllowSuspendedOnTrip('id')
  getTrip(@CurrentIdentity() user: Identity, @UuidParam('id') tripId: string): Promise<Trip> {
    return this.tripList.getTrip(user.id, tripId);
  }

  @Post(':id/status')
  @HttpCode(HttpStatus.OK)
  @AllowSuspendedOnTrip('id')
  changeStatus(
    @CurrentIdentity() user: Identity,
    @UuidParam('id') tripId: string,
    @Body() body: StatusChangeDto,
  ): Promise<Trip | ReleasedTrip> {
    return this.tripStatus.changeStatus(user.id, tripId, body);
  }

  @Get(':id/position')
  @AllowSuspendedOnTrip('id')
  async getPosition(
    @CurrentIdentity() user: Identity,
    @UuidParam('id') tripId: string,
  ): Promise<{ position: TripPosition | null }> {
    return { position: await this.tripPosition.findTripPosition(user.id, tripId) };
  }

  @Post(':id/points')
  @HttpCode(HttpStatus.OK)
  @Access('driver')
  @AllowSuspendedOnTrip('id')
  async addPoints(
    @CurrentIdentity() driver: Identity,
    @UuidParam('id') tripId: string,
    @Body() body: TripPointsDto,
  ): Promise<object> {
    const points = body.points.map((point) => ({ ...point, at: point.at.toISOString() }));
    await this.tripTrack.addPoints({ driverId: driver.id, tripId, points });
    return {};
  }

  @Get(':id/points')
  @AllowSuspendedOnTrip('id')
  async getTrack(
    @CurrentIdentity() user: Identity,
    @UuidParam('id') tripId: string,
  ): Promise<Page<TripPoint>> {
    return { items: await this.tripTrack.getTrack(user.id, tripId) };
  }
}
