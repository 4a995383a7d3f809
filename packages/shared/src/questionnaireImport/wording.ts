import { secondLanguageOf } from '../rules/translations';
import type { Language } from '../text/language';
import {
  extensionNamed,
  extensionsNamed,
  type Coding,
  type Extensible,
  type Item,
} from './fhirQuestionnaire';
import { plainTextOf } from './plainText';

export interface Languages {
  pathway: Language;
  /** Many files do not say. */
  file: string | undefined;
}

/** One text of the file, as the pathway will hold it. */
export interface Wording {
  /** In the pathway's language if the file carries that. */
  original: string;
  /** That of the original, such as `de`. */
  language: string;
  /** In the pathway's second language, or empty. */
  translation: string;
}

interface Version {
  language?: string;
  value?: string;
}

export function wordingOf(
  text: string | undefined,
  companion: Extensible | undefined,
  languages: Languages
): Wording {
  return chosenWording(text || markedUpText(companion), translationsIn(companion), languages);
}

/** An item with no words of its own goes by the name of its code. */
export function itemWording({ text, _text, code }: Item, languages: Languages): Wording {
  const wording = wordingOf(text, _text, languages);
  return wording.original ? wording : codingWording(code.slice(0, 1), languages);
}

/** The mentions are of one code, whose words may be given where it is used or where it is defined. */
export function codingWording(mentions: Coding[], languages: Languages): Wording {
  const text = mentions.map(({ display, _display }) => display || markedUpText(_display));
  const translations = mentions.flatMap(({ _display, designation }) => [
    ...translationsIn(_display),
    ...designation,
  ]);
  return chosenWording(text.find(Boolean) ?? '', translations, languages);
}

function chosenWording(text: string, translations: Version[], languages: Languages): Wording {
  const { pathway, file } = languages;
  // A text that comes with a translation into the pathway's language is not in that language.
  const language = primaryTag(file ?? (versionIn(translations, pathway) ? 'en' : pathway));
  const written = { language, value: text };
  const versions = file ? [written, ...translations] : [...translations, written];

  const secondLanguage = secondLanguageOf({ language: pathway });
  const own = versionIn(versions, pathway);
  const second = versionIn(versions, secondLanguage);
  if (own) return { original: own, language: pathway, translation: second };
  if (second) return { original: second, language: secondLanguage, translation: '' };
  return { original: text, language, translation: '' };
}

function versionIn(versions: Version[], wanted: Language): string {
  const version = versions.find(({ language, value }) => value && primaryTag(language) === wanted);
  return version?.value?.trim() ?? '';
}

function primaryTag(locale = ''): string {
  return locale.toLowerCase().replace(/[-_].*/, '');
}

function translationsIn(companion: Extensible | undefined): Version[] {
  return extensionsNamed(companion, 'translation').map((translation) => {
    const content = extensionNamed(translation, 'content');
    return {
      language: extensionNamed(translation, 'lang')?.valueCode,
      value: content?.valueString ?? content?.valueMarkdown,
    };
  });
}

function markedUpText(companion: Extensible | undefined): string {
  const xhtml = extensionNamed(companion, 'rendering-xhtml')?.valueString;
  if (xhtml) return plainTextOf(xhtml);
  return extensionNamed(companion, 'rendering-markdown')?.valueMarkdown ?? '';
}
