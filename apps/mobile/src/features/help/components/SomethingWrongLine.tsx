import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chevron, LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';

/** One line, so that it can stand above the day's tasks. */
export function SomethingWrongLine({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Touchable onPress={onPress}>
      <Line>
        <LeadingIcon name="shield-outline" ink="accent" />
        <Fill>
          <Text variant="strong">{t('help.somethingWrong')}</Text>
        </Fill>
        {!isCramped && <Chevron />}
      </Line>
    </Touchable>
  );
}

const Line = styled(Inline)`
  min-height: ${({ theme }) => theme.size.target}px;
  padding: ${({ theme }) => theme.space.xxs}px ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.card};
`;
