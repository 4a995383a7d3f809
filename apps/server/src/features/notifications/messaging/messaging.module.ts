import { Module } from '@nestjs/common';
import { MessagingService } from './messaging.service';
import { PushesRepository } from './pushes.repository';
import { RecipientsRepository } from './recipients.repository';

@Module({
  providers: [MessagingService, PushesRepository, RecipientsRepository],
  exports: [MessagingService],
})
export class MessagingModule {}
