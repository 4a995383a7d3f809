import { progressSchema } from '@mendalong/shared/contracts/progress';
import { defineQuery, withParams } from './query';

const url = (enrolmentId: string): string => withParams('/progress', { enrolmentId });

export const progressQuery = defineQuery({ schema: progressSchema, url, keepOffline: true });

/** For staff, whose phones keep no patient's data on disk. */
export const patientProgressQuery = defineQuery({ schema: progressSchema, url });
