import { ROLES, type User } from '@adey/core';
import { Body, Controller, Delete, Get, Patch, Post, Put, UploadedFiles } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import {
  Access,
  AllowSuspendedOnTrip,
  AnySession,
  CurrentSession,
  CurrentUser,
} from '../auth/access';
import type { Session } from '../auth/session.service';
import { createSuspendedRefusal } from '../auth/user.queries';
import { toUserView } from '../auth/user.view';
import { Refusal } from '../common/refusal';
import type { UserRow } from '../database/schema/users';
import { encodePhoto } from '../photos/encode-photo';
import { AcceptPhotos, type UploadedPhotos } from '../photos/photo-upload';
import { AccountDeletionService } from './account-deletion.service';
import { AccountPhotoDto, SignUpDto, UpdateAccountDto } from './account.dto';
import { AccountService } from './account.service';

@Controller('account')
@Access(...ROLES)
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly deletion: AccountDeletionService,
  ) {}

  @Post()
  @AnySession()
  signUp(@CurrentSession() session: Session, @Body() request: SignUpDto): Promise<User> {
    if (session.user?.status === 'suspended') throw createSuspendedRefusal();
    return this.accounts.signUp(session.contact, request);
  }

  @Get()
  @AllowSuspendedOnTrip()
  getAccount(@CurrentUser() user: UserRow): User {
    return toUserView(user);
  }

  @Patch()
  updateAccount(@CurrentUser() user: UserRow, @Body() changes: UpdateAccountDto): Promise<User> {
    return this.accounts.updateAccount(user.id, changes);
  }

  @Delete()
  deleteAccount(@CurrentUser() user: UserRow): Promise<User> {
    return this.deletion.deleteAccount(user.id);
  }

  @Put('photo')
  @AcceptPhotos('photo')
  @ApiBody({ type: AccountPhotoDto })
  async replacePhoto(
    @CurrentUser() user: UserRow,
    @UploadedFiles() files: UploadedPhotos<'photo'>,
  ): Promise<User> {
    const photo = files?.photo?.[0];
    if (!photo)
      throw new Refusal('invalid_input', 'The file photo is required', { photo: 'required' });
    return this.accounts.updateAccount(user.id, {
      photoJpeg: await encodePhoto(photo, 'portrait'),
    });
  }

  @Delete('photo')
  removePhoto(@CurrentUser() user: UserRow): Promise<User> {
    return this.accounts.removePhoto(user.id);
  }
}
