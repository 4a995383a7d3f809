import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Card } from '../../../components/ui/Card';
import { Spread } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../localization/useFormat';
import { PatientBadges } from './PatientBadges';

interface Props {
  patient: DashboardRow;
}

export const PatientRow = memo(function PatientRow({ patient }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { enrolmentId, education } = patient;

  return (
    <Touchable onPress={() => navigation.navigate('PatientDetail', { enrolmentId })}>
      <Face style={patient.hasUnacknowledgedHigh && { borderColor: tones.error.ink }}>
        <Line>
          <Text variant="strong">{patient.name}</Text>
          <PatientBadges patient={patient} />
        </Line>
        <Line>
          <Text variant="small" ink="secondary">
            {patient.stageName} · {format.stageDay(patient.stageDay)}
          </Text>
          {patient.status === 'active' && (
            <Text variant="caption" ink="secondary">
              {t('dashboard.adherence')} {format.percent(patient.adherencePct)}
            </Text>
          )}
        </Line>
        <Line>
          <Text variant="small" ink="secondary">
            {[patient.pathwayName, patient.recordNumber].filter(Boolean).join(' · ')}
          </Text>
          {education.released > 0 && (
            <Text variant="caption" ink="caption">
              {t('dashboard.understood', education)}
            </Text>
          )}
        </Line>
      </Face>
    </Touchable>
  );
});

const Face = styled(Card)`
  gap: 0;
  padding: ${({ theme }) => theme.space.sm}px;
`;

const Line = styled(Spread)`
  row-gap: 0;
  column-gap: ${({ theme }) => theme.space.xs}px;
`;
