import { readmissionSchema, type Readmission } from '@mendalong/shared/contracts/endings';
import { dateSchema } from '@mendalong/shared/contracts/fields';
import { Body, Controller, Delete, Param, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { ReadmissionsService } from './readmissions.service';

@Controller('enrolments/:enrolmentId/readmissions')
export class ReadmissionsController {
  constructor(private readonly readmissions: ReadmissionsService) {}

  @Post()
  @Allow(STAFF)
  @RepliesWithNothing()
  record(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: readmissionSchema }) readmission: Readmission
  ): Promise<void> {
    return this.readmissions.record(staff, enrolmentId, readmission);
  }

  @Delete(':admittedOn')
  @Allow(STAFF)
  @RepliesWithNothing()
  takeBack(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Param('admittedOn', { schema: dateSchema }) admittedOn: string
  ): Promise<void> {
    return this.readmissions.takeBack(staff, enrolmentId, admittedOn);
  }
}
