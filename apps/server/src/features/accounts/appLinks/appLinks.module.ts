import { Module } from '@nestjs/common';
import { JoinModule } from '../join/join.module';
import { InvitePageController } from './invitePage.controller';
import { WellKnownController } from './wellKnown.controller';

@Module({ imports: [JoinModule], controllers: [InvitePageController, WellKnownController] })
export class AppLinksModule {}
