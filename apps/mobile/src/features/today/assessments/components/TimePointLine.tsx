import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

type Props = Required<Pick<PendingAssessment, 'timePoint'>>;

export function TimePointLine({ timePoint: { name, closesOn } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant="small" ink="secondary">
      {t('assessment.pointUntil', { name, date: format.dayAndMonth(closesOn) })}
    </Text>
  );
}
