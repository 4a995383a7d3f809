import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { Stack } from './layout';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
}

/** Keeps a screen's scrolling part and its footer clear of the keyboard and the home bar. */
export function ScreenFrame({ children, footer }: Props): ReactElement {
  const headerHeight = useContext(HeaderHeightContext);
  const homeBarHeight = useHomeBarHeight();
  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={{ flex: 1 }}
    >
      {children}
      {Boolean(footer) && (
        <Footer>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            scrollsToTop={false}
            persistentScrollbar
            style={{ flexGrow: 0 }}
          >
            <Stack>{footer}</Stack>
          </ScrollView>
          <View style={{ height: homeBarHeight }} />
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}

export function useContentPadding(): ViewStyle {
  const { space } = useTheme();
  return { padding: space.lg, paddingBottom: space.xl + useHomeBarHeight() };
}

/** A tab bar already keeps its screens clear of the home bar. */
function useHomeBarHeight(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** It scrolls past this height, or a long refusal in large text would push its button off the screen. */
const Footer = styled.View`
  max-height: 75%;
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.lg}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.card};
`;
