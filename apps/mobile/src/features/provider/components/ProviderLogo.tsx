import type { Branding } from '@mendalong/shared/contracts/profile';
import type { ReactElement } from 'react';
import { Logo } from '../../../components/ui/Logo';
import { useStores } from '../../../store/hooks';

export function ProviderLogo({
  provider,
  size,
}: {
  provider: Branding;
  size: number;
}): ReactElement {
  const { apiUrl } = useStores().device;
  return <Logo uri={provider.logoUrl ? apiUrl + provider.logoUrl : undefined} size={size} />;
}
