import type { LoginReply } from '@mendalong/shared/contracts/auth';
import type { Branding } from '@mendalong/shared/contracts/profile';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ApiClient } from '../../services/api/client';
import { useSession, useStores } from '../../store/hooks';
import type { Action } from '../../store/useAction';
import { useSubmit } from '../../store/useSubmit';
import { ProviderSheet } from './components/ProviderSheet';

interface SignIn {
  submit: Action;
  /** There while the user has to say which provider they mean. Choosing sends the form again. */
  providerSheet: ReactElement | null;
}

/** Sends any form that ends in being signed in. */
export function useSignIn<Typed extends FieldValues, Request extends { providerId?: string }>(
  form: UseFormReturn<Typed, unknown, Request>,
  send: (api: ApiClient, request: Request) => Promise<LoginReply>
): SignIn {
  const { api } = useStores();
  const begin = useSession((session) => session.begin);
  const [providers, setProviders] = useState<Branding[] | null>(null);
  const chosenId = useRef<string>(undefined);

  const submit = useSubmit(form, async (request) => {
    const providerId = chosenId.current;
    chosenId.current = undefined;
    const reply = await send(api, { ...request, providerId });
    if (reply.outcome === 'choose_provider') setProviders(reply.providers);
    else await begin(reply);
  });

  function submitAt(providerId: string): void {
    setProviders(null);
    chosenId.current = providerId;
    submit.run();
  }

  const providerSheet = providers && (
    <ProviderSheet providers={providers} onChoose={submitAt} onClose={() => setProviders(null)} />
  );
  return { submit, providerSheet };
}
