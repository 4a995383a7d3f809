import type { Picture } from '@mendalong/shared/contracts/pathways';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { ZoomablePicture, type ShownPicture } from '#components/ui/ZoomablePicture.tsx';
import { pictureOnServer } from '#services/api/library.ts';
import { useStores } from '#store/hooks.ts';
import { PictureGrid } from './PictureGrid';

/** An article's pictures for staff, from the server. One opens in place, since a sheet holds no other. */
export function PicturesInSheet({ pictures }: { pictures: Picture[] }): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useStores();
  const { height } = useWindowDimensions();
  const [opened, setOpened] = useState<ShownPicture | null>(null);

  if (pictures.length === 0) return null;
  if (!opened) {
    return (
      <PictureGrid
        pictures={pictures}
        sourceOf={(picture) => pictureOnServer(api, picture)}
        onOpen={setOpened}
      />
    );
  }
  return (
    <Stack $gap="xs">
      <Text variant="strong">{opened.description}</Text>
      <View style={{ height: height / 2 }}>
        <ZoomablePicture picture={opened} />
      </View>
      <Button
        small
        variant="plain"
        label={t('pictures.makeSmall')}
        onPress={() => setOpened(null)}
      />
    </Stack>
  );
}
