import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';

interface Props {
  hasTotal: boolean;
  onChange: (hasTotal: boolean) => void;
}

export function TotalChoice({ hasTotal, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap="xs" role="radiogroup" aria-label={t('questionnaireImport.total')}>
      <Choice
        role="radio"
        label={t('questionnaireImport.addUp')}
        caption={t('questionnaireImport.addUpHint')}
        isChosen={hasTotal}
        onPress={() => onChange(true)}
      />
      <Choice
        role="radio"
        label={t('questionnaireImport.noTotal')}
        caption={t('questionnaireImport.noTotalHint')}
        isChosen={!hasTotal}
        onPress={() => onChange(false)}
      />
    </Stack>
  );
}
