import { Global, Module } from '@nestjs/common';
import { MessageSenderService } from './message-sender.service';
import { OutboxService } from './outbox.service';

@Global()
@Module({
  providers: [MessageSenderService, OutboxService],
  exports: [MessageSenderService, OutboxService],
})
export class MessagingModule {}
