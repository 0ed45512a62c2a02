import type { ShareLink } from '@adey/core';
import { Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../../auth/access';
import { UuidParam } from '../../common/uuid-param';
import type { UserRow } from '../../database/schema/users';
import { ShareLinksService } from './share-links.service';

@Controller('trips/:id/share')
@Access('passenger', 'driver')
@AllowSuspendedOnTrip('id')
export class ShareLinksController {
  constructor(private readonly shareLinks: ShareLinksService) {}

  @Post()
  shareTrip(@CurrentUser() user: UserRow, @UuidParam('id') tripId: string): Promise<ShareLink> {
    return this.shareLinks.shareTrip(user.id, tripId);
  }

  @Delete()
  @HttpCode(204)
  revokeTripLink(@CurrentUser() user: UserRow, @UuidParam('id') tripId: string): Promise<void> {
    return this.shareLinks.revokeTripLink(user.id, tripId);
  }
}
