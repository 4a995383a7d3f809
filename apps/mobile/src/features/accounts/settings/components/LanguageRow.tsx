import { languageSchema } from '@mendalong/shared/text/language';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Sheet } from '#components/ui/Sheet.tsx';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';
import { useSavePreferences } from '../useSavePreferences';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  return (
    <SheetRow
      icon="language-outline"
      title={t('account.language')}
      caption={t(`enrol.languages.${user.language}`)}
      sheet={(close) => <LanguageSheet onClose={close} />}
    />
  );
}

function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [language, setLanguage] = useState(user.language);
  const save = useSavePreferences({ language }, onClose);
  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <Text ink="secondary">{t('account.languageHint')}</Text>
      <Stack role="radiogroup">
        {languageSchema.options.map((option) => (
          <Choice
            key={option}
            role="radio"
            label={t(`enrol.languages.${option}`)}
            isChosen={option === language}
            onPress={() => setLanguage(option)}
          />
        ))}
      </Stack>
      <ActionButton label={t('common.save')} action={save} />
    </Sheet>
  );
}
