import type { DriverPresence } from '@adey/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../auth/access';
import type { UserRow } from '../database/schema/users';
import { PresenceDto } from './presence.dto';
import { PresenceService, toPresenceView } from './presence.service';

@Controller('driver/presence')
@Access('driver')
@AllowSuspendedOnTrip()
export class PresenceController {
  constructor(private readonly presence: PresenceService) {}

  @Get()
  async getPresence(@CurrentUser() driver: UserRow): Promise<DriverPresence> {
    return toPresenceView(await this.presence.findPresence(driver.id));
  }

  @Put()
  async updatePresence(
    @CurrentUser() driver: UserRow,
    @Body() body: PresenceDto,
  ): Promise<DriverPresence> {
    await this.presence.updatePresence(driver.id, body);
    return this.getPresence(driver);
  }
}
