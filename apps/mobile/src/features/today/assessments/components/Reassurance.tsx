import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReassurance } from '../useReassurance';

/** For the result of an assessment. */
export function ReassuranceNotice({
  assessment,
}: {
  assessment: PendingAssessment;
}): ReactElement | null {
  const { t } = useTranslation();
  const words = useReassurance(assessment);
  if (words === null) return null;
  return (
    <Notice tone="success" message={words}>
      <Text variant="small" ink="secondary">
        {t('help.notADiagnosis')}
      </Text>
    </Notice>
  );
}

/** For Today, where it stays for the rest of the day. */
export function ReassuranceLine(): ReactElement | null {
  const { t } = useTranslation();
  const words = useReassurance();
  if (words === null) return null;
  return (
    <Inline $gap="xs" style={{ alignItems: 'flex-start' }}>
      <LeadingIcon name="checkmark-circle-outline" ink="success" size={20} />
      <Fill>
        <Text variant="small">{words}</Text>
        <Text variant="small" ink="secondary">
          {t('help.notADiagnosis')}
        </Text>
      </Fill>
    </Inline>
  );
}
