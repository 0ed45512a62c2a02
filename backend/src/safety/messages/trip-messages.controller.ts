import type { Page, TripMessage } from '@adey/core';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../../auth/access';
import { UuidParam } from '../../common/uuid-param';
import type { UserRow } from '../../database/schema/users';
import { TripMessageDto } from './trip-messages.dto';
import { TripMessagesService } from './trip-messages.service';

@Controller('trips/:id/messages')
@Access('passenger', 'driver')
@AllowSuspendedOnTrip('id')
export class TripMessagesController {
  constructor(private readonly messages: TripMessagesService) {}

  @Get()
  async listMessages(
    @CurrentUser() user: UserRow,
    @UuidParam('id') tripId: string,
  ): Promise<Page<TripMessage>> {
    return { items: await this.messages.listMessages(user.id, tripId) };
  }

  @Post()
  sendMessage(
    @CurrentUser() user: UserRow,
    @UuidParam('id') tripId: string,
    @Body() dto: TripMessageDto,
  ): Promise<TripMessage> {
    return this.messages.sendMessage(user.id, tripId, dto);
  }
}
