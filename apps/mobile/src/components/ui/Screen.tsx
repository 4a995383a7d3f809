import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { Stack } from './layout';
import { Pending, type Source } from './Pending';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  children: ReactNode;
  /** Stays in view under the scrolling part. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** Give each step of a screen its own `key`, so that it starts scrolled to its top. */
export function Screen({ children, footer, onRefresh, scrollRef }: Props): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        ref={scrollRef}
        // Lets a keyboard scroll a page that has no control on it.
        focusable
        contentContainerStyle={useContentPadding()}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
      >
        <Stack $gap="lg">{children}</Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

/** For a screen that has nothing to show until its data is there. */
export function PendingScreen({ source }: { source: Source }): ReactElement {
  return (
    <Screen>
      <Pending source={source} />
    </Screen>
  );
}
