import type { DriverPresence } from '@adey/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentCaller } from '../auth/access';
import type { Caller } from '../auth/caller-cache.service';
import { PresenceDto } from './presence.dto';
import { PresenceService, toPresenceView } from './presence.service';

@Controller('driver/presence')
@Access('driver')
@AllowSuspendedOnTrip()
export class PresenceController {
  constructor(private readonly presence: PresenceService) {}

  @Get()
  async getPresence(@CurrentCaller() driver: Caller): Promise<DriverPresence> {
    return toPresenceView(await this.presence.findPresence(driver.id));
  }

  @Put()
  async updatePresence(
    @CurrentCaller() driver: Caller,
    @Body() body: PresenceDto,
  ): Promise<DriverPresence> {
    await this.presence.updatePresence(driver.id, body);
    return this.getPresence(driver);
  }
}
