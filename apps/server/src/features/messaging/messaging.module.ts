import { Module } from '@nestjs/common';
import { MessagingService } from './messaging.service';
import { RecipientsRepository } from './recipients.repository';

@Module({ providers: [MessagingService, RecipientsRepository], exports: [MessagingService] })
export class MessagingModule {}
