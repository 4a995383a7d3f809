import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Platform, Pressable, ScrollView } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { acceptTap } from './doubleTap';
import { IconButton } from './IconButton';
import { Fill, Inline, Stack } from './layout';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

const DRAG_TO_CLOSE = 80;
/** A modal does not fade in on iOS, so the panel rises a little instead. */
const RISE = Platform.OS === 'ios' ? 32 : 0;

interface Props {
  title: string;
  onClose: () => void;
  /** A tap outside the sheet, or a drag down. */
  onDismiss: () => void;
  step?: string;
  children: ReactNode;
}

/** The modal, the panel and the gestures of a `Sheet`. */
export function SheetFrame({ title, onClose, onDismiss, step, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  // A large title that stayed in view would leave no room above the keyboard.
  const doesTitleScroll = useIsCramped();
  const [translateY] = useState(() => new Animated.Value(RISE));

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          if (translationY > DRAG_TO_CLOSE) onDismiss();
          settle(translateY);
        }),
    [onDismiss, translateY]
  );

  const heading = <Text variant="heading">{title}</Text>;

  return (
    <QueuedModal transparent label={title} onShow={() => settle(translateY)} onClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={(event) => acceptTap(event) && onDismiss()}
            style={{ flexGrow: 1, minHeight: insets.top + space.xl }}
          />
          <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
            <Panel
              onAccessibilityEscape={onClose}
              style={{ paddingLeft: insets.left, paddingRight: insets.right }}
            >
              <GestureDetector gesture={drag}>
                <Head collapsable={false}>
                  <Handle />
                  <Inline>
                    <Fill>{!doesTitleScroll && heading}</Fill>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                  </Inline>
                </Head>
              </GestureDetector>
              <ScrollView
                key={step}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  paddingHorizontal: space.lg,
                  paddingBottom: space.lg + insets.bottom,
                }}
              >
                <Stack $gap="md">
                  {doesTitleScroll && heading}
                  {children}
                </Stack>
              </ScrollView>
            </Panel>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </QueuedModal>
  );
}

function settle(translateY: Animated.Value): void {
  Animated.spring(translateY, {
    toValue: 0,
    overshootClamping: true,
    useNativeDriver: true,
  }).start();
}

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Head = styled.View`
  padding: ${({ theme }) => theme.space.xs}px;
  padding-left: ${({ theme }) => theme.space.lg}px;
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin-bottom: ${({ theme }) => theme.space.xs}px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;
