import type { DatedTimePoint } from '@mendalong/shared/contracts/responses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  points: DatedTimePoint[];
  today: string;
}

export function JourneyTimePoints({ points, today }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  // With no signal, a point may have opened since the plan was downloaded.
  const ahead = points.filter(({ opensOn }) => opensOn > today);

  if (ahead.length === 0) return null;
  return (
    <Stack>
      <Text variant="subheading">{t('assessment.pointsAhead')}</Text>
      {ahead.map(({ assessmentId, title, name, opensOn, closesOn }) => (
        <Row
          key={assessmentId + opensOn}
          icon="clipboard-outline"
          tone="info"
          title={name}
          caption={title}
        >
          <Text variant="small" ink="secondary">
            {opensOn === closesOn
              ? format.dayAndMonth(opensOn)
              : t('assessment.window', {
                  from: format.dayAndMonth(opensOn),
                  to: format.dayAndMonth(closesOn),
                })}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
