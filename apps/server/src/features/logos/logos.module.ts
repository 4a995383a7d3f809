import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { ProvidersModule } from '../providers/providers.module';
import { UploadsModule } from '../uploads/uploads.module';
import { LogosController } from './logos.controller';
import { LogosRepository } from './logos.repository';
import { LogosService } from './logos.service';

@Module({
  imports: [LiveModule, ProvidersModule, UploadsModule],
  controllers: [LogosController],
  providers: [LogosRepository, LogosService],
})
export class LogosModule {}
