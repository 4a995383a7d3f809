import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Chevron } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface Props extends Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'title' | 'caption'> {
  onPress: () => void;
  /** Badges, under the row. */
  children?: ReactNode;
}

/** A card in a list, the whole of which opens something. */
export function LinkCard({ onPress, children, ...row }: Props): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Touchable onPress={onPress}>
      <Card $gap="xs">
        <Row {...row} trailing={!isCramped && <Chevron />} />
        {children}
      </Card>
    </Touchable>
  );
}
