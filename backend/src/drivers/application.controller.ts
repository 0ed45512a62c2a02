import type { DriverProfile } from '@adey/core';
import { Body, Controller, Get, Put, UploadedFiles } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../auth/access';
import { DatabaseService } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import { encodePhoto } from '../photos/encode-photo';
import { AcceptPhotos, type UploadedPhotos } from '../photos/photo-upload';
import { ApplicationDto } from './application.dto';
import { ApplicationService } from './application.service';
import { getDriverProfile } from './driver-profile.queries';
import { toDriverProfileView } from './driver-profile.view';

@Controller('driver/application')
@Access('driver')
export class ApplicationController {
  constructor(
    private readonly database: DatabaseService,
    private readonly applications: ApplicationService,
  ) {}

  @Get()
  @AllowSuspendedOnTrip()
  async getApplication(@CurrentUser() user: UserRow): Promise<DriverProfile> {
    return toDriverProfileView(user, await getDriverProfile(this.database.db, user.id));
  }

  @Put()
  @AcceptPhotos('licencePhoto', 'portrait')
  async submitApplication(
    @CurrentUser() user: UserRow,
    @Body() fields: ApplicationDto,
    @UploadedFiles() files: UploadedPhotos<'licencePhoto' | 'portrait'>,
  ): Promise<DriverProfile> {
    const licencePhoto = files?.licencePhoto?.[0];
    const portrait = files?.portrait?.[0];
    const [licenceJpeg, portraitJpeg] = await Promise.all([
      licencePhoto && encodePhoto(licencePhoto, 'licence'),
      portrait && encodePhoto(portrait, 'portrait'),
    ]);
    return this.applications.submitApplication(user.id, { fields, licenceJpeg, portraitJpeg });
  }
}
