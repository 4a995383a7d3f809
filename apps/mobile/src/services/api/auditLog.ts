import {
  auditedPersonSchema,
  auditEntrySchema,
  recordVisitSchema,
  type AuditSearch,
} from '@mendalong/shared/contracts/auditLog';
import { defineList, withParams } from './query';

export const recordVisitsQuery = defineList({
  item: recordVisitSchema,
  keyOf: ({ id }) => id,
  url: () => '/account/viewers',
});

export const auditedPeopleQuery = defineList({
  item: auditedPersonSchema,
  keyOf: ({ id }) => id,
  url: (search: AuditSearch) => withParams('/audit/people', search),
});

export const auditLogQuery = defineList({
  item: auditEntrySchema,
  keyOf: ({ id }) => id,
  url: (among: AuditSearch['among'], personId: string) => `/audit/${among}/${personId}`,
});
