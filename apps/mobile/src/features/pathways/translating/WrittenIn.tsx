import type { Draft } from '@mendalong/shared/contracts/drafts';
import { originalLanguageOf } from '@mendalong/shared/rules/translations';
import type { Language } from '@mendalong/shared/text/language';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { useAction } from '#store/useAction.ts';
import { useDraftWriter } from '../useDraftWriter';
import { LanguageChips } from './LanguageChips';
import { changeLanguage } from './translationEdits';

/** The language of the originals. Changing it asks first where translations would be lost. */
export function WrittenIn({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const writer = useDraftWriter(draft);
  const [askingAbout, setAskingAbout] = useState<Language>();
  const current = originalLanguageOf(draft.definition);
  const count = draft.definition.translations?.length ?? 0;

  const change = useAction(async (language: Language) => {
    await writer.save(changeLanguage(language));
    setAskingAbout(undefined);
  });

  function choose(language: Language): void {
    if (language === current) return;
    if (count > 0) setAskingAbout(language);
    else change.run(language);
  }

  return (
    <>
      <LanguageChips label={t('translating.writtenIn')} value={current} onChange={choose} />
      {askingAbout ? (
        <ConfirmSheet
          title={t('translating.switchTitle', { language: t(`translating.names.${askingAbout}`) })}
          body={t('translating.switchBody', {
            count,
            language: t(`translating.names.${askingAbout}`),
          })}
          confirmLabel={t('translating.switchConfirm')}
          action={{ ...change, run: () => change.run(askingAbout) }}
          onClose={() => setAskingAbout(undefined)}
        />
      ) : (
        <FailureNotice failure={change.failure} />
      )}
    </>
  );
}
