import type { Draft } from '@mendalong/shared/contracts/drafts';
import { originalLanguageOf } from '@mendalong/shared/rules/translations';
import { exportFileName } from '@mendalong/shared/text/exportFileName';
import { isForOtherPathway } from '@mendalong/shared/translationFile/review';
import { readTranslationFile, writeTranslationFile } from '@mendalong/shared/translationFile/table';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useChosenFile, type FileChoice } from '#store/useChosenFile.ts';
import { usePlaceOf } from './usePlaceOf';

const TRANSLATION_FILE: FileChoice = { kind: 'text', limitMegabytes: 20 };

/** Sends the pathway's texts to a translator, and takes them back. */
export function FileButtons({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useStores();
  const format = useFormat();
  const placeOf = usePlaceOf(draft.definition);
  const [refusal, setRefusal] = useState<string>();

  const share = useAction(() =>
    device.share.offer({
      name: exportFileName('translations', draft.name, format.language),
      mimeType: 'text/csv',
      bytes: new Uint8Array(
        new TextEncoder().encode(writeTranslationFile(draft, placeOf, format.language))
      ),
    })
  );

  const read = useChosenFile(TRANSLATION_FILE, async (file) => {
    const result = readTranslationFile(await file.readText(), originalLanguageOf(draft.definition));
    if ('problem' in result) return setRefusal(format.problem(result.problem, result.detail));
    const { rows } = result;
    if (isForOtherPathway(draft, rows)) return setRefusal(format.problem('fileForOtherPathway'));
    setRefusal(undefined);
    navigation.navigate('TranslationReview', { pathwayId: draft.id, rows });
  });

  return (
    <Stack $gap="xs">
      <ActionButton
        small
        variant="tinted"
        icon="share-outline"
        label={t('translating.shareFile')}
        action={share}
      />
      <ActionButton
        small
        variant="tinted"
        icon="document-attach-outline"
        label={t('translating.readFile')}
        action={{ ...read, failure: read.failure ?? refusal }}
      />
    </Stack>
  );
}
