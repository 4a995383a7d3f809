import type { Picture } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { PictureFrame } from '#components/ui/PictureFrame.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { ShownPicture } from '#components/ui/ZoomablePicture.tsx';
import type { FileSource } from '#services/mediaFiles/mediaFiles.ts';

/** At ordinary text size, a narrower phone has no room for two descriptions side by side. */
const NARROWEST_FOR_TWO = 360;

interface Props {
  pictures: Picture[];
  /** Null for a picture that has not reached the phone. */
  sourceOf: (picture: Picture) => FileSource | null;
  onOpen: (picture: ShownPicture) => void;
}

export function PictureGrid({ pictures, sourceOf, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < NARROWEST_FOR_TWO ? '100%' : '40%';
  const cells = pictures.map((picture) => ({ ...picture, source: sourceOf(picture) }));

  return (
    <Stack $gap="xs">
      <Wrap style={{ alignItems: 'flex-start' }}>
        {cells.map(({ source, ...picture }, position) => (
          <View key={position} style={{ flexBasis, flexGrow: 1 }}>
            {source ? (
              <Touchable
                aria-label={t('pictures.open', { description: picture.description })}
                onPress={() => onOpen({ ...picture, source })}
              >
                <Figure picture={picture} source={source} />
              </Touchable>
            ) : (
              <Figure picture={picture} source={null} />
            )}
          </View>
        ))}
      </Wrap>
      {cells.some(({ source }) => source !== null) && (
        <Text variant="small" ink="secondary" aria-hidden>
          {t('pictures.tapToEnlarge')}
        </Text>
      )}
    </Stack>
  );
}

function Figure({
  picture,
  source,
}: {
  picture: Picture;
  source: FileSource | null;
}): ReactElement {
  return (
    <Stack $gap="xxs">
      <PictureFrame size={picture} source={source} />
      <Description>{picture.description}</Description>
    </Stack>
  );
}

/** The space keeps two descriptions from being read as one line. */
const Description = styled(Text)`
  padding-right: ${({ theme }) => theme.space.sm}px;
`;
