import { Module } from '@nestjs/common';
import { LiveGateway } from './live.gateway';
import { LiveRepository } from './live.repository';
import { LiveService } from './live.service';

@Module({ providers: [LiveGateway, LiveRepository, LiveService], exports: [LiveService] })
export class LiveModule {}
