import { useProfile } from '#store/hooks.ts';

/** When the provider's staff read entries, in the user's language if the provider has given that. */
export function useMonitoringHours(): string {
  const { user, provider } = useProfile();
  return user.language === 'es' && provider.spanishHours
    ? provider.spanishHours
    : provider.monitoringHours;
}
