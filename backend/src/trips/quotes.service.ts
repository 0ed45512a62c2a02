import { estimateEtaMinutes, estimateTrip, isInsideServiceArea, type Quote } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../common/refusal';
import { FaresService } from '../fares/fares.service';
import { NearbyCarsService } from '../presence/nearby-cars.service';
import type { QuoteDto } from './trips.dto';

export function assertInsideServiceArea(stops: QuoteDto): void {
  for (const field of ['pickup', 'destination'] as const) {
    if (!isInsideServiceArea(stops[field])) {
      throw new Refusal('outside_service_area', `${field} is outside the service area`, {
        [field]: 'outside_service_area',
      });
    }
  }
}

@Injectable()
export class QuotesService {
  constructor(
    private readonly fares: FaresService,
    private readonly nearbyCars: NearbyCarsService,
  ) {}

  async createQuote(stops: QuoteDto): Promise<Quote> {
    assertInsideServiceArea(stops);
    const rates = await this.fares.getFareRates();
    const [nearestCar] = await this.nearbyCars.listNearbyCars(stops.pickup);
    return {
      ...estimateTrip(rates, stops.pickup, stops.destination),
      pickupEtaMin: nearestCar ? estimateEtaMinutes(nearestCar, stops.pickup) : null,
    };
  }
}
