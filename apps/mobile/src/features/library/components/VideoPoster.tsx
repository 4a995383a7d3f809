import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';

export function VideoPoster({ onPlay }: { onPlay: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('video.play')} onPress={onPlay}>
      <Picture>
        <Icon name="play-circle" ink="onHero" size={72} />
        <Text variant="strong" ink="onHero" centered>
          {t('video.play')}
        </Text>
      </Picture>
    </Touchable>
  );
}

export const Picture = styled.View`
  aspect-ratio: ${16 / 9};
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.hero[0]};
`;
