import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../features/outbox/components/ConnectionBanner';
import { LostSpaceBanner } from '../features/spaces/components/LostSpaceBanner';
import { SpaceBanner } from '../features/spaces/components/SpaceBanner';
import { SpaceSwitcher } from '../features/spaces/components/SpaceSwitcher';

interface LayoutProps {
  children: ReactElement;
}

export function underHeaderLayout({ children }: LayoutProps): ReactElement {
  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <ConnectionBanner />
      <SpaceBanner />
      {children}
    </SafeAreaView>
  );
}

export function headerlessLayout({ children }: LayoutProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
      <ConnectionBanner />
      <LostSpaceBanner />
      <SpaceSwitcher />
      {children}
    </SafeAreaView>
  );
}
