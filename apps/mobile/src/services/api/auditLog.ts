import {
  auditedPersonSchema,
  auditEntrySchema,
  recordVisitSchema,
  type AuditSearch,
} from '@mendalong/shared/contracts/auditLog';
import { pageSchema } from '@mendalong/shared/contracts/paging';
import { defineQuery, withParams } from './query';

export const recordVisitsQuery = defineQuery({
  schema: pageSchema(recordVisitSchema),
  url: () => '/account/viewers',
});

export const auditedPeopleQuery = defineQuery({
  schema: pageSchema(auditedPersonSchema),
  url: (search: AuditSearch) => withParams('/audit/people', search),
});

export const auditLogQuery = defineQuery({
  schema: pageSchema(auditEntrySchema),
  url: (among: AuditSearch['among'], personId: string) => `/audit/${among}/${personId}`,
});
