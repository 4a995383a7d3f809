import { Module } from '@nestjs/common';
import { ColleaguesController } from './colleagues.controller';
import { ColleaguesRepository } from './colleagues.repository';
import { ColleaguesService } from './colleagues.service';

@Module({
  controllers: [ColleaguesController],
  providers: [ColleaguesRepository, ColleaguesService],
  exports: [ColleaguesRepository],
})
export class ColleaguesModule {}
