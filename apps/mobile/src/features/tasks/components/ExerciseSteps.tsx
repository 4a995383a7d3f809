import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Fill, Inline, Spread } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';

interface Props {
  steps: string[];
  repetitions: string;
}

export function ExerciseSteps({ steps, repetitions }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (steps.length === 0 && repetitions === '') return null;
  return (
    <Card>
      <Spread $gap="xs">
        <Text variant="subheading">{t('task.steps')}</Text>
        {repetitions !== '' && <Badge tone="accent" icon="repeat" label={repetitions} />}
      </Spread>
      {steps.map((step, position) => (
        <Step key={position} accessible>
          <Text variant="strong" ink="accent">
            {position + 1}
          </Text>
          <Fill>
            <Text>{step}</Text>
          </Fill>
        </Step>
      ))}
    </Card>
  );
}

const Step = styled(Inline)`
  align-items: flex-start;
`;
