import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { HelpSheet } from './HelpSheet';

/** Narrow enough for the top of Today, so that nobody who is worried has to scroll for a number. */
export function HelpButton({ onSomethingWrong }: { onSomethingWrong?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Touchable accessibilityHint={t('help.summary')} onPress={() => setOpen(true)}>
        <Face>
          <Icon name="call" ink="error" size={18} />
          <Text variant="label" ink="error">
            {t('help.shortTitle')}
          </Text>
        </Face>
      </Touchable>
      {isOpen && <HelpSheet onSomethingWrong={onSomethingWrong} onClose={() => setOpen(false)} />}
    </>
  );
}

const Face = styled.View`
  min-width: ${({ theme }) => theme.size.control}px;
  min-height: ${({ theme }) => theme.size.control}px;
  padding: ${({ theme }) => theme.space.xxs}px ${({ theme }) => theme.space.xs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.tones.error.tint};
`;
