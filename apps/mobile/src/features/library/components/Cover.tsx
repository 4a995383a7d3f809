import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { downloadName } from '#store/downloads.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useDownload } from '../useDownload';
import { DrawnCover } from './DrawnCover';

interface Props {
  item: LibraryItem;
  /** The width of a video's play sign. */
  playSize: number;
  /** Gives the cover its shape. */
  style?: StyleProp<ViewStyle>;
}

/** The item's first picture. A drawing shows where there is none, or until it is on the phone. */
export function Cover({ item, playSize, style }: Props): ReactElement {
  const { mediaFiles } = useStores().device;
  const { enrolmentId } = useSpace();
  const picture = item.pictures?.[0] ?? null;
  const isSaved = useDownload(picture)?.status === 'saved';
  return (
    <Frame aria-hidden style={style}>
      <DrawnCover id={item.id} />
      {picture && isSaved && (
        <Image
          source={{ uri: mediaFiles.uriOf(downloadName(enrolmentId, picture)) }}
          accessibilityLabel=""
          contentFit="cover"
          // A copy on disk would outlast signing out.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.kind === 'video' && (
        <PlaySign $size={playSize}>
          <Icon name="play" ink="onHero" size={playSize / 2} />
        </PlaySign>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

/** The padding moves the triangle to where the eye sees the middle. */
const PlaySign = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  padding-left: ${({ $size }) => $size / 16}px;
  border-radius: ${({ $size }) => $size / 2}px;
  border: 2px solid ${({ theme }) => theme.colors.onHero};
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.hero[0]};
`;
