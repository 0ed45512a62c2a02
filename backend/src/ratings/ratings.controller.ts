import { Body, Controller, Post } from '@nestjs/common';
import { Access, CurrentIdentity } from '../auth/access';
import type { Identity } from '../auth/identity-cache.service';
import { UuidParam } from '../common/uuid-param';
import { RatingDto } from './ratings.dto';
import { RatingsService } from './ratings.service';

@Controller('trips/:id/rating')
export class RatingsController {
  constructor(private readonly ratings: RatingsService) {}

  @Post()
  @Access('passenger', 'driver')
  async rateTrip(
    @CurrentIdentity() user: Identity,
    @UuidParam('id') tripId: string,
    @Body() body: RatingDto,
  ): Promise<object> {
    await this.ratings.rateTrip(user.id, tripId, body);
    return {};
  }
}
