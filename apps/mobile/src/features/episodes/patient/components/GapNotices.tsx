import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { PlanGap } from '@mendalong/shared/contracts/planGaps';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';

/** One notice for each screen on which gaps are put right. */
export function GapNotices({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enrolmentId, gaps, startTime } = patient;
  return (
    <>
      <GapNotice
        gaps={gaps.filter(({ kind }) => kind === 'call' || kind === 'start_time')}
        fixLabel={t(startTime ? 'ownPlan.checkTime' : 'ownPlan.setTime')}
        onFix={() => navigation.navigate('StartDate', { enrolmentId })}
      />
      <GapNotice
        gaps={gaps.filter(({ kind }) => kind === 'options' || kind === 'targets')}
        fixLabel={t('ownPlan.openPlan')}
        onFix={() => navigation.navigate('PatientPlan', { enrolmentId })}
      />
    </>
  );
}

interface Props {
  gaps: PlanGap[];
  fixLabel: string;
  onFix: () => void;
}

function GapNotice({ gaps, fixLabel, onFix }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (gaps.length === 0) return null;
  const lines = gaps.map(({ kind, names }) =>
    t(`ownPlan.gaps.${kind}`, { names: names.join(', ') })
  );
  return (
    <Notice tone="warning" message={lines.join('\n\n')}>
      <Button small label={fixLabel} onPress={onFix} />
    </Notice>
  );
}
