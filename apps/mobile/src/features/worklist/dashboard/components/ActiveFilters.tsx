import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '#components/ui/Button.tsx';
import { LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useNarrowingWords } from '#features/updates/useFilterWords.ts';
import type { FilterControls } from '../useDashboardFilter';

/** Names every filter that is on, because a hidden one would hide patients from the nurse. */
export function ActiveFilters({ controls }: { controls: FilterControls }): ReactElement | null {
  const { t } = useTranslation();
  const words = useNarrowingWords({ ...controls.filter, search: undefined });
  if (words.length === 0) return null;
  return (
    <Strip $gap="xs">
      <LeadingIcon name="funnel" ink="accent" size={16} />
      <Fill>
        <Text variant="label">{words.join(' · ')}</Text>
      </Fill>
      <Button small variant="plain" label={t('dashboard.clear')} onPress={controls.clear} />
    </Strip>
  );
}

const Strip = styled(Inline)`
  padding-left: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.tones.accent.tint};
`;
