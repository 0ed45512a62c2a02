import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import type { Adapters } from './common/adapters';
import { CommonModule } from './common/common.module';
import type { Settings } from './common/settings';
import { HealthModule } from './health/health.module';
import { MessagingModule } from './messaging/messaging.module';
import { RealtimeModule } from './realtime/realtime.module';

@Module({
  imports: [
    // Lowest layer first.
    MessagingModule,
    AuthModule,
    RealtimeModule,
    HealthModule,
  ],
})
export class AppModule {
  static register(settings: Settings, adapters: Adapters): DynamicModule {
    return { module: AppModule, imports: [CommonModule.register(settings, adapters)] };
  }
}
