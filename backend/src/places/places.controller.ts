import {
  ROLES,
  type Directions,
  type Page,
  type PlaceSearchResult,
  type ReverseGeocodeResult,
} from '@adey/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access';
import { LatLngDto } from '../common/fields';
import { DirectionsQueryDto, PlaceSearchQueryDto } from './places.dto';
import { PlacesService } from './places.service';

@Controller()
@Access(...ROLES)
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get('places/search')
  searchPlaces(@Query() { q = '', lat, lng }: PlaceSearchQueryDto): Page<PlaceSearchResult> {
    const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return { items: this.places.searchPlaces(q, position) };
  }

  @Get('places/reverse')
  reverseGeocode(@Query() point: LatLngDto): ReverseGeocodeResult {
    return this.places.reverseGeocode(point);
  }

  @Get('directions')
  getDirections(@Query() { from, to }: DirectionsQueryDto): Directions {
    return this.places.getDirections(from, to);
  }
}
