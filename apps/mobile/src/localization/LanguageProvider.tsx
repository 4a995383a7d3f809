// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { languageOf, type Language } from '@mendalong/shared/text/language';
import { createInstance, type i18n } from 'i18next';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import * as texts from './texts';
import { createFormat, FormatContext } from './useFormat';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Topic in keyof typeof texts]: (typeof texts)[Topic]['en'] } };
  }
}

interface Props {
  language: Language;
  phoneLocale: string;
  thisYear: number;
  timeZone: string;
  children: ReactNode;
}

export function LanguageProvider({
  language,
  phoneLocale,
  thisYear,
  timeZone,
  children,
}: Props): ReactElement {
  // The phone's region decides the order of dates, as long as it speaks the user's language.
  const locale = phoneLocale.startsWith(language) ? phoneLocale : language;
  const translator = useMemo(() => createTranslator(locale), [locale]);
  const format = useMemo(
    () => createFormat(locale, translator.t, thisYear, timeZone),
    [locale, translator, thisYear, timeZone]
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

function createTranslator(locale: string): i18n {
  const language = languageOf(locale);
  const translation = Object.fromEntries(
    Object.entries(texts).map(([topic, text]) => [topic, text[language]])
  );
  const translator = createInstance();
  void translator.init({
    // Not the locale: to match a region, the plural polyfill needs Intl.Locale, which Hermes lacks.
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Text is drawn by React Native, never as HTML.
    interpolation: { escapeValue: false },
  });
  const numbers = new Intl.NumberFormat(locale);
  translator.services.formatter?.add('number', (value: number) => numbers.format(value));
  return translator;
}
