import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { AlertResult, Results } from '@mendalong/shared/contracts/results';
import { describeMinutes } from '@mendalong/shared/text/timingWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Figure, ShareFigure } from './Figure';

export function AlertFigures({ alerts }: Pick<Results, 'alerts'>): ReactElement {
  return (
    <>
      <SeverityFigures severity="high" result={alerts.high} />
      <SeverityFigures severity="medium" result={alerts.medium} />
      <SeverityFigures severity="low" result={alerts.low} />
    </>
  );
}

function SeverityFigures({
  severity,
  result,
}: {
  severity: Severity;
  result: AlertResult;
}): ReactElement {
  const { t } = useTranslation();
  const { patients, acknowledged, medianMinutes, longestMinutes } = result;
  return (
    <RowGroup label={t(`results.alerts.${severity}`)}>
      <ShareFigure label={t('results.alerts.patients')} share={patients} among="joined" />
      {acknowledged.of > 0 && (
        <ShareFigure label={t('results.alerts.acknowledged')} share={acknowledged} among="alerts" />
      )}
      {medianMinutes.value !== null && longestMinutes !== null && (
        <Figure
          label={t('results.alerts.time')}
          value={describeWait(medianMinutes.value)}
          basis={t('results.alerts.timeBasis', {
            count: medianMinutes.of,
            longest: describeWait(longestMinutes),
          })}
        />
      )}
    </RowGroup>
  );
}

function describeWait(minutes: number): string {
  return minutes < 1 ? `<${describeMinutes(1)}` : describeMinutes(Math.round(minutes));
}
