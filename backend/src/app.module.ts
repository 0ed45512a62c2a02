import { Module, type DynamicModule } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import type { Adapters } from './common/adapters';
import { CommonModule } from './common/common.module';
import type { Settings } from './common/settings';
import { DispatchModule } from './dispatch/dispatch.module';
import { DriversModule } from './drivers/drivers.module';
import { EarningsModule } from './earnings/earnings.module';
import { FavouritesModule } from './favourites/favourites.module';
import { HealthModule } from './health/health.module';
import { LegalModule } from './legal/legal.module';
import { MessagingModule } from './messaging/messaging.module';
import { OperatorModule } from './operator/operator.module';
import { OperatorPlacesModule } from './operator/places/operator-places.module';
import { PhotosModule } from './photos/photos.module';
import { PlacesModule } from './places/places.module';
import { PreOrdersModule } from './pre-orders/pre-orders.module';
import { PresenceModule } from './presence/presence.module';
import { RatingsModule } from './ratings/ratings.module';
import { RealtimeModule } from './realtime/realtime.module';
import { ReportsModule } from './reports/reports.module';
import { SafetyModule } from './safety/safety.module';
import { TripsModule } from './trips/trips.module';

@Module({
  imports: [
    // Lowest layer first.
    MessagingModule,
    AuthModule,
    RealtimeModule,
    HealthModule,
    PlacesModule,
    FavouritesModule,
    PhotosModule,
    PresenceModule,
    TripsModule,
    PreOrdersModule,
    DispatchModule,
    RatingsModule,
    EarningsModule,
    DriversModule,
    SafetyModule,
    AccountModule,
    OperatorModule,
    OperatorPlacesModule,
    ReportsModule,
    LegalModule,
  ],
})
export class AppModule {
  static register(settings: Settings, adapters: Adapters): DynamicModule {
    return { module: AppModule, imports: [CommonModule.register(settings, adapters)] };
  }
}
