import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useLength } from '../useLength';
import { Cover } from './Cover';

interface Props {
  item: LibraryItem;
  onPlay: () => void;
}

export function VideoPoster({ item, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const length = useLength(item);
  const label = length ? `${t('video.play')} · ${length}` : t('video.play');
  return (
    <Touchable aria-label={label} onPress={onPlay}>
      <Cover item={item} playSize={72} style={{ aspectRatio: 16 / 9 }} />
      <Strip>
        <Text variant="strong" ink="onHero" centered>
          {label}
        </Text>
      </Strip>
    </Touchable>
  );
}

const Strip = styled.View`
  padding: ${({ theme }) => theme.space.sm}px;
  background-color: ${({ theme }) => theme.hero[0]};
`;
