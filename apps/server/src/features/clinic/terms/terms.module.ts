import { Module } from '@nestjs/common';
import { ConsentModule } from '#features/people/consent/consent.module';
import { TermsController } from './terms.controller';
import { TermsRepository } from './terms.repository';
import { TermsService } from './terms.service';

@Module({
  imports: [ConsentModule],
  controllers: [TermsController],
  providers: [TermsRepository, TermsService],
})
export class TermsModule {}
