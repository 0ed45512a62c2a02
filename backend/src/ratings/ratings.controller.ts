import { Body, Controller, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { RatingDto } from './ratings.dto';
import { RatingsService } from './ratings.service';

@Controller('trips/:id/rating')
export class RatingsController {
  constructor(private readonly ratings: RatingsService) {}

  @Post()
  @Access('passenger', 'driver')
  async rateTrip(
    @CurrentUser() user: UserRow,
    @UuidParam('id') tripId: string,
    @Body() body: RatingDto,
  ): Promise<object> {
    await this.ratings.rateTrip(user.id, tripId, body);
    return {};
  }
}
