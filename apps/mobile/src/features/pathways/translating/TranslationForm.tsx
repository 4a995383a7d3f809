import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import {
  isOneLine,
  numbersDiffer,
  translatedTextSchema,
} from '@mendalong/shared/rules/translationChecks';
import {
  originalLanguageOf,
  secondLanguageOf,
  type PathwayText,
} from '@mendalong/shared/rules/translations';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAction } from '#store/useAction.ts';
import { ProblemNotes } from '../components/ProblemNotes';
import type { Edit } from '../edits';
import { DraftForm } from '../forms/DraftForm';
import { useSaveAndLeave } from '../useSaveAndLeave';
import { saveTranslations } from './translationEdits';
import { usePlaceOf } from './usePlaceOf';

type Props = StaticScreenProps<{ draft: Draft; text: PathwayText }>;

export function TranslationForm({ route }: Props): ReactElement {
  const { draft } = route.params;
  const { key, original, translation } = route.params.text;
  const { definition, problems } = draft;
  const { t } = useTranslation();
  const placeOf = usePlaceOf(definition);
  const form = useForm({
    resolver: zodResolver(z.object({ text: translatedTextSchema(key) })),
    defaultValues: { text: translation?.text ?? '' },
  });
  const typed = useWatch({ control: form.control, name: 'text' });

  // It is saved beside the original on this screen, so it is outdated if a colleague changed that.
  const save = (text: string): Edit => saveTranslations([{ key, original, text }]);
  const { saveAndLeave } = useSaveAndLeave(draft);
  const keep = useAction(() => saveAndLeave(save(typed)));

  return (
    <DraftForm draft={draft} form={form} edit={({ text }) => save(text)}>
      <ProblemNotes problems={problems.filter(({ textKey }) => textKey === key)} />
      <Text ink="secondary">{placeOf(key)}</Text>
      {translation && translation.original !== original && (
        <Notice tone="warning" message={t('translating.outdated')}>
          <Text variant="strong">{translation.original}</Text>
        </Notice>
      )}
      <Card $gap="xxs">
        <Text variant="label" ink="secondary">
          {t('translating.original', {
            language: t(`translating.names.${originalLanguageOf(definition)}`),
          })}
        </Text>
        <Text selectable>{original}</Text>
      </Card>
      <FormText
        control={form.control}
        name="text"
        multiline
        isCompact={isOneLine(key)}
        label={t('translating.translationIn', {
          language: t(`translating.names.${secondLanguageOf(definition)}`),
        })}
        hint={t('translating.emptyHint')}
      />
      {typed.trim() !== '' && numbersDiffer(original, typed) && (
        <Notice tone="warning" message={t('translating.checkNumbers')} />
      )}
      {translation?.text === typed && translation.original !== original && (
        <ActionButton
          variant="tinted"
          icon="checkmark"
          label={t('translating.stillRight')}
          action={keep}
        />
      )}
    </DraftForm>
  );
}
