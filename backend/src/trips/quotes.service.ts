import { estimateEtaMinutes, estimateTrip, type Quote } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { FaresService } from '../fares/fares.service';
import { assertInsideServiceArea } from '../places/service-area';
import { NearbyCarsService } from '../presence/nearby-cars.service';
import type { QuoteDto } from './trips.dto';

@Injectable()
export class QuotesService {
  constructor(
    private readonly fares: FaresService,
    private readonly nearbyCars: NearbyCarsService,
  ) {}

  async createQuote({ pickup, destination }: QuoteDto): Promise<Quote> {
    assertInsideServiceArea({ pickup, destination });
    const rates = await this.fares.getFareRates();
    const [nearestCar] = await this.nearbyCars.listNearbyCars(pickup);
    return {
      ...estimateTrip(rates, pickup, destination),
      pickupEtaMin: nearestCar ? estimateEtaMinutes(nearestCar, pickup) : null,
    };
  }
}
