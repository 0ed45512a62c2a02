import { Module } from '@nestjs/common';
import { DriversModule } from '../drivers/drivers.module';
import { FavouritesModule } from '../favourites/favourites.module';
import { PhotosModule } from '../photos/photos.module';
import { PresenceModule } from '../presence/presence.module';
import { SafetyModule } from '../safety/safety.module';
import { TripsModule } from '../trips/trips.module';
import { AccountDeletionService } from './account-deletion.service';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { OperatorRoleService } from './operator-role.service';
import { SuspensionService } from './suspension.service';

@Module({
  imports: [
    DriversModule,
    FavouritesModule,
    PhotosModule,
    PresenceModule,
    SafetyModule,
    TripsModule,
  ],
  controllers: [AccountController],
  providers: [AccountService, AccountDeletionService, OperatorRoleService, SuspensionService],
  exports: [AccountDeletionService, OperatorRoleService, SuspensionService],
})
export class AccountModule {}
