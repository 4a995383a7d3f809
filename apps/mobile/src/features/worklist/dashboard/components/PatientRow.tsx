import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { Spread } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { OwedLine } from './OwedLine';
import { PatientBadges } from './PatientBadges';

const WIDTH_FOR_TWO_COLUMNS = 390;

interface Props {
  patient: DashboardRow;
}

export const PatientRow = memo(function PatientRow({ patient }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { space, tones } = useTheme();
  const { enrolmentId, education } = patient;
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDTH_FOR_TWO_COLUMNS;
  const Figures = isWide ? EndColumn : Line;

  return (
    <Touchable onPress={() => navigation.navigate('PatientDetail', { enrolmentId })}>
      <Face style={patient.hasUnacknowledgedHigh && { borderColor: tones.error.ink }}>
        <Line style={{ marginBottom: space.xxs }}>
          <Text variant="strong">{patient.name}</Text>
          <PatientBadges patient={patient} />
        </Line>
        <View style={{ flexDirection: isWide ? 'row' : 'column', gap: space.xxs }}>
          <View style={isWide && { flex: 1 }}>
            <Text variant="small" ink="secondary">
              {patient.stageName} · {format.stageDay(patient.stageDay)}
            </Text>
            <Text variant="small" ink="secondary">
              {[patient.pathwayName, patient.recordNumber].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Figures>
            {patient.status === 'active' && (
              <Text variant="caption" ink="secondary">
                {t('dashboard.adherence')} {format.percent(patient.adherencePct)}
              </Text>
            )}
            {education.released > 0 && (
              <Text variant="caption" ink="caption">
                {t('dashboard.understood', education)}
              </Text>
            )}
          </Figures>
        </View>
        {patient.owed?.map((owed, position) => (
          <OwedLine key={position} owed={owed} />
        ))}
      </Face>
    </Touchable>
  );
});

const Face = styled(Card)`
  gap: 0;
  padding: ${({ theme }) => theme.space.sm}px;
`;

const EndColumn = styled.View`
  align-items: flex-end;
  justify-content: space-around;
`;

const Line = styled(Spread)`
  row-gap: 0;
  column-gap: ${({ theme }) => theme.space.xs}px;
`;
