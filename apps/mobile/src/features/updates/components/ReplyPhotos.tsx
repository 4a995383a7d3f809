import type { UpdateReply } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { photoSource } from '#services/api/photos.ts';
import { useConnection, useOutbox, useStores } from '#store/hooks.ts';
import { PhotoTile, SealedPhotoTile } from './PhotoTile';

interface Props {
  enrolmentId: string;
  reply: UpdateReply;
}

/** Shows the phone's own copy of a photo while it has one, and the server's after that. */
export function ReplyPhotos({ enrolmentId, reply }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useStores();
  const isOffline = useConnection((connection) => connection.isOffline);
  const entry = useOutbox(({ entries }) =>
    entries.find(({ record }) => record.clientId === reply.id)
  );
  const { photos = [] } = reply;

  if (photos.length === 0) return null;
  return (
    <Wrap $gap="xs" style={{ alignItems: 'flex-start' }}>
      {photos.map(({ id, size }, position) => {
        const number = position + 1;
        const description = t('writing.photo', { number });
        const sealed = entry?.photos?.find((photo) => photo.id === id);
        const source = isOffline ? null : photoSource(api, enrolmentId, id);
        return (
          <View key={id} style={{ width: '48%' }}>
            {sealed && <SealedPhotoTile description={description} photo={sealed} />}
            {!sealed && size && <PhotoTile description={description} size={size} source={source} />}
            {!sealed && !size && (
              <Text variant="small" ink="secondary">
                {t('writing.photoNotArrived', { number })}
              </Text>
            )}
          </View>
        );
      })}
    </Wrap>
  );
}
