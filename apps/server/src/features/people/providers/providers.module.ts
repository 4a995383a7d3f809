import { Module } from '@nestjs/common';
import { ProvidersRepository } from './providers.repository';

@Module({
  providers: [ProvidersRepository],
  exports: [ProvidersRepository],
})
export class ProvidersModule {}
