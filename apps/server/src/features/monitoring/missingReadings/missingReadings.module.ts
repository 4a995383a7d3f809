import { Module } from '@nestjs/common';
import { AlertingModule } from '../alerting.module';
import { MissingReadingsRepository } from './missingReadings.repository';
import { MissingReadingsService } from './missingReadings.service';

@Module({
  imports: [AlertingModule],
  providers: [MissingReadingsRepository, MissingReadingsService],
  exports: [MissingReadingsService],
})
export class MissingReadingsModule {}
