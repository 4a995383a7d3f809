import { Module } from '@nestjs/common';
import { AlertingModule } from '../alerting.module';
import { AdherenceRepository } from './adherence.repository';
import { AdherenceService } from './adherence.service';

@Module({
  imports: [AlertingModule],
  providers: [AdherenceRepository, AdherenceService],
  exports: [AdherenceService],
})
export class AdherenceModule {}
