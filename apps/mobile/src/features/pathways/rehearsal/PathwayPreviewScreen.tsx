import { originalLanguageOf } from '@mendalong/shared/rules/translations';
import type { Language } from '@mendalong/shared/text/language';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { useFormat } from '#localization/useFormat.ts';
import { WithDraft } from '../components/WithDraft';
import { DayField } from '../forms/DayField';
import { toTypedDay, typedDaySchema } from '../forms/typedValues';
import { LanguageChips } from '../translating/LanguageChips';
import { PLAIN_PATIENT } from './previewDay';
import { PreviewedDay } from './PreviewedDay';
import { SamplePatientFields } from './SamplePatientFields';

type Props = StaticScreenProps<{ pathwayId: string }>;

export function PathwayPreviewScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typedDay, setTypedDay] = useState(toTypedDay(1));
  const [patient, setPatient] = useState(PLAIN_PATIENT);
  const [language, setLanguage] = useState<Language>();
  const stageDay = typedDaySchema.safeParse(typedDay).data;
  const step = (days: number): void => setTypedDay(toTypedDay((stageDay ?? 1) + days));

  const steppers = (
    <Inline>
      <Fill>
        <Button
          small
          repeats
          variant="tinted"
          label={t('rehearsal.dayBefore')}
          onPress={() => step(-1)}
        />
      </Fill>
      <Fill>
        <Button
          small
          repeats
          variant="tinted"
          label={t('rehearsal.dayAfter')}
          onPress={() => step(1)}
        />
      </Fill>
    </Inline>
  );

  return (
    <WithDraft pathwayId={route.params.pathwayId} footer={() => steppers}>
      {(draft) => (
        <>
          <DayField
            label={t('rehearsal.day')}
            value={typedDay}
            onChange={setTypedDay}
            error={stageDay === undefined ? format.problem('dayOutOfRange') : undefined}
          />
          {Boolean(draft.definition.translations?.length) && (
            <LanguageChips
              label={t('translating.readIn')}
              value={language ?? originalLanguageOf(draft.definition)}
              onChange={setLanguage}
            />
          )}
          <SamplePatientFields
            definition={draft.definition}
            value={patient}
            onChange={setPatient}
          />
          {stageDay !== undefined && (
            <PreviewedDay
              key={stageDay}
              draft={draft}
              stageDay={stageDay}
              patient={patient}
              language={language ?? originalLanguageOf(draft.definition)}
            />
          )}
        </>
      )}
    </WithDraft>
  );
}
