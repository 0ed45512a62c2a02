import { Module } from '@nestjs/common';
import { AuditModule } from '../../audit/audit.module';
import { PlacesModule } from '../../places/places.module';
import { OperatorPlacesController } from './operator-places.controller';
import { OperatorPlacesService } from './operator-places.service';
import { PlaceImportService } from './place-import.service';

@Module({
  imports: [AuditModule, PlacesModule],
  controllers: [OperatorPlacesController],
  providers: [OperatorPlacesService, PlaceImportService],
})
export class OperatorPlacesModule {}
