import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { ThemeProvider } from 'styled-components/native';
import { IconTile } from '#components/ui/Icon.tsx';
import { Fill, Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { buildTheme } from '#theme/theme.ts';

/** A small Today in light and in dark mode, drawn with the very themes that the colour would give. */
export function ColorPreview({ color }: { color: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pair accessible role="img" aria-label={t('provider.preview')}>
      <Miniature color={color} isDark={false} />
      <Miniature color={color} isDark />
    </Pair>
  );
}

function Miniature({ color, isDark }: { color: string; isDark: boolean }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const theme = useMemo(() => buildTheme(color, isDark), [color, isDark]);
  return (
    <ThemeProvider theme={theme}>
      <Phone style={isCramped && { flexBasis: '100%' }}>
        <Text variant="caption" ink="secondary">
          {t(isDark ? 'provider.darkMode' : 'provider.lightMode')}
        </Text>
        <Hero>
          <Text variant="heading" ink="onHero">
            {t('common.day', { day: 3 })}
          </Text>
          <Text variant="small" ink="onHero">
            {t('provider.previewStage')}
          </Text>
        </Hero>
        <Inline $gap="xs">
          <IconTile name="walk-outline" size={36} />
          <Fill>
            <Text variant="label">{t('provider.previewTask')}</Text>
          </Fill>
        </Inline>
        <ButtonFace>
          <Text variant="label" ink="onAccent" centered>
            {t('common.done')}
          </Text>
        </ButtonFace>
      </Phone>
    </ThemeProvider>
  );
}

const Pair = styled(Wrap)`
  align-items: stretch;
  pointer-events: none;
`;

const Phone = styled(Stack)`
  flex: 1 1 130px;
  padding: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.page};
`;

const ButtonFace = styled.View`
  padding: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.tones.accent.ink};
`;

const Hero = styled.View`
  padding: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.hero[1]};
`;
