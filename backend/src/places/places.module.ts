import { Module } from '@nestjs/common';
import { PlaceCatalog } from './place-catalog';
import { PlaceStoreService } from './place-store.service';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';

@Module({
  controllers: [PlacesController],
  providers: [PlaceCatalog, PlaceStoreService, PlacesService],
  exports: [PlaceCatalog, PlaceStoreService, PlacesService],
})
export class PlacesModule {}
