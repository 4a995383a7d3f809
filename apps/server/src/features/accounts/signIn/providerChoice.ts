import type { LoginReply } from '@mendalong/shared/contracts/auth';
import type { Account } from './accountLookup.repository';

/** Undefined while the user has still to say which provider they mean. */
export function chosenAccount(proven: Account[], providerId?: string): Account | undefined {
  if (providerId) return proven.find(({ provider }) => provider.id === providerId);
  return proven.length === 1 ? proven[0] : undefined;
}

export function askWhichProvider(proven: Account[]): LoginReply {
  return { outcome: 'choose_provider', providers: proven.map(({ provider }) => provider) };
}
