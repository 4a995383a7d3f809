import type {
  BottomTabBarButtonProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { acceptTap } from '#components/ui/doubleTap.ts';
import { Icon, type IconName } from '#components/ui/Icon.tsx';
import type { Theme } from '#theme/theme.ts';

export function navigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: {
      regular: { fontFamily: 'System', fontWeight: '400' },
      medium: { fontFamily: 'System', fontWeight: '500' },
      bold: { fontFamily: 'System', fontWeight: '600' },
      heavy: { fontFamily: 'System', fontWeight: '700' },
    },
    colors: {
      primary: tones.accent.ink,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: tones.error.ink,
    },
  };
}

export function useStackOptions(): NativeStackNavigationOptions {
  const { t } = useTranslation();
  return { headerBackTitle: t('common.back'), headerBackButtonMenuEnabled: false };
}

export function useTabOptions(): BottomTabNavigationOptions {
  const { colors, size, space, type } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarButton: (props) => <TabButton {...props} />,
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelPosition: 'below-icon',
    // As in the phones' own tab bars: five enlarged labels would not fit.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontSize: type.caption.size, lineHeight: type.caption.line },
    // A dot: a number this small is hard to read, and would hide half of its icon.
    tabBarBadgeStyle: { minWidth: space.sm, height: space.sm, top: 0 },
    tabBarStyle: { height: size.row + space.xs + bottom, paddingTop: space.xxs },
  };
}

/** Ignores the second tap of a double tap, which lands here when a button closes the screen above. */
function TabButton({ onPress, ...props }: BottomTabBarButtonProps): ReactElement {
  return <PlatformPressable {...props} onPress={(event) => acceptTap(event) && onPress?.(event)} />;
}

export function tab(
  title: string,
  icon: IconName,
  activeIcon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? activeIcon : icon} ink={focused ? 'accent' : 'secondary'} size={24} />
    ),
  };
}
