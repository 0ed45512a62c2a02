import { Module } from '@nestjs/common';
import { PlaceCatalog } from './place-catalog';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';

@Module({
  controllers: [PlacesController],
  providers: [PlaceCatalog, PlacesService],
  exports: [PlacesService],
})
export class PlacesModule {}
