import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Grow, Wrap } from './layout';

/** Buttons that share one line while they fit on it, and otherwise take a whole line each. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement | null {
  const buttons = Children.toArray(children).filter(isValidElement);
  if (buttons.length === 0) return null;
  return (
    <Wrap $gap="xs">
      {buttons.map((button) => (
        <Grow key={button.key}>{button}</Grow>
      ))}
    </Wrap>
  );
}
