import type { ReactElement } from 'react';
import { Text } from './Text';

export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="caption"
      ink="secondary"
      style={{ textTransform: 'uppercase', letterSpacing: 0.6 }}
    >
      {children}
    </Text>
  );
}
