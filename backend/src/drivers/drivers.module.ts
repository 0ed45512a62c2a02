import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { PresenceModule } from '../presence/presence.module';
import { TripsModule } from '../trips/trips.module';
import { ApplicationController } from './application.controller';
import { ApplicationService } from './application.service';
import { ApprovalService } from './approval.service';

@Module({
  imports: [PhotosModule, PresenceModule, TripsModule],
  controllers: [ApplicationController],
  providers: [ApplicationService, ApprovalService],
  exports: [ApprovalService],
})
export class DriversModule {}
