import { Module } from '@nestjs/common';
import { NearbyCarsController } from './nearby-cars.controller';
import { NearbyCarsService } from './nearby-cars.service';
import { PositionWriterService } from './position-writer.service';
import { PresenceController } from './presence.controller';
import { PresenceGateway } from './presence.gateway';
import { PresenceService } from './presence.service';

@Module({
  controllers: [PresenceController, NearbyCarsController],
  providers: [PresenceService, PositionWriterService, NearbyCarsService, PresenceGateway],
  exports: [PresenceService, PositionWriterService, NearbyCarsService],
})
export class PresenceModule {}
