import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';

interface Props {
  label: string;
  /** For screen readers. */
  name: string;
  isChecked: boolean;
  onPress: () => void;
}

/** The checkbox of the task that leads the day, as wide as its card. */
export function TickButton({ label, name, isChecked, onPress }: Props): ReactElement {
  const ink = isChecked ? 'success' : 'onAccent';
  return (
    <Touchable role="checkbox" aria-label={name} aria-checked={isChecked} onPress={onPress}>
      <Face $gap="xs" $isChecked={isChecked}>
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} ink={ink} size={24} />
        <Text variant="strong" ink={ink}>
          {label}
        </Text>
      </Face>
    </Touchable>
  );
}

const Face = styled(Inline)<{ $isChecked: boolean }>`
  justify-content: center;
  min-height: ${({ theme }) => theme.size.control}px;
  padding: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme: { tones }, $isChecked }) => ($isChecked ? tones.success.tint : tones.accent.ink)};
`;
