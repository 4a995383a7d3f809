import { dischargeReasonSchema } from '@mendalong/shared/contracts/endings';
import type { Results } from '@mendalong/shared/contracts/results';
import { dischargeReasonNames } from '@mendalong/shared/text/dischargeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { ShareFigure } from './Figure';

export function EndingFigures({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { readmitted, discharged, dischargeReasons } = results;
  const given = dischargeReasonSchema.options.map((reason) => ({
    label: dischargeReasonNames[language][reason],
    count: dischargeReasons[reason],
  }));
  const notGiven = discharged.count - given.reduce((sum, { count }) => sum + count, 0);
  const reasons = [...given, { label: t('results.noReason'), count: notGiven }].filter(
    ({ count }) => count > 0
  );

  return (
    <>
      <RowGroup label={t('results.endings')}>
        <ShareFigure label={t('results.readmitted')} share={readmitted} among="enrolled" />
        <ShareFigure label={t('results.discharged')} share={discharged} among="enrolled" />
      </RowGroup>
      {reasons.length > 0 && (
        <RowGroup label={t('results.reasons')}>
          {reasons.map(({ label, count }) => (
            <ShareFigure
              key={label}
              label={label}
              share={{ count, of: discharged.count }}
              among="discharged"
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
