import type { Update } from '@mendalong/shared/contracts/updates';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '#components/ui/Card.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { ScreenFrame, useContentPadding } from '#components/ui/ScreenFrame.tsx';
import { Text } from '#components/ui/Text.tsx';
import { usePullToRefresh } from '#components/ui/usePullToRefresh.tsx';
import { UpdateHeading } from './UpdateHeading';

interface Props {
  update: Update;
  badge: ReactNode;
  /** The replies. */
  children: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<void>;
}

/**
 * An update in full, over its replies. Once there are any, it opens at the latest. A thread that a
 * patient or carer began has only replies.
 */
export function ThreadLayout({ update, badge, children, footer, onRefresh }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showLatest = (): void => {
    if (update.replies.length > 0) scroller.current?.scrollToEnd({ animated: false });
  };

  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        ref={scroller}
        contentContainerStyle={useContentPadding()}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        onContentSizeChange={showLatest}
      >
        <Stack>
          {!update.isFromMember && (
            <Card>
              <UpdateHeading update={update} />
              <Text selectable>{update.body}</Text>
              {Boolean(badge) && <Wrap $gap="xs">{badge}</Wrap>}
            </Card>
          )}
          {children}
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}
