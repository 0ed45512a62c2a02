import { ROLES } from '@adey/core';
import { Controller, Get, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../auth/access';
import { Refusal } from '../common/refusal';
import { UuidParam } from '../common/uuid-param';
import { DatabaseService } from '../database/database.service';
import type { UserRow } from '../database/schema/users';
import { canViewPhoto, findPhoto } from './photo-access';
import { PhotoStoreService } from './photo-store.service';

// A photo never changes under its id, and only the session that fetched it may reuse it.
const CACHE_HEADERS = { 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization' };

@Controller('photos')
export class PhotosController {
  constructor(
    private readonly database: DatabaseService,
    private readonly photoStore: PhotoStoreService,
  ) {}

  @Get(':id')
  @Access(...ROLES)
  @AllowSuspendedOnTrip()
  async getPhoto(
    @CurrentUser() user: UserRow,
    @UuidParam('id') id: string,
    @Res() response: Response,
  ): Promise<void> {
    const { db } = this.database;
    const photo = await findPhoto(db, id);
    if (!photo || !(await canViewPhoto(db, user, photo))) {
      throw new Refusal('not_found', `Photo ${id} was not found`);
    }
    const path = this.photoStore.getPhotoPath(photo.ownerId, id);
    response.sendFile(path, { headers: CACHE_HEADERS, dotfiles: 'allow' });
  }
}
