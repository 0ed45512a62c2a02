import type { Page, TrustedContact } from '@adey/core';
import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../../auth/access';
import { UuidParam } from '../../common/uuid-param';
import type { UserRow } from '../../database/schema/users';
import { NightSharingDto, TrustedContactDto } from './trusted-contacts.dto';
import { TrustedContactsService } from './trusted-contacts.service';

@Controller('trusted-contacts')
@Access('passenger', 'driver')
export class TrustedContactsController {
  constructor(private readonly contacts: TrustedContactsService) {}

  @Get()
  @AllowSuspendedOnTrip()
  async listContacts(@CurrentUser() user: UserRow): Promise<Page<TrustedContact>> {
    return { items: await this.contacts.listContacts(user.id) };
  }

  @Post()
  saveContact(
    @CurrentUser() user: UserRow,
    @Body() dto: TrustedContactDto,
  ): Promise<TrustedContact> {
    return this.contacts.saveContact(user, dto);
  }

  @Patch(':id')
  setNightSharing(
    @CurrentUser() user: UserRow,
    @UuidParam('id') id: string,
    @Body() dto: NightSharingDto,
  ): Promise<TrustedContact> {
    return this.contacts.setNightSharing(user.id, id, dto.sharesNightTrips);
  }

  @Delete(':id')
  deleteContact(
    @CurrentUser() user: UserRow,
    @UuidParam('id') id: string,
  ): Promise<TrustedContact> {
    return this.contacts.deleteContact(user.id, id);
  }
}
