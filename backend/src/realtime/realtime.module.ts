import { Global, Module } from '@nestjs/common';
import { RealtimeGateway } from './realtime.gateway';
import { RealtimeService } from './realtime.service';
import { RedisRelayService } from './redis-relay.service';
import { ServerLockService } from './server-lock.service';

@Global()
@Module({
  providers: [RealtimeService, RealtimeGateway, RedisRelayService, ServerLockService],
  exports: [RealtimeService],
})
export class RealtimeModule {}
