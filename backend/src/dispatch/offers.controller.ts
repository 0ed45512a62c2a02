import type { Offer, Trip } from '@adey/core';
import { Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Access, CurrentCaller } from '../auth/access';
import type { Caller } from '../auth/caller-cache.service';
import { UuidParam } from '../common/uuid-param';
import { OffersService } from './offers.service';

@Controller()
@Access('driver')
export class OffersController {
  constructor(private readonly offers: OffersService) {}

  @Get('driver/offer')
  async getCurrentOffer(@CurrentCaller() driver: Caller): Promise<{ offer: Offer | null }> {
    return { offer: await this.offers.findCurrentOffer(driver.id) };
  }

  @Post('offers/:id/accept')
  @HttpCode(HttpStatus.OK)
  acceptOffer(@CurrentCaller() driver: Caller, @UuidParam('id') offerId: string): Promise<Trip> {
    return this.offers.acceptOffer(driver.id, offerId);
  }

  @Post('offers/:id/decline')
  @HttpCode(HttpStatus.OK)
  async declineOffer(
    @CurrentCaller() driver: Caller,
    @UuidParam('id') offerId: string,
  ): Promise<object> {
    await this.offers.declineOffer(driver.id, offerId);
    return {};
  }
}
