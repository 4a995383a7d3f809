import type { QuestionnaireImport } from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';

type Props = Pick<QuestionnaireImport, 'leftOut'>;

/** Each reason is given once, over the items that it applies to. */
export function LeftOutItems({ leftOut }: Props): ReactElement {
  const { t } = useTranslation();
  const obstacles = [...new Set(leftOut.map((item) => item.obstacle))];
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('questionnaireImport.leftOut', { total: leftOut.length })}</GroupLabel>
      {obstacles.map((obstacle) => (
        <Notice
          key={obstacle}
          tone="warning"
          message={t(`questionnaireImport.obstacles.${obstacle}`)}
        >
          {leftOut
            .filter((item) => item.obstacle === obstacle)
            .map(({ text }, position) => (
              <Text key={position} variant="small">
                • {text}
              </Text>
            ))}
        </Notice>
      ))}
    </Stack>
  );
}
