import type { Offer, Trip } from '@adey/core';
import { Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Access, CurrentIdentity } from '../auth/access';
import type { Identity } from '../auth/identity-cache.service';
import { UuidParam } from '../common/uuid-param';
import { OffersService } from './offers.service';

@Controller()
@Access('driver')
export class OffersController {
  constructor(private readonly offers: OffersService) {}

  @Get('driver/offer')
  async getCurrentOffer(@CurrentIdentity() driver: Identity): Promise<{ offer: Offer | null }> {
    return { offer: await this.offers.findCurrentOffer(driver.id) };
  }

  @Post('offers/:id/accept')
  @HttpCode(HttpStatus.OK)
  acceptOffer(
    @CurrentIdentity() driver: Identity,
    @UuidParam('id') offerId: string,
  ): Promise<Trip> {
    return this.offers.acceptOffer(driver.id, offerId);
  }

  @Post('offers/:id/decline')
  @HttpCode(HttpStatus.OK)
  async declineOffer(
    @CurrentIdentity() driver: Identity,
    @UuidParam('id') offerId: string,
  ): Promise<object> {
    await this.offers.declineOffer(driver.id, offerId);
    return {};
  }
}
