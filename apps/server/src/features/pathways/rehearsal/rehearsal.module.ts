import { Module } from '@nestjs/common';
import { DraftsModule } from '../drafts/drafts.module';
import { RehearsalController } from './rehearsal.controller';
import { RehearsalRepository } from './rehearsal.repository';
import { RehearsalService } from './rehearsal.service';

@Module({
  imports: [DraftsModule],
  controllers: [RehearsalController],
  providers: [RehearsalRepository, RehearsalService],
})
export class RehearsalModule {}
