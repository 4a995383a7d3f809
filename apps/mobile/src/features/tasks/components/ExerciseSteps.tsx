import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';

interface Props {
  steps: string[];
  repetitions: string;
}

export function ExerciseSteps({ steps, repetitions }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (steps.length === 0 && repetitions === '') return null;
  return (
    <Card>
      <Text variant="subheading">{t('task.steps')}</Text>
      {repetitions !== '' && (
        <Inline $gap="xs">
          <LeadingIcon name="repeat" ink="accent" />
          <Text variant="strong" ink="accent">
            {repetitions}
          </Text>
        </Inline>
      )}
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
