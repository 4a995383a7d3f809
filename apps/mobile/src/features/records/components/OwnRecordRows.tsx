import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile, useSession } from '#store/hooks.ts';
import { currentSpace } from '#store/session.ts';

/** Lets a patient export the open space and any archived ones. Carers cannot export. */
export function OwnRecordRows(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { archivedSpaces } = useProfile();
  const current = useSession(currentSpace);
  const isOwn = current?.role === 'patient';
  if (!isOwn && archivedSpaces.length === 0) return null;

  const open = ({ enrolmentId, patientName, pathwayName }: SpaceSummary): void =>
    navigation.navigate('ExportRecord', { enrolmentId, patientName, pathwayName });

  return (
    <RowGroup label={t('records.own')}>
      {isOwn && (
        <Row
          icon="download-outline"
          title={t('records.download')}
          caption={t('records.downloadCaption')}
          onPress={() => open(current)}
        />
      )}
      {archivedSpaces.map((space) => (
        <Row
          key={space.enrolmentId}
          icon="archive-outline"
          title={t('records.downloadEarlier')}
          caption={t('spaces.episode', {
            pathway: space.pathwayName,
            date: format.date(space.startDate),
          })}
          onPress={() => open(space)}
        />
      ))}
    </RowGroup>
  );
}
