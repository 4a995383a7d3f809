import type { OwedAssessment } from '@mendalong/shared/contracts/dashboard';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Text } from '#components/ui/Text.tsx';

/** Such as "KOOS JR, 6 weeks · closes in 3 days". */
export function OwedLine({ owed }: { owed: OwedAssessment }): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const name = owed.timePoint ? `${owed.title}, ${owed.timePoint.name}` : owed.title;
  return (
    <Text
      variant="label"
      ink={owed.isOverdue ? 'warning' : 'info'}
      style={{ marginTop: space.xxs }}
    >
      {`${name} · ${describeTime(owed, t)}`}
    </Text>
  );
}

function describeTime({ timePoint, daysSinceDue }: OwedAssessment, t: TFunction): string {
  if (!timePoint) {
    if (daysSinceDue === 0) return t('dashboard.owed.dueToday');
    return t('dashboard.owed.dueAgo', { count: daysSinceDue });
  }
  const { daysLeft } = timePoint;
  if (daysLeft === 0) return t('dashboard.owed.closesToday');
  if (daysLeft > 0) return t('dashboard.owed.closesIn', { count: daysLeft });
  return t('dashboard.owed.closedAgo', { count: -daysLeft });
}
