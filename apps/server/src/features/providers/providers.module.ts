import { Module } from '@nestjs/common';
import { LogosController } from './logos.controller';
import { ProvidersRepository } from './providers.repository';

@Module({
  controllers: [LogosController],
  providers: [ProvidersRepository],
  exports: [ProvidersRepository],
})
export class ProvidersModule {}
