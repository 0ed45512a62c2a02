import { Module } from '@nestjs/common';
import { PresenceModule } from '../presence/presence.module';
import { TripsModule } from '../trips/trips.module';
import { DispatchSweepService } from './dispatch-sweep.service';
import { DispatchService } from './dispatch.service';
import { OffersController } from './offers.controller';
import { OffersService } from './offers.service';

@Module({
  imports: [PresenceModule, TripsModule],
  controllers: [OffersController],
  providers: [DispatchService, DispatchSweepService, OffersService],
  exports: [DispatchService],
})
export class DispatchModule {}
