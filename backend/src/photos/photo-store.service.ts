import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Settings } from '../common/settings';
import { StartupError } from '../common/startup-error';
import type { Transaction } from '../database/database.service';

/** Keeps each account's photos in a directory of its own, so that deletion misses none. */
@Injectable()
export class PhotoStoreService implements OnModuleInit {
  constructor(private readonly settings: Settings) {}

  async onModuleInit(): Promise<void> {
    const { photoDirectory } = this.settings;
    try {
      await mkdir(photoDirectory, { recursive: true, mode: 0o700 });
      await access(photoDirectory, constants.W_OK);
    } catch {
      throw new StartupError(`PHOTO_DIRECTORY (${photoDirectory}) is not a writable directory.`);
    }
  }

  /** Returns the new photo's id. The file of `replacedPhotoId` is removed once `tx` commits. */
  async savePhoto(
    tx: Transaction,
    ownerId: string,
    jpeg: Buffer,
    replacedPhotoId?: string | null,
  ): Promise<string> {
    const photoId = randomUUID();
    await mkdir(this.getOwnerDirectory(ownerId), { recursive: true, mode: 0o700 });
    await writeFile(this.getPhotoPath(ownerId, photoId), jpeg, { flush: true });
    if (replacedPhotoId) this.deletePhotoAfterCommit(tx, ownerId, replacedPhotoId);
    return photoId;
  }

  deletePhotoAfterCommit(tx: Transaction, ownerId: string, photoId: string): void {
    tx.afterCommit(() => rm(this.getPhotoPath(ownerId, photoId), { force: true }));
  }

  async deleteOwnerPhotos(ownerId: string): Promise<void> {
    await rm(this.getOwnerDirectory(ownerId), { recursive: true, force: true });
  }

  getPhotoPath(ownerId: string, photoId: string): string {
    return join(this.getOwnerDirectory(ownerId), `${photoId}.jpg`);
  }

  private getOwnerDirectory(ownerId: string): string {
    return join(this.settings.photoDirectory, ownerId);
  }
}
