import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { dischargeReasonNames } from '@mendalong/shared/text/dischargeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/ui/Fact.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';

interface Props {
  patient: PatientDetail;
  dischargedOn: string;
}

export function DischargeNotice({ patient, dischargedOn }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = dischargeReasonNames[useProfile().user.language];
  const { dischargeReason, hasDied } = patient;

  return (
    <>
      {hasDied && <Notice tone="warning" message={t('discharge.death.recorded')} />}
      <Notice tone="neutral" message={t('discharge.since', { date: format.date(dischargedOn) })} />
      {dischargeReason && <Fact label={t('discharge.reason')} value={names[dischargeReason]} />}
    </>
  );
}
