import type { QuestionnaireImport } from '@mendalong/shared/questionnaireImport/importQuestionnaire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fold } from '#components/ui/Fold.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';

/** A longer list would push the questions far down the screen. */
const MOST_SHOWN_AT_ONCE = 5;

type Props = Pick<QuestionnaireImport, 'leftOut'>;

/** Each reason is given once, over the items that it applies to. */
export function LeftOutItems({ leftOut }: Props): ReactElement {
  const { t } = useTranslation();
  const obstacles = [...new Set(leftOut.map((item) => item.obstacle))];
  return (
    <Fold
      title={t('questionnaireImport.leftOut', { total: leftOut.length })}
      startsOpen={leftOut.length <= MOST_SHOWN_AT_ONCE}
    >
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
    </Fold>
  );
}
