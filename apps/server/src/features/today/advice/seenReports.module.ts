import { Module } from '@nestjs/common';
import { SpacesModule } from '#features/spaces/spaces.module';
import { SeenReportsController } from './seenReports.controller';
import { SeenReportsRepository } from './seenReports.repository';
import { SeenReportsService } from './seenReports.service';

@Module({
  imports: [SpacesModule],
  controllers: [SeenReportsController],
  providers: [SeenReportsRepository, SeenReportsService],
})
export class SeenReportsModule {}
