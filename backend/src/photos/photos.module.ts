import { Module } from '@nestjs/common';
import { PhotoStoreService } from './photo-store.service';
import { PhotosController } from './photos.controller';

@Module({
  controllers: [PhotosController],
  providers: [PhotoStoreService],
  exports: [PhotoStoreService],
})
export class PhotosModule {}
