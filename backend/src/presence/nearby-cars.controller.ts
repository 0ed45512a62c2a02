import type { LatLng, Page } from '@adey/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access';
import { LatLngDto } from '../common/fields';
import { NearbyCarsService } from './nearby-cars.service';

function shuffleCars(cars: LatLng[]): LatLng[] {
  return cars
    .map((car) => ({ car, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ car }) => car);
}

@Controller('cars')
export class NearbyCarsController {
  constructor(private readonly nearbyCars: NearbyCarsService) {}

  @Get('nearby')
  @Access('passenger', 'operator')
  async listNearbyCars(@Query() centre: LatLngDto): Promise<Page<LatLng>> {
    return { items: shuffleCars(await this.nearbyCars.listNearbyCars(centre)) };
  }
}
