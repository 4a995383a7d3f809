import {
  availabilitySchema,
  type AvailabilityRequest,
} from '@mendalong/shared/contracts/availability';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const availabilityQuery = defineQuery({
  schema: availabilitySchema,
  url: () => '/availability',
});

export function setAvailability(api: ApiClient, request: AvailabilityRequest): Promise<void> {
  return api.put('/availability', request);
}

export function sendTestAlert(api: ApiClient): Promise<void> {
  return api.post('/availability/test-alert');
}
