import type { DriverPresence } from '@adey/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentIdentity } from '../auth/access';
import type { Identity } from '../auth/identity-cache.service';
import { PresenceDto } from './presence.dto';
import { PresenceService, toPresenceView } from './presence.service';

@Controller('driver/presence')
@Access('driver')
@AllowSuspendedOnTrip()
export class PresenceController {
  constructor(private readonly presence: PresenceService) {}

  @Get()
  async getPresence(@CurrentIdentity() driver: Identity): Promise<DriverPresence> {
    return toPresenceView(await this.presence.findPresence(driver.id));
  }

  @Put()
  async updatePresence(
    @CurrentIdentity() driver: Identity,
    @Body() body: PresenceDto,
  ): Promise<DriverPresence> {
    await this.presence.updatePresence(driver.id, body);
    return this.getPresence(driver);
  }
}
