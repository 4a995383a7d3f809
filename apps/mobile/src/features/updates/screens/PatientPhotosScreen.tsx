import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { patientPhotosQuery } from '#services/api/photos.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { DatedPhotoCard } from '../components/DatedPhotoCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientPhotosScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      source={usePagedData(patientPhotosQuery(enrolmentId))}
      keyOf={(photo) => photo.id}
      groupOf={(photo) => format.dateOf(photo.writtenAt)}
      renderItem={(photo) => <DatedPhotoCard enrolmentId={enrolmentId} photo={photo} />}
      empty={
        <EmptyState
          icon="images-outline"
          title={t('patientPhotos.emptyTitle')}
          body={t('patientPhotos.emptyBody')}
        />
      }
    />
  );
}
