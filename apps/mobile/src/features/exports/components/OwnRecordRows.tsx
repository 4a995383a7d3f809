import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useSpace } from '../../../store/hooks';

/** Nothing for a carer: the record is not theirs to take. */
export function OwnRecordRows(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, enrolmentId, patientName, pathwayName } = useSpace();
  if (role !== 'patient') return null;

  return (
    <RowGroup label={t('records.own')}>
      <Row
        icon="download-outline"
        title={t('records.download')}
        caption={t('records.downloadCaption')}
        onPress={() =>
          navigation.navigate('ExportRecord', { enrolmentId, patientName, pathwayName })
        }
      />
    </RowGroup>
  );
}
