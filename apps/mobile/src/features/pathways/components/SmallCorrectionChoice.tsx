import type { Draft, PathwayChange } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Text } from '#components/ui/Text.tsx';
import type { SmallCorrections } from '../useSmallCorrections';

interface Props {
  draft: Draft;
  part: PathwayChange;
  corrections: SmallCorrections;
}

/** Shown only for an article or video that has been rewritten. */
export function SmallCorrectionChoice({ draft, part, corrections }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { id, isRewritten } = part;
  if (!id || !isRewritten) return null;

  const isSmall = corrections.idsIn(draft).includes(id);
  return (
    <>
      <Choice
        role="checkbox"
        label={t('publishing.smallCorrection')}
        caption={t('publishing.smallCorrectionHint')}
        isChosen={isSmall}
        onPress={() => corrections.toggle(draft, id)}
      />
      <Text variant="small" ink="secondary">
        {t(isSmall ? 'publishing.staysRead' : 'publishing.unreadAgain')}
      </Text>
    </>
  );
}
