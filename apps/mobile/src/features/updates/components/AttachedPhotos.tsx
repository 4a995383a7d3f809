import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Icon } from '#components/ui/Icon.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { Composer } from '../useComposer';
import { SealedPhotoTile } from './PhotoTile';

/** Three fit side by side on the narrowest phone. */
const TILE_WIDTH = 88;

export function AttachedPhotos({ composer }: { composer: Composer }): ReactElement | null {
  const { t } = useTranslation();
  const { message, removePhoto } = composer;

  if (message.photos.length === 0) return null;
  return (
    <>
      <Wrap $gap="xs">
        {message.photos.map((photo, position) => (
          <View key={photo.id} style={{ width: TILE_WIDTH }}>
            <SealedPhotoTile
              photo={photo}
              description={t('writing.photo', { number: position + 1 })}
            />
            <Corner
              aria-label={t('writing.removePhoto', { number: position + 1 })}
              onPress={() => removePhoto.run(photo.id)}
            >
              <Disc>
                <Icon name="close" ink="onAccent" size={18} />
              </Disc>
            </Corner>
          </View>
        ))}
      </Wrap>
      <FailureNotice failure={removePhoto.failure} />
    </>
  );
}

const Corner = styled(Touchable)`
  position: absolute;
  top: 0;
  right: 0;
  width: ${({ theme }) => theme.size.target}px;
  height: ${({ theme }) => theme.size.target}px;
  padding: ${({ theme }) => theme.space.xxs}px;
  align-items: flex-end;
`;

const Disc = styled.View`
  width: 26px;
  height: 26px;
  border-radius: 13px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.tones.error.ink};
`;
