import type { PathwayChange, PathwayPart } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import type { Tone } from '#theme/theme.ts';
import { PART_ICONS } from '../partIcons';
import { usePathwayWording } from '../usePathwayWording';
import { RuleWarnings } from './RuleWarnings';

const TONES: Record<PathwayChange['change'], Tone> = {
  added: 'success',
  changed: 'info',
  moved: 'neutral',
  removed: 'warning',
};

interface Props {
  part: PathwayChange;
  onPress?: () => void;
}

export function ChangeRow({ part, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = usePathwayWording();
  const { before } = part;
  const inFull = (rule: PathwayPart): string => `${wording.title(rule)} · ${wording.kind(rule)}`;

  return (
    <Stack $gap="xs">
      <Row
        icon={PART_ICONS[part.kind]}
        tone={TONES[part.change]}
        title={wording.title(part)}
        caption={`${wording.kind(part)} · ${t(`publishing.change.${part.change}`)}`}
        onPress={onPress}
      />
      {before && inFull(before) !== inFull(part) && (
        <Text variant="small" ink="secondary">
          {t('publishing.untilNow', { rule: inFull(before) })}
        </Text>
      )}
      <RuleWarnings part={part} />
    </Stack>
  );
}
