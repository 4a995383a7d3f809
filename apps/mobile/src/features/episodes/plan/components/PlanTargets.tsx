import type { TailoredTarget } from '@mendalong/shared/contracts/tailoredPlan';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { PlanProps } from '../planProps';

export function PlanTargets({ enrolmentId, plan }: PlanProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { withUnit } = useAmounts();
  if (plan.targets.length === 0) return null;

  function captionOf({ field, ownValue, defaultValue }: TailoredTarget): string {
    if (ownValue !== null) return t('patientPlan.ownTarget', { amount: withUnit(field, ownValue) });
    if (defaultValue === null) return t('patientPlan.noTarget');
    return t('patientPlan.usualTarget', { amount: withUnit(field, defaultValue) });
  }
  const open = (itemId: string): void =>
    navigation.navigate('PlanChange', { enrolmentId, form: 'target', itemId });

  return (
    <RowGroup label={t('patientPlan.targets')}>
      {plan.targets.map((target) => (
        <Row
          key={target.id}
          icon="flag-outline"
          tone={(target.ownValue ?? target.defaultValue) === null ? 'warning' : 'accent'}
          title={target.label}
          caption={captionOf(target)}
          onPress={plan.canChange ? () => open(target.id) : undefined}
        />
      ))}
    </RowGroup>
  );
}
