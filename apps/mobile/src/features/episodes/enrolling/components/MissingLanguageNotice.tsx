import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import type { TypedEnrolment } from '#features/episodes/enrolling/typedEnrolment.ts';

/** Warns that the chosen pathway is not all in the patient's language. They can still be enrolled. */
export function MissingLanguageNotice({
  pathways,
}: {
  pathways: PathwaySummary[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedEnrolment>();
  const [pathwayId, language] = useWatch({ control, name: ['pathwayId', 'language'] });
  const second = pathways.find(({ id }) => id === pathwayId)?.secondLanguage;
  if (!second || second.language !== language || second.untranslated === 0) return null;

  const names = {
    language: t(`languages.name.${language}`),
    original: t(`languages.name.${language === 'es' ? 'en' : 'es'}`),
  };
  const message =
    second.untranslated === second.texts
      ? t('languages.pathwayLacks', names)
      : t('languages.textsLack', { ...names, count: second.untranslated });
  return <Notice tone="warning" message={message} />;
}
