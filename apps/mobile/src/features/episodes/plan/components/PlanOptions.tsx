import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Spread, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import type { PlanProps } from '../planProps';

export function PlanOptions({ enrolmentId, plan }: PlanProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (plan.options.length === 0) return null;
  const isUnanswered = plan.options.some(({ answer }) => answer === null);

  return (
    <Stack $gap="xs">
      <GroupLabel>{t('patientPlan.forms.options')}</GroupLabel>
      <Card>
        {plan.options.map(({ id, label, answer }) => (
          <Spread key={id} accessible $gap="xxs">
            <Text style={{ maxWidth: '100%' }}>{label}</Text>
            {answer === null ? (
              <Badge tone="warning" label={t('ownPlan.unanswered')} />
            ) : (
              <Text variant="strong">{t(answer ? 'ownPlan.yes' : 'ownPlan.no')}</Text>
            )}
          </Spread>
        ))}
        {plan.canChange && (
          <Button
            small
            variant="tinted"
            label={t(isUnanswered ? 'patientPlan.answerOptions' : 'patientPlan.changeAnswers')}
            onPress={() => navigation.navigate('PlanChange', { enrolmentId, form: 'options' })}
          />
        )}
      </Card>
    </Stack>
  );
}
