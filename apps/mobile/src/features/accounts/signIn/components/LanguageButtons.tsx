import { languageSchema, type Language } from '@mendalong/shared/text/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { useSession, useStores } from '#store/hooks.ts';

/** Offers each other language under its own name, to someone who may not read this one. */
export function LanguageButtons(): ReactElement {
  const { t } = useTranslation();
  const current = useSession(({ language }) => language);
  const { cache, session } = useStores();
  const others = languageSchema.options.filter((language) => language !== current);

  function choose(language: Language): void {
    session.getState().chooseLanguage(language);
    // The server's reason for refusing an invite has to be fetched again in the new language.
    cache.getState().markStale();
  }

  return (
    <Wrap style={{ justifyContent: 'flex-end' }}>
      {others.map((language) => (
        <Button
          key={language}
          small
          variant="plain"
          icon="language-outline"
          label={t(`enrol.languages.${language}`)}
          onPress={() => choose(language)}
        />
      ))}
    </Wrap>
  );
}
