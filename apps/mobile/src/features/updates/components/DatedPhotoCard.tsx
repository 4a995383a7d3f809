import type { DatedPhoto } from '@mendalong/shared/contracts/photos';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '#components/ui/Card.tsx';
import { Chevron } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { photoSource } from '#services/api/photos.ts';
import { useStores } from '#store/hooks.ts';
import { PhotoTile } from './PhotoTile';

interface Props {
  enrolmentId: string;
  photo: DatedPhoto;
}

/** The photo opens large, and the words beside it open their thread. */
export function DatedPhotoCard({ enrolmentId, photo }: Props): ReactElement {
  const { id, size, updateId, body, writtenAt } = photo;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { api } = useStores();
  const name = photo.authorName ?? t('updates.formerMember');

  return (
    <Card>
      <Inline style={{ alignItems: 'stretch' }}>
        <View style={{ width: '42%' }}>
          <PhotoTile
            description={t('patientPhotos.description', { name, when: format.dateTime(writtenAt) })}
            size={size}
            source={photoSource(api, enrolmentId, id)}
          />
        </View>
        <Touchable
          accessibilityHint={t('patientPhotos.openThread')}
          style={{ flex: 1, justifyContent: 'center' }}
          onPress={() => navigation.navigate('PatientThread', { enrolmentId, updateId })}
        >
          <Inline $gap="xxs">
            <Fill>
              <Text variant="strong">{format.time(writtenAt)}</Text>
              <Text variant="small" ink="secondary">
                {name}
              </Text>
              {body !== '' && (
                <Text variant="small" numberOfLines={3}>
                  {body}
                </Text>
              )}
            </Fill>
            <Chevron />
          </Inline>
        </Touchable>
      </Inline>
    </Card>
  );
}
