import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Fill, Inline, Wrap } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../localization/useFormat';
import { SEVERITY_LOOKS } from '../../alerts/severityLooks';

const MOST_SEVERE_FIRST: Severity[] = ['high', 'medium', 'low'];

export const PatientRow = memo(function PatientRow({
  patient,
}: {
  patient: DashboardRow;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { enrolmentId, openAlerts } = patient;

  return (
    <Touchable onPress={() => navigation.navigate('PatientDetail', { enrolmentId })}>
      <Card>
        <Inline>
          <Avatar name={patient.name} />
          <Fill>
            <Text variant="strong">{patient.name}</Text>
            <Text variant="small" ink="secondary">
              {patient.pathwayName} · {format.stageDay(patient.stageDay)}
            </Text>
            <Text variant="small" ink="secondary">
              {patient.stageName}
            </Text>
          </Fill>
          <Icon name="chevron-forward" ink="caption" size={20} />
        </Inline>
        <Wrap $gap="xs">
          {MOST_SEVERE_FIRST.filter((severity) => openAlerts[severity] > 0).map((severity) => (
            <Badge
              key={severity}
              {...SEVERITY_LOOKS[severity]}
              label={t(`dashboard.alertCount.${severity}`, { total: openAlerts[severity] })}
            />
          ))}
          {patient.hasHoldRunOut && (
            <Badge tone="warning" icon="hourglass-outline" label={t('dashboard.holdRunOut')} />
          )}
          {patient.status === 'invited' ? (
            <Badge icon="mail-outline" label={t('dashboard.invited')} />
          ) : (
            <Badge label={`${t('dashboard.adherence')} ${format.percent(patient.adherencePct)}`} />
          )}
        </Wrap>
      </Card>
    </Touchable>
  );
});
