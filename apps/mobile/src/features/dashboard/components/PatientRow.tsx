import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Chevron } from '../../../components/ui/Icon';
import { Fill, Inline } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../localization/useFormat';
import { PatientBadges } from './PatientBadges';

interface Props {
  patient: DashboardRow;
}

export const PatientRow = memo(function PatientRow({ patient }: Props): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { enrolmentId } = patient;

  return (
    <Touchable onPress={() => navigation.navigate('PatientDetail', { enrolmentId })}>
      <Card style={patient.hasUnacknowledgedHigh && { borderColor: tones.error.ink }}>
        <Inline>
          <Avatar name={patient.name} />
          <Fill>
            <Text variant="strong">{patient.name}</Text>
            <Text variant="small" ink="secondary">
              {patient.stageName} · {format.stageDay(patient.stageDay)}
            </Text>
            <Text variant="small" ink="secondary">
              {[patient.pathwayName, patient.recordNumber].filter(Boolean).join(' · ')}
            </Text>
          </Fill>
          <Chevron />
        </Inline>
        <PatientBadges patient={patient} />
      </Card>
    </Touchable>
  );
});
