import type { Branding } from '@mendalong/shared/contracts/profile';
import type { ReactElement } from 'react';
import { Logo } from '#components/ui/Logo.tsx';
import { useStores } from '#store/hooks.ts';

interface Props {
  provider: Branding;
  size: number;
}

export function ProviderLogo({ provider, size }: Props): ReactElement {
  const { apiUrl } = useStores().device;
  return <Logo uri={provider.logoUrl ? apiUrl + provider.logoUrl : undefined} size={size} />;
}
