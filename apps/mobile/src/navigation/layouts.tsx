import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SheetHost } from '#components/ui/SheetHost.tsx';
import { UpdatePrompt } from '#features/accounts/appUpdate/components/UpdatePrompt.tsx';
import { NewTermsBanner } from '#features/accounts/consent/components/NewTermsBanner.tsx';
import { LostSpaceBanner } from '#features/spaces/components/LostSpaceBanner.tsx';
import { SpaceBanner } from '#features/spaces/components/SpaceBanner.tsx';
import { SpaceSwitcher } from '#features/spaces/components/SpaceSwitcher.tsx';
import { ConnectionBanner } from '#features/sync/components/ConnectionBanner.tsx';
import { SpaceContext } from '#store/hooks.ts';

interface LayoutProps {
  children: ReactElement;
}

export function underHeaderLayout({ children }: LayoutProps): ReactElement {
  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <ConnectionBanner />
      <NewTermsBanner isOverTabs />
      <SpaceBanner />
      <SheetHost>{children}</SheetHost>
    </SafeAreaView>
  );
}

/** Hides the "Caring for Margaret" banner, under which "Delete my data" could seem to mean hers. */
export function outsideSpaceLayout(props: LayoutProps): ReactElement {
  return <SpaceContext value={null}>{underHeaderLayout(props)}</SpaceContext>;
}

export function headerlessLayout({ children }: LayoutProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
      <ConnectionBanner />
      <NewTermsBanner isOverTabs={false} />
      <UpdatePrompt />
      <LostSpaceBanner />
      <SpaceSwitcher />
      <SheetHost>{children}</SheetHost>
    </SafeAreaView>
  );
}
