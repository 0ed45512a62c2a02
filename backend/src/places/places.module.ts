import { Module } from '@nestjs/common';
import { PlaceCatalog } from './place-catalog';
import { PlacesService } from './places.service';

@Module({
  providers: [PlaceCatalog, PlacesService],
  exports: [PlacesService],
})
export class PlacesModule {}
