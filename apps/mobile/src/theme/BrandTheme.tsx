import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { buildTheme, DEFAULT_ACCENT } from './theme';

interface Props {
  color?: string;
  children: ReactNode;
}

export function BrandTheme({ color = DEFAULT_ACCENT, children }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildTheme(color, isDark), [color, isDark]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
