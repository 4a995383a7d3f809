import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Sums up what is inside, so that it need not be opened to be checked. */
  caption?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** Keeps the rarely used fields of a form out of the way until they are asked for. */
export function Fold({ title, caption, startsOpen = false, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row
          title={title}
          caption={caption}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} ink="caption" size={20} />}
        />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}
