import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module';
import { TripsModule } from '../trips/trips.module';
import { PreOrderNoticesService } from './pre-order-notices.service';
import { PreOrderSweepService } from './pre-order-sweep.service';
import { PreOrdersController } from './pre-orders.controller';
import { PreOrdersService } from './pre-orders.service';

@Module({
  imports: [PlacesModule, TripsModule],
  controllers: [PreOrdersController],
  providers: [PreOrdersService, PreOrderNoticesService, PreOrderSweepService],
})
export class PreOrdersModule {}
